import { createDefectForm } from './draft-defects';
import {
  beginSubmit,
  dequeueDraft,
  isJobAwaitingDraft,
  queueDraft,
  rebaseDraft,
  unblockDraft,
} from './draft-queue';
import { BLOCKED, buildDraft, QUEUED, SUBMITTING } from '../../../../tests/support/factories/draft';
import { buildInspection } from '../../../../tests/support/factories/inspection';
import { buildJob } from '../../../../tests/support/factories/job';

const NOW = new Date(QUEUED.queuedAt);

describe('queueDraft', () => {
  it('queues a valid draft whose photos are still on the device', () => {
    expect(queueDraft(buildDraft({ photoState: 'captured' }), NOW).queue).toEqual(QUEUED);
  });

  it.each([
    ['an invalid inspection', { inspection: buildInspection({ grade: null }) }],
    ['an unsaved defect form', { defectForm: createDefectForm({ id: 'defect-1' }) }],
    ['a photo whose file is missing', { photoState: 'fileMissing' }],
  ])('leaves a draft with %s in editing', (_description, overrides) => {
    expect(queueDraft(buildDraft(overrides), NOW).queue).toEqual({ state: 'editing' });
  });

  it('keeps the requestId when Submit is repeated', () => {
    expect(queueDraft(buildDraft({ queue: SUBMITTING }), NOW).queue).toEqual(SUBMITTING);
  });
});

describe('dequeueDraft', () => {
  it('returns a queued draft to editing', () => {
    expect(dequeueDraft(buildDraft({ queue: QUEUED })).queue).toEqual({ state: 'editing' });
  });

  it('has no effect on a submitting draft', () => {
    expect(dequeueDraft(buildDraft({ queue: SUBMITTING })).queue).toEqual(SUBMITTING);
  });
});

describe('beginSubmit', () => {
  it.each(['uploaded', 'inherited'])('stores the requestId when every photo is %s', (photoState) => {
    const draft = buildDraft({ queue: QUEUED, photoState });

    expect(beginSubmit(draft, SUBMITTING.requestId).queue).toEqual(SUBMITTING);
  });

  it.each([
    ['the start is unconfirmed', { isStartPending: true }],
    ['a photo is not compressed', { photoState: 'captured' }],
    ['a photo is not uploaded', { photoState: 'compressed' }],
  ])('leaves the draft queued while %s', (_description, overrides) => {
    expect(beginSubmit(buildDraft({ queue: QUEUED, ...overrides }), 'request-1').queue).toEqual(QUEUED);
  });

  it('keeps the first requestId', () => {
    expect(beginSubmit(buildDraft({ queue: SUBMITTING }), 'request-2').queue).toEqual(SUBMITTING);
  });
});

describe('unblockDraft', () => {
  const reloadedJob = buildJob({ status: 'inspecting', version: 5 });

  it('returns a blocked draft to editing with the reloaded version', () => {
    const draft = unblockDraft(buildDraft({ queue: BLOCKED }), reloadedJob);

    expect(draft).toMatchObject({ queue: { state: 'editing' }, baseVersion: 5 });
  });

  it('has no effect on a submitting draft', () => {
    const draft = buildDraft({ queue: SUBMITTING });

    expect(unblockDraft(draft, reloadedJob)).toEqual(draft);
  });
});

describe('rebaseDraft', () => {
  it('ignores a job that is older than baseVersion', () => {
    const draft = buildDraft({ baseVersion: 5 });

    expect(rebaseDraft(draft, buildJob({ status: 'assigned', version: 4 }))).toEqual(draft);
  });
});

describe('isJobAwaitingDraft', () => {
  it.each([
    [true, { status: 'assigned' }],
    [true, { status: 'inspecting' }],
    [false, { status: 'submitted' }],
    [false, { status: 'cancelled' }],
    [false, { status: 'inspecting', agentId: 'agent-2' }],
    [false, { status: 'inspecting', revision: 2 }],
  ])('returns %s for a job with %j', (expected, overrides) => {
    expect(isJobAwaitingDraft(buildJob(overrides), 'job-1/1', 'agent-1')).toBe(expected);
  });
});
