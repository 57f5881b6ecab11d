import { formatCount, MAX_PHOTO_BYTES, type Job } from '@lotmark/domain';

import { getQueuedAt, type BlockReason, type Draft } from '../drafts/draft';
import { countPendingPhotos } from '../drafts/draft-photos';
import { isJobAwaitingDraft } from '../drafts/draft-queue';
import { API_ERROR_NOTICES, type Notice } from '../format/describe-api-error';
import type { SyncFailure } from '../sync/sync-engine';

export interface UploadSummary {
  queuedCount: number;
  blockedCount: number;
  /** Of the queued drafts only: the photos of a draft in progress upload without a banner. */
  pendingPhotoCount: number;
}

export function summarizeUploads(drafts: Draft[]): UploadSummary {
  const queuedDrafts = drafts.filter((draft) => getQueuedAt(draft) !== null);
  return {
    queuedCount: queuedDrafts.length,
    blockedCount: drafts.filter((draft) => draft.queue.state === 'blocked').length,
    pendingPhotoCount: queuedDrafts.reduce((count, draft) => count + countPendingPhotos(draft), 0),
  };
}

export function formatWaitingTitle({ queuedCount, pendingPhotoCount }: UploadSummary): string {
  const content =
    pendingPhotoCount > 0 ? formatCount(pendingPhotoCount, 'photo') : formatCount(queuedCount, 'inspection');
  return `Waiting to upload (${content})`;
}

export function describeSyncFailure({ task, reason }: SyncFailure): Notice {
  if (reason === 'deviceStorage') {
    return { title: "Couldn't save on this phone", message: 'Free up some storage, then retry.' };
  }
  if (task.type !== 'upload') return API_ERROR_NOTICES[reason];
  const cause = reason === 'offline' ? 'The connection dropped' : API_ERROR_NOTICES[reason].title;
  return { title: "A photo didn't upload", message: `${cause}. Lotmark keeps trying.` };
}

export interface BlockedStatus extends Notice {
  canEdit: boolean;
  canSendAgain: boolean;
  canDiscard: boolean;
}

/** `job` is null if the agent can no longer see it, and undefined while it is not known. */
export function describeBlockedDraft(
  draftId: string,
  reason: BlockReason,
  job: Job | null | undefined,
  agentId: string,
): BlockedStatus {
  const { title } = API_ERROR_NOTICES.versionConflict;
  if (!job || !isJobAwaitingDraft(job, draftId, agentId)) {
    const message = `${describeClosedJob(job, agentId)} Your draft stays here until you discard it.`;
    return { title, message, canEdit: false, canSendAgain: false, canDiscard: job !== undefined };
  }

  const options = { canEdit: true, canSendAgain: reason === 'jobChanged', canDiscard: false };
  switch (reason) {
    case 'jobChanged':
      return {
        ...options,
        title,
        message: 'The job changed while you worked. It is still yours, and nothing was lost.',
      };
    case 'photoFileMissing':
      return {
        ...options,
        title: 'A photo needs a retake',
        message: `Its file is missing, or over ${MAX_PHOTO_BYTES / 1_000_000} MB.`,
      };
    case 'inspectionRefused':
      return { ...options, ...API_ERROR_NOTICES.invalidInspection };
  }
}

function describeClosedJob(job: Job | null | undefined, agentId: string): string {
  if (job === undefined) return 'Connect to see what changed.';
  if (job?.agentId !== agentId) return 'This job was reassigned.';
  return job.status === 'cancelled'
    ? 'This job was cancelled.'
    : 'This inspection was submitted from another phone.';
}
