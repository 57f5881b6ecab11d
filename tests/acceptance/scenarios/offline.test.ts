import { screen, waitFor } from '@testing-library/react-native';

import { pressControl, waitUntilRemoved } from '../../support/app/controls';
import { launchAs } from '../../support/app/pages/account';
import { launchIntoDraft, submitInspection } from '../../support/app/pages/editor';
import { findJobCard, openJob } from '../../support/app/pages/jobs';
import { listEventTypes, waitForSubmittedInspection } from '../../support/app/server-state';
import { setUpPhoneAndTeam } from '../../support/app/set-up-phone';
import { readJob } from '../../support/emulator/documents';
import { performAction } from '../../support/emulator/job-actions';
import { createJobInStatus } from '../../support/emulator/jobs';
import { createInvitedUser } from '../../support/emulator/team';
import { VALID_VIN } from '../../support/factories/inspection';

const { phone, team } = setUpPhoneAndTeam();

async function relaunchWithNetwork(state) {
  await phone.killApp();
  await phone.network.setState(state);
  await phone.launchApp();
}

async function queueInspection(networkState = 'offline') {
  const job = await launchIntoDraft(phone, team);
  await phone.network.setState(networkState);
  await submitInspection();
  return job;
}

describe('a cold start', () => {
  it('shows the stored jobs offline', async () => {
    const job = await createJobInStatus(team, 'scheduled');
    await launchAs(phone, team.customer);
    await phone.waitUntilCached(job.sourceName);

    await relaunchWithNetwork('offline');

    expect(await findJobCard(job)).toBeOnTheScreen();
    expect(screen.getByText("Offline. Showing what's on this phone.")).toBeOnTheScreen();
  });

  it('lets the agent start a job that was never opened, offline', async () => {
    const job = await createJobInStatus(team, 'assigned');
    await launchAs(phone, team.saleAgent);
    await phone.waitUntilCached(job.sourceName);
    await relaunchWithNetwork('offline');

    await openJob(job);
    await pressControl('Start inspection');

    expect(await screen.findByLabelText('VIN')).toHaveDisplayValue('');
  });

  it('opens a returned inspection prefilled and under its reason, offline', async () => {
    const job = await performAction(team, await createJobInStatus(team, 'submitted'), 'returnInspection');
    await launchAs(phone, team.saleAgent);
    await phone.waitUntilCached('checklistNotes');
    await relaunchWithNetwork('offline');

    await openJob(job);
    await pressControl('Revise inspection');

    expect(await screen.findByLabelText('VIN')).toHaveDisplayValue(VALID_VIN);
    expect(screen.getByText(job.returnReason)).toBeOnTheScreen();
  });
});

describe('a connection that passes no traffic', () => {
  it('does not keep the app from opening with the stored jobs', async () => {
    const job = await createJobInStatus(team, 'assigned');
    await launchAs(phone, team.saleAgent);
    await phone.waitUntilCached(job.sourceName);

    await relaunchWithNetwork('stalled');

    expect(await findJobCard(job)).toBeOnTheScreen();
  });

  it('leaves a submit queued after its timeout, and it arrives once when traffic passes again', async () => {
    const job = await queueInspection('stalled');
    await waitFor(() => expect(phone.network.countCalls('submitInspection')).toBeGreaterThan(1));
    await screen.findByText('Waiting to upload (1 inspection)');

    await phone.network.setState('online');

    await waitUntilRemoved(/^Waiting to upload/);
    expect(await listEventTypes(job)).toEqual([
      'scheduled',
      'assigned',
      'inspectionStarted',
      'inspectionSubmitted',
    ]);
  });
});

describe('a queued inspection', () => {
  it('leaves the queue with Edit, and is sent with the change', async () => {
    const job = await queueInspection();
    await pressControl('View inspection');

    await pressControl('Edit');
    await phone.network.setState('online');
    await pressControl('Grade C, Fair', 'radio');
    await submitInspection();

    expect(await waitForSubmittedInspection(job)).toMatchObject({ grade: 'C' });
  });

  it('is blocked by a change of the job, and arrives with "Send again"', async () => {
    const job = await queueInspection();
    await performAction(team, job, 'reassign', { localManagerId: null });
    await phone.network.setState('online');
    await pressControl(/1 inspection couldn't be sent/);
    await screen.findByText('Updated by someone else');

    await pressControl('Send again');

    expect(await screen.findByText('All sent')).toBeOnTheScreen();
    expect(await readJob(job)).toMatchObject({ status: 'submitted' });
  });

  it('stays readable after the job was given to another agent', async () => {
    const job = await queueInspection();
    await performAction(team, job, 'reassign', { agentId: (await createInvitedUser('saleAgent')).id });

    await phone.network.setState('online');
    await screen.findByText('This job is no longer available');
    await pressControl(/1 inspection couldn't be sent/);
    await pressControl(/Mazda 6/);

    expect(await screen.findByText(/This job was reassigned/)).toBeOnTheScreen();
    expect(screen.getByText(VALID_VIN)).toBeOnTheScreen();
  });

  it('is deleted with its files when the agent discards it after a cancellation', async () => {
    const job = await queueInspection();
    await performAction(team, job, 'cancel');
    await phone.network.setState('online');
    await pressControl(/1 inspection couldn't be sent/);
    await screen.findByText(/This job was cancelled/);

    await pressControl('Discard draft');
    await pressControl('Discard');

    expect(await screen.findByText('All sent')).toBeOnTheScreen();
    await waitFor(() => expect(phone.photoFileStore.contentsByFileName.size).toBe(0));
  });
});
