import { randomUUID } from 'node:crypto';

import { performAction, SCHEDULE_FIELDS } from './job-actions';

/** For each status, the previous status and the action that leads from it. */
const LAST_STEPS = {
  assigned: ['scheduled', 'assign'],
  inspecting: ['assigned', 'startInspection'],
  submitted: ['inspecting', 'submitInspection'],
  reviewed: ['submitted', 'acceptInspection'],
  approved: ['reviewed', 'approvePurchase'],
  purchased: ['approved', 'recordPurchase'],
  closed: ['purchased', 'recordPayment'],
  rejected: ['reviewed', 'rejectPurchase'],
  lost: ['approved', 'recordLoss'],
  cancelled: ['assigned', 'cancel'],
};

/** A customer's request for a Mazda 6. */
export function buildCreateJobRequest(overrides = {}) {
  return {
    requestId: randomUUID(),
    make: 'Mazda',
    model: '6',
    yearFrom: 2018,
    yearTo: 2020,
    budgetCents: 1_300_000,
    notes: '',
    schedule: null,
    ...overrides,
  };
}

/**
 * Creates a job of `team.customer` and takes it to `status` through the callables. `overrides` apply to the
 * `createJob` request. For other people, pass `{ ...team, saleAgent: otherSession }`.
 */
export async function createJobInStatus(team, status, overrides = {}) {
  if (status === 'requested') {
    const { job } = await team.customer.call('createJob', buildCreateJobRequest(overrides));
    return job;
  }
  if (status === 'scheduled') {
    const schedule = { ...SCHEDULE_FIELDS, customerId: team.customer.user.id, ...overrides.schedule };
    const { job } = await team.organizer.call('createJob', buildCreateJobRequest({ ...overrides, schedule }));
    return job;
  }

  const [previousStatus, action] = LAST_STEPS[status];
  return performAction(team, await createJobInStatus(team, previousStatus, overrides), action);
}
