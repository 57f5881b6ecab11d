import { screen, waitFor } from '@testing-library/react-native';

import { fillField, findControl, pressControl, pressControlTwice } from '../../support/app/controls';
import { launchAs } from '../../support/app/pages/account';
import { fillNewUser, fillVehicleRequest } from '../../support/app/pages/forms';
import { findTimelineEvents, launchIntoJob } from '../../support/app/pages/jobs';
import { deactivateUser, waitForJobStatus } from '../../support/app/server-state';
import { setUpPhoneAndTeam } from '../../support/app/set-up-phone';
import { listDocuments, readUser } from '../../support/emulator/documents';
import { performAction } from '../../support/emulator/job-actions';
import { createJobInStatus } from '../../support/emulator/jobs';

const { phone, team } = setUpPhoneAndTeam();

async function launchIntoFilledRequest() {
  await launchAs(phone, team.customer);
  await pressControl('New request');
  await fillVehicleRequest();
}

describe('sending a form', () => {
  it('shows "You\'re offline" without a connection, and keeps the text', async () => {
    await launchIntoFilledRequest();
    await phone.network.setState('offline');

    await pressControl('Send request');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByLabelText('Budget')).toHaveDisplayValue('13,000');
  });

  it('stops showing "You\'re offline" after reconnecting', async () => {
    await launchIntoFilledRequest();
    await phone.network.setState('offline');
    await pressControl('Send request');
    const banner = await screen.findByText("You're offline");

    await phone.network.setState('online');

    await waitFor(() => expect(banner).not.toBeOnTheScreen());
  });

  it('clears the error of the last year when the first year is corrected', async () => {
    await launchIntoFilledRequest();
    await fillField('Year from', '2030');
    await pressControl('Send request');
    const banner = await screen.findByText('Please check: Year to');

    await fillField('Year from', '2010');

    await waitFor(() => expect(banner).not.toBeOnTheScreen());
  });

  it('queues nothing offline', async () => {
    await launchIntoFilledRequest();
    await phone.network.setState('offline');
    await pressControl('Send request');
    await screen.findByText("You're offline");

    await phone.network.setState('online');
    await fillField('Model', 'CX-5');
    await pressControl('Send request');

    await findTimelineEvents();
    expect(await listDocuments('jobs')).toMatchObject([{ model: 'CX-5' }]);
    expect(phone.network.countCalls('createJob')).toBe(1);
  });

  it('makes one request for a double tap', async () => {
    await launchIntoFilledRequest();

    await pressControlTwice('Send request');

    await findTimelineEvents();
    expect(phone.network.countCalls('createJob')).toBe(1);
  });

  it('creates one job when it is retried after a lost response', async () => {
    await launchIntoFilledRequest();
    phone.network.loseNextResponse('createJob');
    await pressControl('Send request');
    await screen.findByText("You're offline");

    await pressControl('Send request');

    await findTimelineEvents();
    expect(phone.network.countCalls('createJob')).toBe(2);
    expect(await listDocuments('jobs')).toHaveLength(1);
  });

  it('keeps its values after a conflict that leaves the action possible, and then saves', async () => {
    const job = await createJobInStatus(team, 'scheduled');
    await launchIntoJob(phone, team.organizer, job);
    await pressControl('Cancel job');
    await fillField('Reason', 'Withdrawn from the sale');
    await performAction(team, job, 'assign');
    await pressControl('Cancel the job');
    await screen.findByText('Updated by someone else');

    await pressControl('Cancel the job');

    expect(await waitForJobStatus(job, 'cancelled')).toMatchObject({
      cancelReason: 'Withdrawn from the sale',
    });
  });
});

describe('closing a form', () => {
  it('asks nothing if nothing was typed', async () => {
    await launchAs(phone, team.organizer);
    await pressControl('New request');
    await findControl('Branch: North');

    await pressControl('Close');

    expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
  });

  it('keeps the text with "Keep editing"', async () => {
    await launchIntoFilledRequest();

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Make')).toHaveDisplayValue('Mazda');
  });

  it('leaves with Discard', async () => {
    await launchIntoFilledRequest();

    await pressControl('Close');
    await pressControl('Discard');

    expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
  });
});

describe('managing users', () => {
  async function launchIntoAgent() {
    await launchAs(phone, team.organizer);
    await pressControl('Users', 'tab');
    await pressControl(/Sam Rivera/);
  }

  it('refuses a registered address in any letter case', async () => {
    await launchAs(phone, team.organizer);
    await fillNewUser({ email: ' Sam.Rivera@Example.com ', name: 'Sam' });
    await findControl('Branch: North');

    await pressControl('Save user');

    expect(await screen.findByText('This e-mail address is already registered')).toBeOnTheScreen();
  });

  it("names an agent's open jobs before deactivating them", async () => {
    await createJobInStatus(team, 'assigned');
    await launchIntoAgent();

    await pressControl('Deactivate');

    expect(await screen.findByText('1 open job to reassign')).toBeOnTheScreen();
    expect(screen.getByText('Mazda 6 · Lot 214')).toBeOnTheScreen();
  });

  it('deactivates a user after the confirmation', async () => {
    await launchIntoAgent();

    await pressControl('Deactivate');
    await pressControl('Deactivate user');

    expect(await screen.findByText('Deactivated')).toBeOnTheScreen();
    expect(await readUser(team.saleAgent.user)).toMatchObject({ active: false });
  });

  it('reactivates a user', async () => {
    await deactivateUser(team, team.saleAgent.user);
    await launchIntoAgent();

    await pressControl('Reactivate');

    expect(await findControl('Deactivate')).toBeOnTheScreen();
    expect(await readUser(team.saleAgent.user)).toMatchObject({ active: true });
  });
});
