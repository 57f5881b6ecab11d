import { JOB_TRANSITIONS, jobSchema, type Job, type JobAction, type JobActionRequest } from '@lotmark/domain';

import { assertTransition, readVisibleJob } from './job-access';
import { saveJob, type EventInputs } from './save-job';
import { createRefusal } from '../api/create-refusal';
import type { CallContext } from '../api/handler';
import { assertRole } from '../api/read-caller';
import { runMutation, type Mutation } from '../api/run-mutation';

export interface JobChange {
  /** The fields besides `status`, `version` and `updatedAt` that the action sets. */
  fields?: Partial<Job>;
  events: EventInputs;
  /** Writes further documents. It runs last, because a transaction cannot read after a write. */
  writeDocuments?: () => void;
}

/** The transaction behind every action on an existing job. `getChange` runs once all checks have passed. */
export async function runJobAction(
  action: JobAction,
  request: JobActionRequest,
  context: CallContext,
  getChange: (job: Job, mutation: Mutation) => JobChange | Promise<JobChange>,
): Promise<{ job: Job }> {
  const transition = JOB_TRANSITIONS[action];

  const job = await runMutation(request, context, jobSchema, async (mutation) => {
    const { transaction, caller, timestamp } = mutation;
    assertRole(caller, transition.role);
    const storedJob = await readVisibleJob(transaction, caller, request.jobId);
    assertVersion(storedJob, request.version);
    assertTransition(caller, storedJob, action);

    const { fields, events, writeDocuments } = await getChange(storedJob, mutation);
    const changedJob = {
      ...storedJob,
      ...fields,
      status: transition.to ?? storedJob.status,
      version: storedJob.version + 1,
      updatedAt: timestamp,
    };
    const savedJob = await saveJob(mutation, changedJob, storedJob.status, events);
    writeDocuments?.();
    return savedJob;
  });
  return { job };
}

function assertVersion(job: Job, expectedVersion: number): void {
  if (job.version !== expectedVersion) {
    const message = `Job ${job.id} has version ${job.version}, expected ${expectedVersion}`;
    throw createRefusal('versionConflict', message, { job });
  }
}
