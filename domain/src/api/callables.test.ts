import { randomUUID } from 'node:crypto';

import { CALLABLES } from './callables';
import { getFieldErrors } from '../test-support/schema-errors';

function listInvalidFields(callableName, overrides) {
  const request = { requestId: randomUUID(), jobId: 'job-1', version: 3, ...overrides };
  return Object.keys(getFieldErrors(CALLABLES[callableName].request, request));
}

describe('callable requests', () => {
  it.each([
    ['reviewInspection', { outcome: 'accepted' }],
    ['reviewInspection', { outcome: 'returned', reason: 'Blurred photos' }],
    ['decide', { outcome: 'approved', maxPriceCents: 1_200_000 }],
    ['decide', { outcome: 'rejected', reason: 'Frame damage' }],
    ['recordPurchase', { outcome: 'lost', reason: 'Outbid' }],
  ])('%s accepts %j', (callableName, fields) => {
    expect(listInvalidFields(callableName, fields)).toEqual([]);
  });

  it.each([
    ['reviewInspection', 'reason', { outcome: 'returned' }],
    ['decide', 'maxPriceCents', { outcome: 'approved' }],
    ['decide', 'maxPriceCents', { outcome: 'approved', maxPriceCents: 12.5 }],
    ['decide', 'reason', { outcome: 'rejected' }],
    ['recordPurchase', 'reason', { outcome: 'lost' }],
    [
      'recordPurchase',
      'isOverrunConfirmed',
      { outcome: 'purchased', finalPriceCents: 1, purchasedAt: '2027-05-10' },
    ],
    ['cancelJob', 'reason', {}],
    ['startInspection', 'version', { version: null }],
    ['startInspection', 'requestId', { requestId: 'retry' }],
    ['startInspection', 'jobId', { jobId: 'job-1/events/1-0' }],
  ])('%s rejects the field %s of %j', (callableName, expectedField, fields) => {
    expect(listInvalidFields(callableName, fields)).toEqual([expectedField]);
  });

  it.each(['addUser', 'updateUser'])('%s requires a branch for a sale agent', (callableName) => {
    const fields = {
      userId: 'agent-1',
      email: 'sam@example.com',
      name: '',
      role: 'saleAgent',
      branchId: null,
    };

    expect(listInvalidFields(callableName, fields)).toEqual(['branchId']);
  });

  it.each(Object.keys(CALLABLES))('%s rejects a null request without throwing', (callableName) => {
    expect(CALLABLES[callableName].request.safeParse(null).success).toBe(false);
  });
});
