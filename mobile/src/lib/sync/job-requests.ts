import type { Job } from '@lotmark/domain';

import { requireSavedDraft } from './require-saved-draft';
import type { SyncContext } from './sync-context';
import { toApiError } from '../../services/firebase/api-error';
import {
  beginSubmit,
  blockDraft,
  blockUnsentDraft,
  isJobAwaitingDraft,
  rebaseDraft,
  requeueMissingPhotos,
} from '../drafts/draft-queue';

/**
 * A start carries no data, so a conflict only rebases the draft: the start is then either complete or
 * still pending with the current version.
 */
export async function sendStart(draftId: string, context: SyncContext): Promise<void> {
  const { store, userId } = context;
  const draft = store.getDraft(draftId);
  if (!draft?.isStartPending) return;

  const job = await requestStart(draft.job.id, draft.baseVersion, context);
  context.signal.throwIfAborted();
  context.onJobReceived(job);
  store.updateDraft(draftId, (current) =>
    isJobAwaitingDraft(job, draftId, userId) ? rebaseDraft(current, job) : blockUnsentDraft(current),
  );
}

async function requestStart(jobId: string, version: number, context: SyncContext): Promise<Job> {
  try {
    const response = await context.callFunction('startInspection', {
      requestId: context.createId(),
      jobId,
      version,
    });
    return response.job;
  } catch (error) {
    const currentJob = toApiError(error).refusal?.job;
    if (!currentJob) throw error;
    return currentJob;
  }
}

export async function sendSubmit(draftId: string, context: SyncContext): Promise<void> {
  const { store } = context;
  // Synchronous, so that Edit either precedes this transition or has no effect.
  store.updateDraft(draftId, (current) => beginSubmit(current, context.createId()));
  const draft = store.getDraft(draftId);
  if (draft?.queue.state !== 'submitting') return;

  // A restart must resend the same requestId, or the server would report a conflict with this submit.
  await requireSavedDraft(draftId, context);

  try {
    const { job } = await context.callFunction('submitInspection', {
      requestId: draft.queue.requestId,
      jobId: draft.job.id,
      version: draft.baseVersion,
      inspection: draft.inspection,
    });
    context.signal.throwIfAborted();
    context.onJobReceived(job);
    store.deleteDraft(draftId);
  } catch (error) {
    context.signal.throwIfAborted();
    handleSubmitError(error, draftId, context);
  }
}

function handleSubmitError(error: unknown, draftId: string, { store, onJobReceived }: SyncContext): void {
  const { reason, refusal } = toApiError(error);
  if (refusal?.job) onJobReceived(refusal.job);

  switch (reason) {
    case 'forbidden':
    case 'versionConflict':
    case 'invalidTransition':
      store.updateDraft(draftId, (draft) => blockDraft(draft, 'jobChanged'));
      return;
    case 'invalidRequest':
    case 'invalidInspection':
    case 'requestIdReused':
      store.updateDraft(draftId, (draft) => blockDraft(draft, 'inspectionRefused'));
      return;
    case 'missingPhotos':
      store.updateDraft(draftId, (draft) => requeueMissingPhotos(draft, refusal?.missingKeys ?? []));
      // The resend waits for the backoff, so that a bucket that drops uploads cannot cause a busy loop.
      throw error;
    default:
      throw error;
  }
}
