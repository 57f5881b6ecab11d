import { isNextActor, listFollowerIds, selectRecipients } from './recipients';
import { buildJob } from '../../../tests/support/factories/job';
import { buildUser } from '../../../tests/support/factories/user';

describe('listFollowerIds', () => {
  it('lists the customer, agent, local manager and participants once each', () => {
    const job = buildJob({ localManagerId: 'manager-1', participantIds: ['organizer-1', 'agent-1'] });

    expect(listFollowerIds(job)).toEqual(['customer-1', 'agent-1', 'manager-1', 'organizer-1']);
  });

  it('lists only the customer of a new request', () => {
    expect(listFollowerIds(buildJob({ agentId: null, localManagerId: null }))).toEqual(['customer-1']);
  });
});

describe('isNextActor for a submitted job of branch-1', () => {
  it.each([
    [true, 'localManager', 'branch-1'],
    [false, 'localManager', 'branch-2'],
    [false, 'purchaseManager', 'branch-1'],
    [false, 'organizer', 'branch-1'],
  ])('is %p for the %s of %s', (expected, role, branchId) => {
    const job = buildJob({ status: 'submitted', branchId: 'branch-1' });

    expect(isNextActor(buildUser({ role, branchId }), job)).toBe(expected);
  });
});

describe('selectRecipients', () => {
  const agent = buildUser({ id: 'agent-1', role: 'saleAgent' });
  const customer = buildUser({ id: 'customer-1', role: 'customer' });

  it('omits the actor', () => {
    expect(selectRecipients([agent, customer], buildJob(), agent.id)).toEqual([customer]);
  });

  it('omits a deactivated user', () => {
    expect(selectRecipients([{ ...agent, active: false }], buildJob(), 'organizer-1')).toEqual([]);
  });

  it('omits a replaced agent, who can no longer see the job', () => {
    const job = buildJob({ agentId: 'agent-2', participantIds: [agent.id] });

    expect(selectRecipients([agent], job, 'organizer-1')).toEqual([]);
  });

  it('selects a user once who is both follower and next actor', () => {
    expect(selectRecipients([agent, { ...agent }], buildJob(), 'organizer-1')).toEqual([agent]);
  });

  it('selects a user who turned push off, for the Updates tab', () => {
    const user = { ...agent, notificationsEnabled: false };

    expect(selectRecipients([user], buildJob(), 'organizer-1')).toEqual([user]);
  });
});
