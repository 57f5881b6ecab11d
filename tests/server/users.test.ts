import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { userSchema } from '@lotmark/domain';

import { expectRefusal, listOutcomes } from '../support/emulator/call-outcomes';
import { listDocuments, readDocument, readUser } from '../support/emulator/documents';
import { signIn } from '../support/emulator/sessions';
import {
  createBranch,
  createInvitedUser,
  createUserSession,
  NORTH_BRANCH,
  resetWithTeam,
  SOUTH_BRANCH,
} from '../support/emulator/team';

/** Firebase Auth compares a token's issue time with the time of revocation in whole seconds. */
const REVOCATION_RESOLUTION_MS = 1_000;

let team;

beforeAll(async () => {
  team = await resetWithTeam();
  await createBranch(SOUTH_BRANCH);
});

function sendMutation(callableName, fields, session = team.organizer) {
  return session.call(callableName, { requestId: randomUUID(), ...fields });
}

function addUser(overrides) {
  const invitation = { email: `${randomUUID()}@example.com`, name: '', role: 'customer', branchId: null };
  return sendMutation('addUser', { ...invitation, ...overrides });
}

describe('addUser', () => {
  it('stores an active user with a normalized address and the name of the branch', async () => {
    const { user } = await addUser({
      email: ' Ada.Kim@Example.com ',
      role: 'saleAgent',
      branchId: NORTH_BRANCH.id,
    });

    expect(user).toMatchObject({
      email: 'ada.kim@example.com',
      branchName: 'North',
      active: true,
      googleSub: null,
    });
    expect(await readUser(user)).toEqual(userSchema.parse(user));
  });

  it('uses the address as the name when none is given', async () => {
    const { user } = await addUser({ name: '' });

    expect(user.name).toBe(user.email);
  });

  it('refuses an address that is taken, in any case', async () => {
    await expectRefusal(addUser({ email: team.customer.user.email.toUpperCase() }), 'emailTaken');
  });

  it('creates one user from two simultaneous invitations of one address', async () => {
    const email = 'twice@example.com';

    const outcomes = await listOutcomes([addUser({ email }), addUser({ email })]);

    expect(outcomes).toEqual(['emailTaken', 'success']);
    expect((await listDocuments('users')).filter((user) => user.email === email)).toHaveLength(1);
  });

  it('refuses an agent without a branch', async () => {
    await expectRefusal(addUser({ role: 'saleAgent', branchId: null }), 'invalidRequest');
  });

  it('refuses a branch that does not exist', async () => {
    await expectRefusal(addUser({ role: 'saleAgent', branchId: 'missing' }), 'invalidSelection');
  });
});

describe('updateUser', () => {
  it('changes the role and branch', async () => {
    const user = await createInvitedUser('saleAgent');
    const access = { role: 'localManager', branchId: SOUTH_BRANCH.id };

    await sendMutation('updateUser', { userId: user.id, ...access });

    expect(await readUser(user)).toEqual({ ...user, ...access, branchName: 'South' });
  });

  it('invalidates the token of the old role at once', async () => {
    const session = await createUserSession('organizer');

    await sendMutation('updateUser', { userId: session.user.id, role: 'customer', branchId: null });

    await expectRefusal(
      sendMutation('createBranch', { name: 'West', city: 'Leiden' }, session),
      'staleClaims',
    );
  });

  it('grants the new role after getProfile and a token refresh', async () => {
    const session = await createUserSession('customer');
    await sendMutation('updateUser', { userId: session.user.id, role: 'organizer', branchId: null });

    await session.call('getProfile', {});
    await session.auth.currentUser.getIdToken(true);

    expect(await sendMutation('createBranch', { name: 'Coast', city: 'Haarlem' }, session)).toHaveProperty(
      'branch',
    );
  });

  it('does not let an organizer demote themselves', async () => {
    const fields = { userId: team.organizer.user.id, role: 'customer', branchId: null };

    await expectRefusal(sendMutation('updateUser', fields), 'selfLockout');
  });

  it('refuses a user who does not exist', async () => {
    const fields = { userId: 'missing', role: 'customer', branchId: null };

    await expectRefusal(sendMutation('updateUser', fields), 'invalidSelection');
  });
});

describe('setUserActive', () => {
  it('makes the next request of a deactivated user fail, although their ID token is still valid', async () => {
    const { call, user } = await createUserSession('customer');

    await sendMutation('setUserActive', { userId: user.id, active: false });

    await expectRefusal(call('getDownloadUrls', { keys: [] }), 'deactivated');
  });

  it("revokes a deactivated user's session in Firebase Auth", async () => {
    const { auth, user } = await createUserSession('customer');
    await setTimeout(REVOCATION_RESOLUTION_MS);

    await sendMutation('setUserActive', { userId: user.id, active: false });

    await expect(auth.currentUser.reload()).rejects.toMatchObject({ code: 'auth/user-token-expired' });
  });

  it("drops a deactivated user's push tokens", async () => {
    const user = await createInvitedUser('customer', { pushTokens: ['ios:phone'] });

    await sendMutation('setUserActive', { userId: user.id, active: false });

    expect((await readUser(user)).pushTokens).toEqual([]);
  });

  it('lets a reactivated user sign in', async () => {
    const user = await createInvitedUser('customer', { active: false });

    await sendMutation('setUserActive', { userId: user.id, active: true });

    expect((await signIn(user)).user).toMatchObject({ id: user.id, active: true });
  });

  it('does not let an organizer deactivate themselves', async () => {
    await expectRefusal(
      sendMutation('setUserActive', { userId: team.organizer.user.id, active: false }),
      'selfLockout',
    );
  });

  it('leaves one of two organizers who deactivate each other at the same time', async () => {
    const first = await createUserSession('organizer');
    const second = await createUserSession('organizer');

    const outcomes = await listOutcomes([
      sendMutation('setUserActive', { userId: second.user.id, active: false }, first),
      sendMutation('setUserActive', { userId: first.user.id, active: false }, second),
    ]);

    expect(outcomes).toEqual(['deactivated', 'success']);
  });
});

describe('createBranch', () => {
  it('stores the branch', async () => {
    const { branch } = await sendMutation('createBranch', { name: ' East ', city: 'Enschede' });

    expect(await readDocument(`branches/${branch.id}`)).toEqual({
      id: branch.id,
      name: 'East',
      city: 'Enschede',
    });
  });

  it('refuses a name that is taken, in any case', async () => {
    await expectRefusal(
      sendMutation('createBranch', { name: 'NORTH', city: 'Groningen' }),
      'branchNameTaken',
    );
  });
});
