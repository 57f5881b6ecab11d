import { JOB_STATUSES } from './job-status';
import {
  canCreateJob,
  getNextRole,
  JOB_TRANSITIONS,
  listAvailableActions,
  listStatusesAwaitingRole,
} from './transitions';
import { buildJob } from '../../../tests/support/factories/job';
import { buildUser } from '../../../tests/support/factories/user';
import { ROLES } from '../user/role';

/** Deliberately independent of `JOB_TRANSITIONS`. A role that is not listed has no action. */
const EXPECTED_ACTIONS = {
  requested: { organizer: ['schedule', 'cancel'] },
  scheduled: { organizer: ['assign', 'cancel'] },
  assigned: { organizer: ['reassign', 'cancel'], saleAgent: ['startInspection'] },
  inspecting: { organizer: ['reassign', 'cancel'], saleAgent: ['submitInspection'] },
  submitted: { organizer: ['cancel'], localManager: ['acceptInspection', 'returnInspection'] },
  reviewed: { organizer: ['cancel'], purchaseManager: ['approvePurchase', 'rejectPurchase'] },
  approved: { organizer: ['cancel'], buyingManager: ['recordPurchase', 'recordLoss'] },
  purchased: { accountManager: ['recordPayment'] },
  closed: {},
  rejected: {},
  lost: {},
  cancelled: {},
};

describe.each(JOB_STATUSES)('a job in status %s', (status) => {
  const cases = ROLES.map((role) => [role, EXPECTED_ACTIONS[status][role] ?? []]);

  it.each(cases)('offers its %s exactly the actions %j', (role, expectedActions) => {
    const user = buildUser({ role });
    const job = buildJob({ status, customerId: user.id, agentId: user.id, branchId: user.branchId });

    expect(listAvailableActions(user, job)).toEqual(expectedActions);
  });
});

describe('listAvailableActions', () => {
  it("offers an agent nothing on another agent's job", () => {
    const agent = buildUser({ id: 'agent-2', role: 'saleAgent' });
    const job = buildJob({ status: 'assigned', agentId: 'agent-1' });

    expect(listAvailableActions(agent, job)).toEqual([]);
  });

  it("offers a local manager nothing on another branch's job", () => {
    const manager = buildUser({ role: 'localManager', branchId: 'branch-2' });
    const job = buildJob({ status: 'submitted', branchId: 'branch-1' });

    expect(listAvailableActions(manager, job)).toEqual([]);
  });

  it('lets any local manager of the branch review, not only the assigned one', () => {
    const manager = buildUser({ id: 'manager-2', role: 'localManager', branchId: 'branch-1' });
    const job = buildJob({ status: 'submitted', branchId: 'branch-1', localManagerId: 'manager-1' });

    expect(listAvailableActions(manager, job)).toEqual(['acceptInspection', 'returnInspection']);
  });
});

describe('JOB_TRANSITIONS', () => {
  it.each([
    ['schedule', 'scheduled'],
    ['assign', 'assigned'],
    ['startInspection', 'inspecting'],
    ['submitInspection', 'submitted'],
    ['acceptInspection', 'reviewed'],
    ['returnInspection', 'inspecting'],
    ['approvePurchase', 'approved'],
    ['rejectPurchase', 'rejected'],
    ['recordPurchase', 'purchased'],
    ['recordLoss', 'lost'],
    ['recordPayment', 'closed'],
    ['cancel', 'cancelled'],
  ])('%s moves the job to %s', (action, expectedStatus) => {
    expect(JOB_TRANSITIONS[action].to).toBe(expectedStatus);
  });

  it('reassign leaves the status unchanged', () => {
    expect(JOB_TRANSITIONS.reassign.to).toBeNull();
  });
});

describe('"Assigned to me"', () => {
  it.each([
    ['customer', []],
    ['organizer', ['requested', 'scheduled']],
    ['saleAgent', ['assigned', 'inspecting']],
    ['localManager', ['submitted']],
    ['purchaseManager', ['reviewed']],
    ['buyingManager', ['approved']],
    ['accountManager', ['purchased']],
  ])('shows the %s the statuses %j', (role, expectedStatuses) => {
    expect(listStatusesAwaitingRole(role)).toEqual(expectedStatuses);
  });
});

describe('getNextRole', () => {
  it.each(['rejected', 'lost', 'cancelled', 'closed'])('returns null for the final status %s', (status) => {
    expect(getNextRole(status)).toBeNull();
  });
});

describe('canCreateJob', () => {
  it('allows only customers and organizers', () => {
    expect(ROLES.filter(canCreateJob)).toEqual(['customer', 'organizer']);
  });
});
