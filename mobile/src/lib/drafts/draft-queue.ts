import { getNextRole, listMediaKeys, type Job } from '@lotmark/domain';

import { getDraftId, type BlockReason, type Draft } from './draft';
import { countPendingPhotos, setPhotoState } from './draft-photos';
import { validateDraft } from './validate-draft';

// The transitions of `draft.queue`. Each returns the draft unchanged from a state that does not allow it.

export function queueDraft(draft: Draft, now: Date): Draft {
  if (draft.queue.state !== 'editing' || validateDraft(draft).length > 0) return draft;
  return { ...draft, queue: { state: 'queued', queuedAt: now.toISOString() } };
}

export function dequeueDraft(draft: Draft): Draft {
  return draft.queue.state === 'queued' ? { ...draft, queue: { state: 'editing' } } : draft;
}

export function isReadyToSubmit(draft: Draft): boolean {
  return draft.queue.state === 'queued' && !draft.isStartPending && countPendingPhotos(draft) === 0;
}

export function beginSubmit(draft: Draft, requestId: string): Draft {
  if (draft.queue.state !== 'queued' || !isReadyToSubmit(draft)) return draft;
  return { ...draft, queue: { state: 'submitting', queuedAt: draft.queue.queuedAt, requestId } };
}

/**
 * Marks the photos of `missingKeys` for another upload. The draft keeps its `requestId`, because an earlier
 * attempt that timed out can still arrive and succeed.
 */
export function requeueMissingPhotos(draft: Draft, missingKeys: string[]): Draft {
  const photoKeys = draft.inspection.photos
    .map((photo) => photo.key)
    .filter((photoKey) => listMediaKeys(photoKey).some((key) => missingKeys.includes(key)));

  if (photoKeys.some((photoKey) => draft.photoStates[photoKey] === 'fileMissing')) {
    return blockDraft(draft, 'photoFileMissing');
  }
  return photoKeys.reduce((result, photoKey) => setPhotoState(result, photoKey, 'compressed'), draft);
}

export function blockDraft(draft: Draft, reason: BlockReason): Draft {
  return { ...draft, queue: { state: 'blocked', reason } };
}

/** Skips a submitting draft: its own submit may have changed the job, which only a resend can confirm. */
export function blockUnsentDraft(draft: Draft): Draft {
  const isUnsent = draft.queue.state === 'editing' || draft.queue.state === 'queued';
  return isUnsent ? blockDraft(draft, 'jobChanged') : draft;
}

export function markPhotoFileMissing(draft: Draft, photoKey: string): Draft {
  if (!(photoKey in draft.photoStates)) return draft;

  const markedDraft = setPhotoState(draft, photoKey, 'fileMissing');
  return draft.queue.state === 'queued' ? blockDraft(markedDraft, 'photoFileMissing') : markedDraft;
}

export function isJobAwaitingDraft(job: Job, draftId: string, agentId: string): boolean {
  return job.agentId === agentId && getNextRole(job.status) === 'saleAgent' && getDraftId(job) === draftId;
}

/** Bases the draft on the version of `job`, unless `job` comes from a late response and is older. */
export function rebaseDraft(draft: Draft, job: Job): Draft {
  if (job.version < draft.baseVersion) return draft;
  return { ...draft, baseVersion: job.version, isStartPending: job.status === 'assigned' };
}

export function unblockDraft(draft: Draft, job: Job): Draft {
  return draft.queue.state === 'blocked'
    ? { ...rebaseDraft(draft, job), queue: { state: 'editing' } }
    : draft;
}
