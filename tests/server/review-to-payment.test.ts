import { expectJobUnchanged, expectRefusal } from '../support/emulator/call-outcomes';
import { listEvents } from '../support/emulator/documents';
import { performAction } from '../support/emulator/job-actions';
import { createJobInStatus } from '../support/emulator/jobs';
import { createUserSession, resetWithTeam } from '../support/emulator/team';

let team;

beforeAll(async () => {
  team = await resetWithTeam();
});

describe.each([
  { action: 'returnInspection', from: 'submitted', to: 'inspecting', fieldName: 'returnReason' },
  { action: 'rejectPurchase', from: 'reviewed', to: 'rejected', fieldName: 'rejectReason' },
  { action: 'recordLoss', from: 'approved', to: 'lost', fieldName: 'lostNote' },
  { action: 'cancel', from: 'assigned', to: 'cancelled', fieldName: 'cancelReason' },
])('$action', ({ action, from, to, fieldName }) => {
  let job;

  beforeEach(async () => {
    job = await createJobInStatus(team, from);
  });

  it('stores the reason on the job and on its event', async () => {
    const changedJob = await performAction(team, job, action, { reason: 'As discussed' });

    expect(changedJob).toMatchObject({ status: to, [fieldName]: 'As discussed' });
    expect((await listEvents(job)).at(-1)).toMatchObject({ toStatus: to, note: 'As discussed' });
  });

  it('refuses a blank reason', async () => {
    await expectRefusal(performAction(team, job, action, { reason: '  ' }), 'invalidRequest');
  });
});

describe('reviewInspection', () => {
  it("is open to any local manager of the job's branch", async () => {
    const job = await createJobInStatus(team, 'submitted');
    const localManager = await createUserSession('localManager');

    const reviewedJob = await performAction({ ...team, localManager }, job, 'acceptInspection');

    expect(reviewedJob.status).toBe('reviewed');
  });
});

describe('decide', () => {
  it('refuses a maximum price of 0', async () => {
    const job = await createJobInStatus(team, 'reviewed');

    await expectRefusal(performAction(team, job, 'approvePurchase', { maxPriceCents: 0 }), 'invalidRequest');
  });
});

describe('recordPurchase on a job approved at 12,000', () => {
  let job;

  beforeEach(async () => {
    const reviewedJob = await createJobInStatus(team, 'reviewed');
    job = await performAction(team, reviewedJob, 'approvePurchase', { maxPriceCents: 1_200_000 });
  });

  it('logs no overrun at exactly 12,000', async () => {
    const purchase = { finalPriceCents: 1_200_000, purchasedAt: '2027-05-10' };

    expect(await performAction(team, job, 'recordPurchase', purchase)).toMatchObject(purchase);
    expect((await listEvents(job)).at(-1).type).toBe('purchased');
  });

  it('refuses 12,500 without the confirmation', async () => {
    const call = performAction(team, job, 'recordPurchase', { finalPriceCents: 1_250_000 });

    await expectRefusal(call, 'overrunNotConfirmed');
    await expectJobUnchanged(job);
  });

  it('logs an overrun of 500 for a confirmed 12,500', async () => {
    await performAction(team, job, 'recordPurchase', {
      finalPriceCents: 1_250_000,
      isOverrunConfirmed: true,
    });

    expect((await listEvents(job)).slice(-2)).toMatchObject([
      { type: 'purchased', amountCents: 1_250_000, toStatus: 'purchased' },
      { type: 'overrun', amountCents: 50_000, toStatus: null },
    ]);
  });
});

describe('recordPayment of an amount that differs from the final price', () => {
  let job;

  beforeEach(async () => {
    job = await createJobInStatus(team, 'purchased');
  });

  it('is refused without a note', async () => {
    const call = performAction(team, job, 'recordPayment', { paidAmountCents: 1_190_000, note: ' ' });

    await expectRefusal(call, 'paymentNoteRequired');
    await expectJobUnchanged(job);
  });

  it('closes the job with a note', async () => {
    const closedJob = await performAction(team, job, 'recordPayment', {
      paidAmountCents: 1_190_000,
      note: 'Fees',
    });

    expect(closedJob).toMatchObject({ status: 'closed', paidAmountCents: 1_190_000, paymentNote: 'Fees' });
  });
});
