import { jobSchema, type CallableRequest, type Job, type User } from '@lotmark/domain';

import { saveJob } from './save-job';
import { readScheduleFields } from './schedule-job';
import type { Handler } from '../api/handler';
import { assertRole } from '../api/read-caller';
import { runMutation } from '../api/run-mutation';
import { getJobsCollection } from '../database/collections';
import { readSelectedUser } from '../users/read-selection';

export const createJob: Handler<'createJob'> = async (request, context) => {
  const { schedule } = request;
  const { currency } = context.services;

  const job = await runMutation(request, context, jobSchema, async (mutation) => {
    const { transaction, caller, timestamp } = mutation;

    if (schedule === null) {
      assertRole(caller, 'customer');
      const requestedJob = createRequestedJob(request, caller, currency, timestamp);
      return saveJob(mutation, requestedJob, null, [{ type: 'requested' }]);
    }

    assertRole(caller, 'organizer');
    const customer = await readSelectedUser(transaction, schedule.customerId, 'customer');
    const scheduledJob: Job = {
      ...createRequestedJob(request, customer, currency, timestamp),
      ...(await readScheduleFields(transaction, schedule)),
      status: 'scheduled',
    };
    return saveJob(mutation, scheduledJob, null, [{ type: 'scheduled' }]);
  });
  return { job };
};

function createRequestedJob(
  { make, model, yearFrom, yearTo, notes, budgetCents }: CallableRequest<'createJob'>,
  customer: User,
  currency: string,
  createdAt: string,
): Job {
  return {
    id: getJobsCollection().doc().id,
    status: 'requested',
    version: 1,
    createdAt,
    updatedAt: createdAt,
    customerId: customer.id,
    customerName: customer.name,
    make,
    model,
    yearFrom,
    yearTo,
    notes,
    currency,
    budgetCents,
    branchId: null,
    branchName: null,
    sourceType: null,
    sourceName: null,
    lotOrStock: null,
    location: null,
    scheduledAt: null,
    agentId: null,
    agentName: null,
    localManagerId: null,
    localManagerName: null,
    revision: 1,
    inspectionSummary: null,
    maxPriceCents: null,
    finalPriceCents: null,
    purchasedAt: null,
    paidAmountCents: null,
    paidAt: null,
    paymentRef: null,
    paymentNote: null,
    returnReason: null,
    rejectReason: null,
    lostNote: null,
    cancelReason: null,
    commentCount: 0,
    participantIds: [],
    searchTokens: [],
  };
}
