import { ROLES } from '@lotmark/domain';

import { expectJobUnchanged, expectRefusal } from '../support/emulator/call-outcomes';
import { buildActionCall } from '../support/emulator/job-actions';
import { createJobInStatus } from '../support/emulator/jobs';
import { createUserSession, resetWithTeam, SOUTH_BRANCH } from '../support/emulator/team';

let team;

beforeAll(async () => {
  team = await resetWithTeam();
});

describe.each([
  { action: 'schedule', role: 'organizer', status: 'requested', wrongStatus: 'scheduled' },
  { action: 'assign', role: 'organizer', status: 'scheduled', wrongStatus: 'requested' },
  { action: 'reassign', role: 'organizer', status: 'assigned', wrongStatus: 'submitted' },
  { action: 'startInspection', role: 'saleAgent', status: 'assigned', wrongStatus: 'cancelled' },
  { action: 'submitInspection', role: 'saleAgent', status: 'inspecting', wrongStatus: 'assigned' },
  { action: 'acceptInspection', role: 'localManager', status: 'submitted', wrongStatus: 'inspecting' },
  { action: 'returnInspection', role: 'localManager', status: 'submitted', wrongStatus: 'inspecting' },
  { action: 'approvePurchase', role: 'purchaseManager', status: 'reviewed', wrongStatus: 'submitted' },
  { action: 'rejectPurchase', role: 'purchaseManager', status: 'reviewed', wrongStatus: 'scheduled' },
  { action: 'recordPurchase', role: 'buyingManager', status: 'approved', wrongStatus: 'rejected' },
  { action: 'recordLoss', role: 'buyingManager', status: 'approved', wrongStatus: 'cancelled' },
  { action: 'recordPayment', role: 'accountManager', status: 'purchased', wrongStatus: 'closed' },
  { action: 'cancel', role: 'organizer', status: 'assigned', wrongStatus: 'purchased' },
])('$action', ({ action, role, status, wrongStatus }) => {
  let job;

  beforeAll(async () => {
    job = await createJobInStatus(team, status);
  });

  it.each(ROLES.filter((otherRole) => otherRole !== role))('is forbidden to the %s', async (otherRole) => {
    const call = team[otherRole].call(...buildActionCall(team, job, action));

    await expectRefusal(call, 'forbidden');
    await expectJobUnchanged(job);
  });

  it('is aborted with the current job when the version differs', async () => {
    const call = team[role].call(...buildActionCall(team, job, action, { version: job.version + 1 }));

    const error = await expectRefusal(call, 'versionConflict');
    expect(error).toMatchObject({ code: 'functions/aborted', details: { job } });
    await expectJobUnchanged(job);
  });

  it(`is refused with the current job when the job is ${wrongStatus}`, async () => {
    const otherJob = await createJobInStatus(team, wrongStatus);

    const call = team[role].call(...buildActionCall(team, otherJob, action));

    const error = await expectRefusal(call, 'invalidTransition');
    expect(error.details.job).toEqual(otherJob);
    await expectJobUnchanged(otherJob);
  });
});

describe('a job that the caller cannot see', () => {
  it('cannot be started by another agent', async () => {
    const job = await createJobInStatus(team, 'assigned');
    const otherAgent = await createUserSession('saleAgent');

    await expectRefusal(otherAgent.call(...buildActionCall(team, job, 'startInspection')), 'forbidden');
  });

  it('cannot be reviewed by the local manager of another branch', async () => {
    const job = await createJobInStatus(team, 'submitted');
    const southManager = await createUserSession('localManager', { branchId: SOUTH_BRANCH.id });

    await expectRefusal(southManager.call(...buildActionCall(team, job, 'acceptInspection')), 'forbidden');
  });

  it('is not disclosed by a version conflict', async () => {
    const job = await createJobInStatus(team, 'assigned');
    const otherAgent = await createUserSession('saleAgent');

    const call = otherAgent.call(...buildActionCall(team, job, 'startInspection', { version: 1 }));

    const error = await expectRefusal(call, 'forbidden');
    expect(error.details.job).toBeUndefined();
  });

  it('gets the same refusal as a job that does not exist', async () => {
    const missingJob = { id: 'missing-job', version: 1 };

    await expectRefusal(team.organizer.call(...buildActionCall(team, missingJob, 'cancel')), 'forbidden');
  });
});
