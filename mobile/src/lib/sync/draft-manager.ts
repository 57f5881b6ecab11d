import { startSyncEngine, type SyncEngine, type SyncEngineOptions } from './sync-engine';
import type { CrashReporter } from '../../services/crash-reporter/crash-reporter';
import { deleteOrphanedFiles } from '../drafts/delete-orphaned-files';
import { startDraftAutosave, type DraftAutosave } from '../drafts/draft-autosave';
import { createDraftEditor, type DraftEditor } from '../drafts/draft-editor';
import { createDraftStorage } from '../drafts/draft-storage';
import { createDraftStore, type DraftStore } from '../drafts/draft-store';
import type { KeyValueStorage } from '../storage/key-value-storage';

/** One user's drafts, with their autosave and sync running. */
export interface DraftManager {
  store: DraftStore;
  autosave: DraftAutosave;
  syncEngine: SyncEngine;
  /** Stored drafts that did not parse. They stay on the device with their files. */
  unreadableDraftCount: number;
  createEditor: (draftId: string) => DraftEditor;
  stop: () => Promise<void>;
}

export interface DraftManagerOptions extends Omit<SyncEngineOptions, 'store' | 'autosave'> {
  storage: KeyValueStorage;
  crashReporter: CrashReporter;
}

export async function startDraftManager(options: DraftManagerOptions): Promise<DraftManager> {
  const { storage, userId, photoFileStore, crashReporter, createId } = options;
  const draftStorage = createDraftStorage(storage, userId);

  const { drafts, unreadableDrafts } = await draftStorage.readDrafts();
  for (const { draftId, error } of unreadableDrafts) crashReporter.reportError(error, `readDraft ${draftId}`);
  await deleteOrphanedFiles(storage, photoFileStore).catch((error: unknown) => {
    crashReporter.reportError(error, 'deleteOrphanedFiles');
  });

  const store = createDraftStore(drafts);
  const autosave = startDraftAutosave(store, draftStorage, photoFileStore);
  const syncEngine = startSyncEngine({ ...options, store, autosave });

  return {
    store,
    autosave,
    syncEngine,
    unreadableDraftCount: unreadableDrafts.length,
    createEditor: (draftId) => createDraftEditor(draftId, { store, photoFileStore, createId }),
    stop: () => {
      syncEngine.stop();
      return autosave.stop();
    },
  };
}
