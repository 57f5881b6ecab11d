import { DeviceStorageError } from './device-storage-error';
import type { SyncContext } from './sync-context';

/** Resolves once storage holds the draft's current value. Rejects if the write fails or the user signed out. */
export async function requireSavedDraft(draftId: string, { autosave, signal }: SyncContext): Promise<void> {
  signal.throwIfAborted();
  const isSaved = await autosave.saveDraft(draftId);
  if (!isSaved) throw new DeviceStorageError(`Draft ${draftId} could not be written to storage`);
  signal.throwIfAborted();
}
