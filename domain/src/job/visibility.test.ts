import { canViewJob } from './visibility';
import { buildJob } from '../../../tests/support/factories/job';
import { buildUser } from '../../../tests/support/factories/user';

describe('a customer', () => {
  const customer = buildUser({ id: 'customer-1', role: 'customer', branchId: null });

  it('sees their own job', () => {
    expect(canViewJob(customer, buildJob({ customerId: 'customer-1' }))).toBe(true);
  });

  it("does not see another customer's job", () => {
    expect(canViewJob(customer, buildJob({ customerId: 'customer-2' }))).toBe(false);
  });
});

describe('a sale agent', () => {
  const agent = buildUser({ id: 'agent-1', role: 'saleAgent', branchId: 'branch-1' });

  it('sees a job assigned to them, in another branch too', () => {
    expect(canViewJob(agent, buildJob({ agentId: 'agent-1', branchId: 'branch-2' }))).toBe(true);
  });

  it.each(['agent-2', null])('does not see a job of their branch with agentId %p', (agentId) => {
    expect(canViewJob(agent, buildJob({ agentId, branchId: 'branch-1' }))).toBe(false);
  });
});

describe('a local manager', () => {
  const manager = buildUser({ id: 'manager-1', role: 'localManager', branchId: 'branch-1' });

  it('sees every job of their branch', () => {
    expect(canViewJob(manager, buildJob({ branchId: 'branch-1', localManagerId: 'manager-2' }))).toBe(true);
  });

  it("does not see another branch's job, even as its named manager", () => {
    expect(canViewJob(manager, buildJob({ branchId: 'branch-2', localManagerId: 'manager-1' }))).toBe(false);
  });

  it('without a branch does not see a request without a branch', () => {
    expect(canViewJob({ ...manager, branchId: null }, buildJob({ branchId: null }))).toBe(false);
  });
});

describe.each(['organizer', 'purchaseManager', 'buyingManager', 'accountManager'])('the %s', (role) => {
  it.each(['branch-2', null])('sees an unrelated job with branchId %p', (branchId) => {
    const user = buildUser({ id: 'staff-1', role, branchId: 'branch-1' });

    expect(canViewJob(user, buildJob({ branchId }))).toBe(true);
  });
});
