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

/** Returns a refused submit to the queue, with the photos of `missingKeys` to be uploaded again. */
export function requeueMissingPhotos(draft: Draft, missingKeys: string[]): Draft {
  if (draft.queue.state !== 'submitting') return draft;

  const queuedDraft: Draft = { ...draft, queue: { state: 'queued', queuedAt: draft.queue.queuedAt } };
  return draft.inspection.photos
    .filter((photo) => listMediaKeys(photo.key).some((key) => missingKeys.includes(key)))
    .reduce((result, photo) => setPhotoState(result, photo.key, 'compressed'), queuedDraft);
}

export function blockDraft(draft: Draft, reason: BlockReason): Draft {
  return { ...draft, queue: { state: 'blocked', reason } };
}

/** Spares a submitting draft: its own submit may be what changed the job, and only a resend can tell. */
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

/** Bases the draft on the current version of its job. */
export function rebaseDraft(draft: Draft, job: Job): Draft {
  return { ...draft, baseVersion: job.version, isStartPending: job.status === 'assigned' };
}

export function unblockDraft(draft: Draft, job: Job): Draft {
  return draft.queue.state === 'blocked'
    ? { ...rebaseDraft(draft, job), queue: { state: 'editing' } }
    : draft;
}
