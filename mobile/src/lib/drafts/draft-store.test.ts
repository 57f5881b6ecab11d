import { createDraft } from './create-draft';
import { createDraftStore } from './draft-store';
import { BLOCKED, buildDraft, QUEUED, SUBMITTING } from '../../../../tests/support/factories/draft';
import { buildJob } from '../../../../tests/support/factories/job';

it('keeps an existing draft when the inspection is started again', () => {
  const draft = buildDraft();
  const store = createDraftStore([draft]);

  store.addDraft(createDraft(buildJob(), null));

  expect(store.listDrafts()).toEqual([draft]);
});

it('does not restore a deleted draft on a late update', () => {
  const draft = buildDraft();
  const store = createDraftStore([draft]);
  store.deleteDraft(draft.id);

  store.updateDraft(draft.id, () => draft);

  expect(store.listDrafts()).toEqual([]);
});

describe('blockDraftsWithoutOpenJob', () => {
  it.each([
    ['is no longer open', []],
    ['is open at a later revision', [buildJob({ revision: 2 })]],
  ])('blocks and keeps a draft whose job %s', (_description, openJobs) => {
    const draft = buildDraft({ queue: QUEUED });
    const store = createDraftStore([draft]);

    store.blockDraftsWithoutOpenJob(openJobs);

    expect(store.listDrafts()).toEqual([{ ...draft, queue: BLOCKED }]);
  });

  it('leaves the draft of an open job unchanged', () => {
    const draft = buildDraft();
    const store = createDraftStore([draft]);

    store.blockDraftsWithoutOpenJob([buildJob()]);

    expect(store.listDrafts()).toEqual([draft]);
  });

  it('leaves a submitting draft unchanged', () => {
    const draft = buildDraft({ queue: SUBMITTING });
    const store = createDraftStore([draft]);

    store.blockDraftsWithoutOpenJob([]);

    expect(store.listDrafts()).toEqual([draft]);
  });
});
