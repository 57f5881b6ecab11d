import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { TEST_LOGINS, UNREGISTERED_LOGIN } from '../../../dev/test-logins';
import { fillField, findControl, pressControl } from '../../support/app/controls';
import { continueWithGoogle, launchAs, signIn, signOut } from '../../support/app/pages/account';
import { continueInspection, launchIntoEditor, returnToJobs } from '../../support/app/pages/editor';
import { findJobCard, launchIntoJob } from '../../support/app/pages/jobs';
import {
  changeRole,
  deactivateUser,
  expireSignIn,
  waitForPushRegistration,
} from '../../support/app/server-state';
import { setUpPhoneAndTeam } from '../../support/app/set-up-phone';
import { readUser } from '../../support/emulator/documents';
import { createJobInStatus } from '../../support/emulator/jobs';
import { createUserSession } from '../../support/emulator/team';

const { phone, team } = setUpPhoneAndTeam();

describe('signing in', () => {
  it('offers a retry after the 20-second timeout', async () => {
    await phone.network.setState('stalled');
    await phone.launchApp();
    await continueWithGoogle(phone, TEST_LOGINS.customer);
    await screen.findByText('No answer from the server');
    await phone.network.setState('online');

    await pressControl('Retry with Google');

    expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
  });

  it('refuses an unknown account and keeps no sign-in for it', async () => {
    await phone.launchApp();

    await continueWithGoogle(phone, UNREGISTERED_LOGIN);

    expect(await screen.findByText('Not registered; ask an organizer')).toBeOnTheScreen();
    expect(screen.getByText(UNREGISTERED_LOGIN.email)).toBeOnTheScreen();
    await waitFor(async () => expect(await phone.readCacheText()).not.toContain(UNREGISTERED_LOGIN.email));
  });
});

describe('a change of access', () => {
  it('signs a deactivated user out while their ID token is still valid', async () => {
    await launchIntoJob(phone, team.saleAgent, await createJobInStatus(team, 'assigned'));

    await deactivateUser(team, team.saleAgent.user);

    expect(await screen.findByText('Your account was deactivated')).toBeOnTheScreen();
    expect(await findControl('Continue with Google')).toBeOnTheScreen();
  });

  it('applies a new role in the running app', async () => {
    const job = await createJobInStatus(team, 'requested');
    await launchAs(phone, team.saleAgent);
    await screen.findByText('No jobs yet');

    await changeRole(team, team.saleAgent.user, 'organizer');

    expect(await findControl('Users', 'tab')).toBeOnTheScreen();
    expect(await findJobCard(job)).toBeOnTheScreen();
  });

  it('keeps the draft when the sign-in expires', async () => {
    const job = await launchIntoEditor(phone, team);
    await fillField('Plate', 'KX 482 TD');
    await expireSignIn(team.saleAgent);
    await phone.relaunchApp();
    await screen.findByText('Your session has expired');

    await signIn(phone, team.saleAgent);
    await continueInspection(job);

    expect(await screen.findByLabelText('Plate')).toHaveDisplayValue('KX 482 TD');
  });
});

describe('a second user of the same phone', () => {
  it('sees no job or draft of the first', async () => {
    await launchIntoEditor(phone, team);
    await returnToJobs();
    await signOut({ hasDrafts: true });

    await signIn(phone, await createUserSession('saleAgent'));

    expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
    await pressControl('Profile', 'tab');
    expect(await findControl(/Uploads/)).toHaveTextContent(/Nothing is waiting/);
  });

  it('leaves the draft of the first intact', async () => {
    const job = await launchIntoEditor(phone, team);
    await fillField('Plate', 'KX 482 TD');
    await returnToJobs();
    await signOut({ hasDrafts: true });
    await signIn(phone, team.customer);
    await signOut();

    await signIn(phone, team.saleAgent);
    await continueInspection(job);

    expect(await screen.findByLabelText('Plate')).toHaveDisplayValue('KX 482 TD');
  });

  it('finds no cached job or picture of the first', async () => {
    const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
    const job = await createJobInStatus(team, 'submitted');
    await launchAs(phone, team.customer);
    await phone.waitUntilCached(job.inspectionSummary.coverPhotoKey);
    await signOut();

    await signIn(phone, await createUserSession('customer'));

    await phone.waitUntilCached('jobList');
    expect(await phone.readCacheText()).not.toContain(job.id);
    expect(clearDiskCache).toHaveBeenCalled();
  });

  it('gets no push of the first', async () => {
    await launchAs(phone, team.saleAgent);
    await waitForPushRegistration(phone, team.saleAgent);
    await signOut();

    await signIn(phone, team.customer);

    await waitForPushRegistration(phone, team.customer);
    expect(await readUser(team.saleAgent.user)).toMatchObject({ pushTokens: [] });
  });
});
