import { canPerformAction, canViewJob, type Job, type JobAction, type User } from '@lotmark/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { createRefusal } from '../api/create-refusal';
import { getJobsCollection } from '../database/collections';
import { readDocument } from '../database/transactions';

/** A missing job and a hidden job get the same refusal, so that callers cannot probe for ids. */
export async function readVisibleJob(transaction: Transaction, caller: User, jobId: string): Promise<Job> {
  const job = await readDocument(transaction, getJobsCollection().doc(jobId));
  if (!job || !canViewJob(caller, job)) {
    throw createRefusal('forbidden', `Job ${jobId} does not exist or is not visible to user ${caller.id}`);
  }
  return job;
}

export function assertTransition(caller: User, job: Job, action: JobAction): void {
  if (!canPerformAction(caller, job, action)) {
    const message = `Job ${job.id} has status ${job.status}, which does not allow ${action}`;
    throw createRefusal('invalidTransition', message, { job });
  }
}
