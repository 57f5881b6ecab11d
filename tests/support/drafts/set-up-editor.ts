import { randomUUID } from 'node:crypto';

import { createMemoryPhotoFileStore } from '../../../dev/fakes/memory-photo-file-store';
import { createDraftEditor } from '../../../mobile/src/lib/drafts/draft-editor';
import { createDraftStore } from '../../../mobile/src/lib/drafts/draft-store';
import { buildDraft } from '../factories/draft';

export const CAPTURE_URI = 'memory://cache/capture.jpg';

/** An editor of `buildDraft(overrides)`, without autosave or sync. */
export function setUpEditor(overrides) {
  const draft = buildDraft(overrides);
  const store = createDraftStore([draft]);
  const photoFileStore = createMemoryPhotoFileStore();
  const editor = createDraftEditor(draft.id, { store, photoFileStore, createId: randomUUID });

  return { editor, photoFileStore, initialDraft: draft, getDraft: () => store.getDraft(draft.id) };
}
