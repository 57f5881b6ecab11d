import { expectRefusal } from '../support/emulator/call-outcomes';
import { listEvents } from '../support/emulator/documents';
import { performAction, SCHEDULE_FIELDS } from '../support/emulator/job-actions';
import { buildCreateJobRequest, createJobInStatus } from '../support/emulator/jobs';
import { createInvitedUser, resetWithTeam, SOUTH_BRANCH } from '../support/emulator/team';

let team;

beforeAll(async () => {
  team = await resetWithTeam();
});

describe('createJob', () => {
  it("gives a customer a Requested job of their own in the deployment's currency", async () => {
    const { job } = await team.customer.call('createJob', buildCreateJobRequest());

    expect(job).toMatchObject({ status: 'requested', customerId: team.customer.user.id, currency: 'EUR' });
  });

  it('gives an organizer a Scheduled job with one event', async () => {
    const job = await createJobInStatus(team, 'scheduled');

    expect(job).toMatchObject({ ...SCHEDULE_FIELDS, status: 'scheduled', customerName: 'Chris Wong' });
    expect(await listEvents(job)).toMatchObject([{ type: 'scheduled', fromStatus: null }]);
  });

  it('is forbidden to a sale agent', async () => {
    await expectRefusal(team.saleAgent.call('createJob', buildCreateJobRequest()), 'forbidden');
  });

  it('does not let a customer schedule the job', async () => {
    const schedule = { ...SCHEDULE_FIELDS, customerId: team.customer.user.id };

    await expectRefusal(team.customer.call('createJob', buildCreateJobRequest({ schedule })), 'forbidden');
  });

  it('refuses a member of staff as the customer', async () => {
    const schedule = { customerId: team.saleAgent.user.id };

    await expectRefusal(createJobInStatus(team, 'scheduled', { schedule }), 'invalidSelection');
  });

  it('names the invalid field of a request', async () => {
    const request = buildCreateJobRequest({ yearFrom: 2021, yearTo: 2020 });

    const error = await expectRefusal(team.customer.call('createJob', request), 'invalidRequest');

    expect(error.message).toContain('yearTo');
  });
});

describe('scheduleJob', () => {
  let job;

  beforeEach(async () => {
    job = await createJobInStatus(team, 'requested');
  });

  it('stores the schedule with the name of the branch', async () => {
    expect(await performAction(team, job, 'schedule')).toMatchObject({
      ...SCHEDULE_FIELDS,
      branchName: 'North',
    });
  });

  it('makes the job searchable by its lot number', async () => {
    const scheduledJob = await performAction(team, job, 'schedule', { lotOrStock: 'Lot 77-a' });

    expect(scheduledJob.searchTokens).toEqual(['77A']);
  });

  it('stores an unknown lot number as null', async () => {
    const scheduledJob = await performAction(team, job, 'schedule', { lotOrStock: '' });

    expect(scheduledJob.lotOrStock).toBeNull();
  });

  it('refuses a branch that does not exist', async () => {
    await expectRefusal(performAction(team, job, 'schedule', { branchId: 'missing' }), 'invalidSelection');
  });
});

describe('assignJob', () => {
  let job;

  beforeEach(async () => {
    job = await createJobInStatus(team, 'scheduled');
  });

  it('copies the names of the agent and local manager to the job', async () => {
    const assignedJob = await performAction(team, job, 'assign');

    expect(assignedJob).toMatchObject({ agentName: 'Sam Rivera', localManagerName: 'Leo Marsh' });
  });

  it('does not need a local manager', async () => {
    const assignedJob = await performAction(team, job, 'assign', { localManagerId: null });

    expect(assignedJob).toMatchObject({ status: 'assigned', localManagerId: null, localManagerName: null });
  });

  it.each([
    ['a deactivated agent', 'agentId', 'saleAgent', { active: false }],
    ['a customer as the agent', 'agentId', 'customer', {}],
    ['a local manager of another branch', 'localManagerId', 'localManager', { branchId: SOUTH_BRANCH.id }],
  ])('refuses %s', async (_title, fieldName, role, userOverrides) => {
    const user = await createInvitedUser(role, userOverrides);

    await expectRefusal(performAction(team, job, 'assign', { [fieldName]: user.id }), 'invalidSelection');
  });
});

describe('reassignJob', () => {
  it('replaces the agent and logs it without a change of status', async () => {
    const job = await createJobInStatus(team, 'inspecting');
    const agent = await createInvitedUser('saleAgent', { name: 'Tess Novak' });

    const reassignedJob = await performAction(team, job, 'reassign', { agentId: agent.id });

    expect(reassignedJob).toMatchObject({ status: 'inspecting', agentId: agent.id });
    expect((await listEvents(job)).at(-1)).toMatchObject({
      type: 'reassigned',
      agentName: 'Tess Novak',
      toStatus: null,
    });
  });

  it('logs the new time, and no agent, when only the time changes', async () => {
    const job = await createJobInStatus(team, 'assigned');
    const scheduledAt = '2030-05-10T09:00:00.000Z';

    await performAction(team, job, 'reassign', { agentId: job.agentId, scheduledAt });

    expect((await listEvents(job)).at(-1)).toMatchObject({
      type: 'reassigned',
      agentName: null,
      scheduledAt,
    });
  });
});
