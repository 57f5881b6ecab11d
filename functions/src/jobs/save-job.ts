import {
  createSearchTokens,
  describeJobEvent,
  isNextActor,
  selectRecipients,
  type Job,
  type JobEvent,
  type JobStatus,
} from '@lotmark/domain';

import type { Mutation } from '../api/run-mutation';
import { getEventsCollection, getJobsCollection } from '../database/collections';
import { readFollowers, readNextActors } from '../notifications/read-recipients';
import { writeNotification } from '../notifications/write-notification';

type EventInput = Pick<JobEvent, 'type'> &
  Partial<Pick<JobEvent, 'note' | 'amountCents' | 'agentName' | 'scheduledAt'>>;

/** The first is the main event: it records the status change and is the one that users are notified of. */
export type EventInputs = [EventInput, ...EventInput[]];

/** Writes one version of a job with its events and notifications. `fromStatus` is null for a new job. */
export async function saveJob(
  mutation: Mutation,
  changedJob: Job,
  fromStatus: JobStatus | null,
  [mainInput, ...otherInputs]: EventInputs,
): Promise<Job> {
  const { transaction, caller } = mutation;
  const job = { ...addParticipant(changedJob, caller.id), searchTokens: listSearchTokens(changedJob) };
  const statusChange = fromStatus === job.status ? {} : { fromStatus, toStatus: job.status };
  const mainEvent = { ...createEvent(mutation, job, mainInput, 0), ...statusChange };
  const otherEvents = otherInputs.map((input, index) => createEvent(mutation, job, input, index + 1));
  const candidates = await Promise.all([readFollowers(transaction, job), readNextActors(transaction, job)]);

  transaction.set(getJobsCollection().doc(job.id), job);
  for (const event of [mainEvent, ...otherEvents]) {
    transaction.create(getEventsCollection(job.id).doc(event.id), event);
  }
  for (const recipient of selectRecipients(candidates.flat(), job, caller.id)) {
    writeNotification(mutation, recipient, job, {
      type: mainEvent.type,
      message: describeJobEvent(mainEvent, job),
      isActionRequired: isNextActor(recipient, job),
    });
  }
  return job;
}

export function addParticipant(job: Job, userId: string): Job {
  return { ...job, participantIds: [...new Set([...job.participantIds, userId])] };
}

function listSearchTokens({ inspectionSummary, lotOrStock }: Job): string[] {
  return createSearchTokens({
    vin: inspectionSummary?.vin ?? '',
    plate: inspectionSummary?.plate ?? '',
    lotOrStock,
  });
}

function createEvent({ caller, timestamp }: Mutation, job: Job, input: EventInput, index: number): JobEvent {
  return {
    id: `${job.version}-${index}`,
    jobId: job.id,
    jobVersion: job.version,
    actorId: caller.id,
    actorName: caller.name,
    actorRole: caller.role,
    fromStatus: null,
    toStatus: null,
    note: null,
    amountCents: null,
    agentName: null,
    scheduledAt: null,
    at: timestamp,
    ...input,
  };
}
