import type { Job } from '@lotmark/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getDraftId, type Draft } from './draft';
import { blockUnsentDraft } from './draft-queue';

export type DraftsById = Record<string, Draft>;

/** One user's drafts in memory. Every action is synchronous; `DraftAutosave` writes the result to storage. */
export interface DraftStore {
  state: StoreApi<DraftsById>;
  getDraft: (draftId: string) => Draft | undefined;
  listDrafts: () => Draft[];
  /** Has no effect if a draft with the same id exists. */
  addDraft: (draft: Draft) => void;
  /** Has no effect if the draft was deleted. */
  updateDraft: (draftId: string, update: (draft: Draft) => Draft) => void;
  deleteDraft: (draftId: string) => void;
  /** `openJobs` is the server's complete list of the agent's Assigned and Inspecting jobs. */
  blockDraftsWithoutOpenJob: (openJobs: Job[]) => void;
}

export function createDraftStore(initialDrafts: Draft[]): DraftStore {
  const state = createStore<DraftsById>(() =>
    Object.fromEntries(initialDrafts.map((draft) => [draft.id, draft])),
  );

  function getDraft(draftId: string): Draft | undefined {
    return state.getState()[draftId];
  }

  function listDrafts(): Draft[] {
    return Object.values(state.getState());
  }

  function addDraft(draft: Draft): void {
    if (!getDraft(draft.id)) state.setState({ [draft.id]: draft });
  }

  function updateDraft(draftId: string, update: (draft: Draft) => Draft): void {
    const draft = getDraft(draftId);
    if (!draft) return;

    const updatedDraft = update(draft);
    if (updatedDraft !== draft) state.setState({ [draftId]: updatedDraft });
  }

  function deleteDraft(draftId: string): void {
    const { [draftId]: _deletedDraft, ...remainingDrafts } = state.getState();
    state.setState(remainingDrafts, true);
  }

  function blockDraftsWithoutOpenJob(openJobs: Job[]): void {
    const openDraftIds = new Set(openJobs.map(getDraftId));
    for (const { id } of listDrafts()) {
      if (!openDraftIds.has(id)) updateDraft(id, blockUnsentDraft);
    }
  }

  return { state, getDraft, listDrafts, addDraft, updateDraft, deleteDraft, blockDraftsWithoutOpenJob };
}
