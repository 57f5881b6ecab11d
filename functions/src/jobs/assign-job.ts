import type { CallableRequest, Job } from '@lotmark/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { runJobAction, type JobChange } from './run-job-action';
import { createRefusal } from '../api/create-refusal';
import type { Handler } from '../api/handler';
import { readSelectedUser } from '../users/read-selection';

export const assignJob: Handler<'assignJob'> = (request, context) =>
  runJobAction('assign', request, context, (job, { transaction }) =>
    readAssignment(transaction, job, request, 'assigned'),
  );

export const reassignJob: Handler<'reassignJob'> = (request, context) =>
  runJobAction('reassign', request, context, (job, { transaction }) =>
    readAssignment(transaction, job, request, 'reassigned'),
  );

async function readAssignment(
  transaction: Transaction,
  job: Job,
  { agentId, localManagerId, scheduledAt }: CallableRequest<'assignJob'>,
  eventType: 'assigned' | 'reassigned',
): Promise<JobChange> {
  const agent = await readSelectedUser(transaction, agentId, 'saleAgent');
  const localManager =
    localManagerId === null ? null : await readSelectedUser(transaction, localManagerId, 'localManager');

  if (localManager && localManager.branchId !== job.branchId) {
    const message = `Local manager ${localManagerId} has branch ${localManager.branchId}, expected ${job.branchId}`;
    throw createRefusal('invalidSelection', message);
  }
  return {
    fields: {
      agentId,
      agentName: agent.name,
      localManagerId,
      localManagerName: localManager?.name ?? null,
      scheduledAt,
    },
    events: [
      {
        type: eventType,
        agentName: agentId === job.agentId ? null : agent.name,
        scheduledAt: scheduledAt === job.scheduledAt ? null : scheduledAt,
      },
    ],
  };
}
