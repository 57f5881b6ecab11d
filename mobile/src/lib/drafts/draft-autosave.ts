import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Draft } from './draft';
import type { DraftStorage } from './draft-storage';
import type { DraftStore } from './draft-store';
import { listReferencedFileNames } from './photo-file-names';
import type { PhotoFileStore } from '../../services/photo-file-store/photo-file-store';

const AUTOSAVE_INTERVAL_MS = 5_000;

export type SaveStatus = 'saved' | 'saving' | 'failed';

export interface DraftAutosave {
  /** By draft id. A draft without an entry is unchanged since it was read from storage. */
  statuses: StoreApi<Record<string, SaveStatus>>;
  /** Resolves with true once storage holds the draft's current value, or with false if the write failed. */
  saveDraft: (draftId: string) => Promise<boolean>;
  /** Resolves after one last attempt to write the unsaved drafts. */
  stop: () => Promise<void>;
}

/** Writes each draft on every change, and retries a failed write every 5 seconds. */
export function startDraftAutosave(
  store: DraftStore,
  draftStorage: DraftStorage,
  photoFileStore: PhotoFileStore,
): DraftAutosave {
  const statuses = createStore<Record<string, SaveStatus>>(() => ({}));
  const storedDrafts = new Map<string, Draft | undefined>(Object.entries(store.state.getState()));
  // Serial writes cannot overtake each other, and each takes the latest value, so a burst coalesces.
  const writeLimit = pLimit(1);

  function isSaved(draftId: string): boolean {
    return store.getDraft(draftId) === storedDrafts.get(draftId);
  }

  function hasFailed(draftId: string): boolean {
    return statuses.getState()[draftId] === 'failed';
  }

  async function writeLatestValue(draftId: string): Promise<boolean> {
    const draft = store.getDraft(draftId);
    const previousDraft = storedDrafts.get(draftId);
    if (draft === previousDraft) {
      statuses.setState({ [draftId]: 'saved' });
      return true;
    }

    try {
      await (draft ? draftStorage.writeDraft(draft) : draftStorage.removeDraft(draftId));
    } catch {
      statuses.setState({ [draftId]: 'failed' });
      return false;
    }
    storedDrafts.set(draftId, draft);
    statuses.setState({ [draftId]: isSaved(draftId) ? 'saved' : 'saving' });
    if (previousDraft) await deleteReleasedFiles(previousDraft, draft);
    return true;
  }

  async function deleteReleasedFiles(previousDraft: Draft, draft: Draft | undefined): Promise<void> {
    if (previousDraft.photoStates === draft?.photoStates) return;

    const referencedNames = new Set(draft && listReferencedFileNames(draft));
    const releasedNames = listReferencedFileNames(previousDraft).filter((name) => !referencedNames.has(name));
    // `deleteOrphanedFiles` repeats a failed deletion at the next launch.
    await Promise.allSettled(releasedNames.map((name) => photoFileStore.remove(name)));
  }

  function saveDraft(draftId: string): Promise<boolean> {
    return writeLimit(writeLatestValue, draftId);
  }

  async function saveChangedDrafts(): Promise<void> {
    const draftIds = new Set([
      ...storedDrafts.keys(),
      ...Object.keys(store.state.getState()),
      ...Object.keys(statuses.getState()),
    ]);
    const changedIds = [...draftIds].filter((draftId) => !isSaved(draftId) || hasFailed(draftId));
    for (const draftId of changedIds) {
      if (!hasFailed(draftId)) statuses.setState({ [draftId]: 'saving' });
    }
    await Promise.all(changedIds.map(saveDraft));
  }

  const unsubscribe = store.state.subscribe(saveChangedDrafts);
  const interval = setInterval(saveChangedDrafts, AUTOSAVE_INTERVAL_MS);

  function stop(): Promise<void> {
    unsubscribe();
    clearInterval(interval);
    return saveChangedDrafts();
  }

  return { statuses, saveDraft, stop };
}
