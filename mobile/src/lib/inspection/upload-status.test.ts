import { describeBlockedDraft, formatWaitingTitle, summarizeUploads } from './upload-status';
import { BLOCKED, buildDraft, QUEUED, SUBMITTING } from '../../../../tests/support/factories/draft';
import { buildJob } from '../../../../tests/support/factories/job';

describe('the upload banner', () => {
  it('counts the pending photos of queued drafts only', () => {
    const drafts = [QUEUED, BLOCKED, { state: 'editing' }].map((queue) =>
      buildDraft({ queue, photoState: 'compressed' }),
    );

    expect(formatWaitingTitle(summarizeUploads(drafts))).toBe('Waiting to upload (6 photos)');
  });

  it('counts inspections once every photo is uploaded', () => {
    const drafts = [QUEUED, SUBMITTING].map((queue) => buildDraft({ queue }));

    expect(formatWaitingTitle(summarizeUploads(drafts))).toBe('Waiting to upload (2 inspections)');
  });
});

describe('a blocked draft', () => {
  function describeDraft(reason, job) {
    return describeBlockedDraft('job-1/1', reason, job, 'agent-1');
  }

  it("can be edited or sent again, but not discarded, while the job is the agent's", () => {
    expect(describeDraft('jobChanged', buildJob())).toMatchObject({
      canEdit: true,
      canSendAgain: true,
      canDiscard: false,
    });
  });

  it.each(['photoFileMissing', 'inspectionRefused'])('must be edited first after %s', (reason) => {
    expect(describeDraft(reason, buildJob())).toMatchObject({ canEdit: true, canSendAgain: false });
  });

  it.each([
    ['was cancelled', buildJob({ status: 'cancelled' })],
    ['was reassigned', null],
    ['was submitted from another phone', buildJob({ status: 'inspecting', revision: 2 })],
  ])('can only be discarded if the job %s', (cause, job) => {
    expect(describeDraft('jobChanged', job)).toMatchObject({
      message: expect.stringContaining(cause),
      canEdit: false,
      canSendAgain: false,
      canDiscard: true,
    });
  });

  it('cannot be discarded while the state of its job is unknown', () => {
    expect(describeDraft('jobChanged', undefined).canDiscard).toBe(false);
  });
});
