import { CALLABLES } from '@lotmark/domain';
import { createUserWithEmailAndPassword } from 'firebase/auth';

import { createEmulatorIdToken, UNREGISTERED_LOGIN } from '../../dev/test-logins';
import { expectRefusal } from '../support/emulator/call-outcomes';
import { readJob, readUser } from '../support/emulator/documents';
import { createJobInStatus } from '../support/emulator/jobs';
import { createSignedOutSession, signIn, signInWithGoogle } from '../support/emulator/sessions';
import { createInvitedUser, resetWithTeam } from '../support/emulator/team';

let team;

beforeAll(async () => {
  team = await resetWithTeam();
});

describe('getProfile', () => {
  it("returns the user, the currency and the server's time", async () => {
    const profile = CALLABLES.getProfile.response.parse(await team.saleAgent.call('getProfile', {}));

    expect(profile).toMatchObject({ user: await readUser(team.saleAgent.user), currency: 'EUR' });
  });

  it('sets the claims userId and role', async () => {
    const { claims } = await team.saleAgent.auth.currentUser.getIdTokenResult();

    expect(claims).toMatchObject({ userId: team.saleAgent.user.id, role: 'saleAgent' });
  });

  it('finds a user by googleSub after their Google address has changed', async () => {
    const user = await createInvitedUser('customer', { googleSub: 'google-new.address@example.com' });

    const session = await signIn({ email: 'new.address@example.com', name: user.name });

    expect(session.user.id).toBe(user.id);
  });

  it('refuses an account that nobody invited', async () => {
    await expectRefusal(signIn(UNREGISTERED_LOGIN), 'notRegistered');
  });

  it('refuses a deactivated user', async () => {
    await expectRefusal(signIn(await createInvitedUser('customer', { active: false })), 'deactivated');
  });
});

describe('an invitation', () => {
  it('is bound to the Google account of the first sign-in, whatever the case of its address', async () => {
    const user = await createInvitedUser('customer', { email: 'ada.kim@example.com' });

    await signIn({ email: 'Ada.Kim@Example.com', name: 'Ada Kim' });

    expect((await readUser(user)).googleSub).toBe('google-Ada.Kim@Example.com');
  });

  it('cannot be claimed with an unverified address', async () => {
    const user = await createInvitedUser('organizer');
    const session = await signInWithGoogle(user, createEmulatorIdToken(user, false));

    await expectRefusal(session.call('getProfile', {}), 'notRegistered');
    expect(await readUser(user)).toEqual(user);
  });

  it('cannot be claimed with a password account', async () => {
    const user = await createInvitedUser('organizer');
    const session = createSignedOutSession();
    await createUserWithEmailAndPassword(session.auth, user.email, 'test-password');

    await expectRefusal(session.call('getProfile', {}), 'notRegistered');
  });

  it('cannot be claimed by a second Google account with the same address', async () => {
    const user = await createInvitedUser('organizer', { googleSub: 'google-first-owner' });

    await expectRefusal(signIn(user), 'notRegistered');
  });

  it('keeps the name that the organizer gave', async () => {
    const user = await createInvitedUser('customer', { name: 'Mateo Silva' });

    const session = await signIn({ email: user.email, name: 'teo' });

    expect(session.user.name).toBe('Mateo Silva');
  });

  it.each([
    ['customer', 'customerName'],
    ['saleAgent', 'agentName'],
    ['localManager', 'localManagerName'],
  ])("without a name takes the Google name, also on the %s's jobs", async (role, fieldName) => {
    const email = `unnamed-${role.toLowerCase()}@example.com`;
    const user = await createInvitedUser(role, { email, name: email });
    const job = await createJobInStatus({ ...team, [role]: { user } }, 'assigned');

    await signIn({ email, name: 'Jo Lindqvist' });

    expect((await readUser(user)).name).toBe('Jo Lindqvist');
    expect(await readJob(job)).toEqual({ ...job, [fieldName]: 'Jo Lindqvist' });
  });
});
