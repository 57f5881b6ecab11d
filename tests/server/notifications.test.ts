import { notificationSchema } from '@lotmark/domain';

import { listNotifications, updateDocument } from '../support/emulator/documents';
import { performAction, postComment } from '../support/emulator/job-actions';
import { createJobInStatus } from '../support/emulator/jobs';
import { createInvitedUser, createUserSession, resetWithTeam, SOUTH_BRANCH } from '../support/emulator/team';

let team;

beforeAll(async () => {
  team = await resetWithTeam();
});

async function listNotificationTypes(user, job) {
  return (await listNotifications(user, job)).map((notification) => notification.type);
}

/** The roles of the team members who have a notification about `job` that satisfies `predicate`. */
async function listNotifiedRoles(job, predicate) {
  const roles = [];
  for (const { user } of Object.values(team)) {
    if ((await listNotifications(user, job)).some(predicate)) roles.push(user.role);
  }
  return roles;
}

describe('a change of status', () => {
  it('gives the assigned agent an unread notification', async () => {
    const job = await createJobInStatus(team, 'assigned');

    const [notification] = await listNotifications(team.saleAgent.user, job);

    expect(notificationSchema.strict().parse(notification)).toMatchObject({
      jobTitle: 'Mazda 6',
      message: 'Assigned to Sam Rivera',
      actorName: 'Olivia Grant',
      readAt: null,
    });
  });

  it('notifies the people on the job and the next actor, but not the actor', async () => {
    const job = await createJobInStatus(team, 'reviewed');

    const roles = await listNotifiedRoles(job, ({ type }) => type === 'inspectionAccepted');

    expect(roles).toEqual(['customer', 'organizer', 'saleAgent', 'purchaseManager']);
  });

  it.each([
    ['requested', 'organizer', 'requested'],
    ['assigned', 'saleAgent', 'assigned'],
    ['submitted', 'localManager', 'inspectionSubmitted'],
    ['reviewed', 'purchaseManager', 'inspectionAccepted'],
    ['approved', 'buyingManager', 'approved'],
    ['purchased', 'accountManager', 'purchased'],
  ])('to %s asks only the %s to act', async (status, expectedRole, eventType) => {
    const job = await createJobInStatus(team, status);

    const roles = await listNotifiedRoles(
      job,
      ({ type, isActionRequired }) => type === eventType && isActionRequired,
    );

    expect(roles).toEqual([expectedRole]);
  });

  it.each([
    ['notifies another local manager of the branch', {}, ['inspectionSubmitted']],
    ['skips a local manager of another branch', { branchId: SOUTH_BRANCH.id }, []],
    ['skips a deactivated local manager', { active: false }, []],
  ])('to submitted %s', async (_title, userOverrides, expectedTypes) => {
    const manager = await createInvitedUser('localManager', userOverrides);

    const job = await createJobInStatus(team, 'submitted');

    expect(await listNotificationTypes(manager, job)).toEqual(expectedTypes);
  });

  it('with an overrun gives each recipient one notification, for the purchase', async () => {
    const job = await createJobInStatus(team, 'approved');

    await performAction(team, job, 'recordPurchase', {
      finalPriceCents: 1_250_000,
      isOverrunConfirmed: true,
    });

    expect(await listNotifications(team.accountManager.user, job)).toMatchObject([
      { message: 'Won for €12,500' },
    ]);
  });

  it('is listed for a user who has turned push off', async () => {
    const saleAgent = await createUserSession('saleAgent', { notificationsEnabled: false });

    const job = await createJobInStatus({ ...team, saleAgent }, 'assigned');

    expect(await listNotificationTypes(saleAgent.user, job)).toEqual(['assigned']);
  });
});

describe('a comment', () => {
  it('notifies the other people on the job', async () => {
    const job = await createJobInStatus(team, 'assigned');

    await postComment(team.customer, job);

    const roles = await listNotifiedRoles(job, ({ type }) => type === 'commented');
    expect(roles).toEqual(['organizer', 'saleAgent', 'localManager']);
  });

  it('makes its author one of the people on the job', async () => {
    const job = await createJobInStatus(team, 'scheduled');
    await postComment(team.buyingManager, job);

    await performAction(team, job, 'assign');

    expect(await listNotificationTypes(team.buyingManager.user, job)).toEqual(['assigned']);
  });

  it('does not notify an earlier author whose new role cannot see the job', async () => {
    const job = await createJobInStatus(team, 'scheduled');
    const formerManager = await createUserSession('buyingManager');
    await postComment(formerManager, job);
    await updateDocument(`users/${formerManager.user.id}`, { role: 'customer' });

    await postComment(team.customer, job);

    expect(await listNotificationTypes(formerManager.user, job)).toEqual([]);
  });
});

describe('a reassignment followed by a comment and a cancellation', () => {
  let job;
  let newAgent;

  beforeAll(async () => {
    newAgent = await createInvitedUser('saleAgent');
    job = await performAction(team, await createJobInStatus(team, 'inspecting'), 'reassign', {
      agentId: newAgent.id,
    });
    await postComment(team.customer, job);
    await performAction(team, job, 'cancel');
  });

  it('notifies the new agent of all three', async () => {
    expect(await listNotificationTypes(newAgent, job)).toEqual(['reassigned', 'commented', 'cancelled']);
  });

  it('notifies the replaced agent of none, although they acted on the job', async () => {
    expect(await listNotificationTypes(team.saleAgent.user, job)).toEqual(['assigned']);
  });
});
