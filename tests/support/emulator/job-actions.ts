import { randomUUID } from 'node:crypto';

import { JOB_TRANSITIONS } from '@lotmark/domain';
import { addDays } from 'date-fns/addDays';

import { uploadInspection } from './photos';
import { NORTH_BRANCH } from './team';
import { buildInspection } from '../factories/inspection';

export const SCHEDULE_FIELDS = {
  branchId: NORTH_BRANCH.id,
  sourceType: 'auction',
  sourceName: 'Northgate Auctions',
  lotOrStock: '214',
  location: 'Row C, Northgate Road',
  scheduledAt: addDays(new Date(), 1).toISOString(),
};

/** The arguments of `session.call` for a valid `action` on `job`. A submit's photos are not uploaded. */
export function buildActionCall(team, job, action, overrides = {}) {
  const assignment = {
    agentId: team.saleAgent.user.id,
    localManagerId: team.localManager.user.id,
    scheduledAt: SCHEDULE_FIELDS.scheduledAt,
  };
  const purchase = { finalPriceCents: 1_150_000, purchasedAt: '2027-01-08', isOverrunConfirmed: false };
  const payment = { paidAmountCents: 1_150_000, paidAt: '2027-01-09', paymentRef: 'INV-1001', note: '' };
  const callsByAction = {
    schedule: ['scheduleJob', SCHEDULE_FIELDS],
    assign: ['assignJob', assignment],
    reassign: ['reassignJob', assignment],
    startInspection: ['startInspection', {}],
    submitInspection: ['submitInspection', { inspection: buildInspection({ jobId: job.id }) }],
    acceptInspection: ['reviewInspection', { outcome: 'accepted' }],
    returnInspection: ['reviewInspection', { outcome: 'returned', reason: 'Retake the odometer photo' }],
    approvePurchase: ['decide', { outcome: 'approved', maxPriceCents: 1_200_000 }],
    rejectPurchase: ['decide', { outcome: 'rejected', reason: 'Too much rust' }],
    recordPurchase: ['recordPurchase', { outcome: 'purchased', ...purchase }],
    recordLoss: ['recordPurchase', { outcome: 'lost', reason: 'Outbid' }],
    recordPayment: ['recordPayment', payment],
    cancel: ['cancelJob', { reason: 'Withdrawn from the sale' }],
  };

  const [callableName, fields] = callsByAction[action];
  return [
    callableName,
    { requestId: randomUUID(), jobId: job.id, version: job.version, ...fields, ...overrides },
  ];
}

/** Performs `action` as the team member whose role has it, and returns the new job. */
export async function performAction(team, job, action, overrides = {}) {
  const session = team[JOB_TRANSITIONS[action].role];
  const [callableName, request] = buildActionCall(team, job, action, overrides);
  if (action === 'submitInspection' && !overrides.inspection) {
    request.inspection = await uploadInspection(session, job);
  }

  const response = await session.call(callableName, request);
  return response.job;
}

export async function postComment(session, job, text = 'Are both keys with the car?') {
  const { comment } = await session.call('postComment', { requestId: randomUUID(), jobId: job.id, text });
  return comment;
}
