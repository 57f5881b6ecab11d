import { screen } from '@testing-library/react-native';
import { subMinutes } from 'date-fns/subMinutes';

import { resetEmulators } from '../../../dev/seed/reset-emulators';
import { TEST_LOGINS } from '../../../dev/test-logins';
import { fillField, fillFields, findControl, pressControl } from '../../support/app/controls';
import { launchAs, signIn, signOut } from '../../support/app/pages/account';
import {
  addBranchInPicker,
  addCustomerInPicker,
  fillApproval,
  fillNewUser,
  fillVehicleRequest,
} from '../../support/app/pages/forms';
import {
  findJobCard,
  findTimelineEvents,
  launchIntoJob,
  openComments,
  openJob,
  queryJobCard,
} from '../../support/app/pages/jobs';
import { waitForSentPush } from '../../support/app/server-state';
import { setUpPhoneAndTeam } from '../../support/app/set-up-phone';
import { listEvents, readJob, updateDocument } from '../../support/emulator/documents';
import { performAction, postComment } from '../../support/emulator/job-actions';
import { createJobInStatus } from '../../support/emulator/jobs';
import { createInvitedUser, createUserSession } from '../../support/emulator/team';
import { VALID_VIN } from '../../support/factories/inspection';

const { phone, team } = setUpPhoneAndTeam();

it('check 1: the only user, an organizer, adds an agent and creates a Scheduled job with one event', async () => {
  await resetEmulators();
  await launchAs(phone, { user: await createInvitedUser('organizer', TEST_LOGINS.organizer) });

  await fillNewUser(TEST_LOGINS.saleAgent);
  await addBranchInPicker('North', 'Amsterdam');
  await pressControl('Save user');

  expect(await findControl(/Sam Rivera Sale agent · North/)).toBeOnTheScreen();

  await pressControl('Jobs', 'tab');
  await pressControl('New request');
  await addCustomerInPicker(TEST_LOGINS.customer);
  await fillVehicleRequest();
  await fillFields({ 'Source name': 'Northgate Auctions', Location: 'Row C' });
  await pressControl(/^Inspection date:/);
  await pressControl('Create job');

  const events = await findTimelineEvents();
  expect(events).toHaveLength(1);
  expect(events[0]).toHaveTextContent(/Inspection scheduled/);
  expect(screen.getByText('Scheduled')).toBeOnTheScreen();
});

it('check 2: an assigned agent gets a notification and sees the job in Assigned', async () => {
  const job = await createJobInStatus(team, 'scheduled');
  await team.saleAgent.call('registerPushToken', { token: 'ios:agent-phone' });
  await launchIntoJob(phone, team.organizer, job);

  await pressControl('Assign');
  await pressControl('Sam Rivera', 'radio');
  await pressControl('Assign and notify');

  expect(await waitForSentPush()).toMatchObject({ tokens: ['ios:agent-phone'], payload: { jobId: job.id } });

  await pressControl('Back');
  await signOut();
  await signIn(phone, team.saleAgent);

  expect(await findJobCard(job)).toHaveTextContent(/Assigned/);
  await pressControl('Updates, 1 unread', 'tab');
  expect(await screen.findByText('Assigned to Sam Rivera')).toBeOnTheScreen();
});

it('check 7: Return needs a reason, and then sends the job back to Inspecting at revision 2', async () => {
  const job = await createJobInStatus(team, 'submitted');
  await launchIntoJob(phone, team.localManager, job);
  await pressControl('Review');
  await pressControl('Return');

  await pressControl('Return to the agent');

  expect(await screen.findByText('Give a reason')).toBeOnTheScreen();
  expect(await readJob(job)).toMatchObject({ status: 'submitted', revision: 1 });

  await fillField('Reason', 'The odometer photo is blurred');
  await pressControl('Return to the agent');

  expect(await screen.findByText('Returned for revision 2')).toBeOnTheScreen();
  expect(screen.getByText('Inspecting')).toBeOnTheScreen();
  expect(await readJob(job)).toMatchObject({
    status: 'inspecting',
    revision: 2,
    returnReason: 'The odometer photo is blurred',
  });
});

it('check 8: 12,500 against a maximum of 12,000 needs a confirmation and logs an overrun', async () => {
  const job = await createJobInStatus(team, 'reviewed');
  await launchIntoJob(phone, team.purchaseManager, job);
  await fillApproval('12,000');
  await pressControl('Approve purchase');
  await pressControl('Back');
  await signOut();
  await signIn(phone, team.buyingManager);
  await openJob(job);

  await pressControl('Record purchase');
  await fillField('Final price', '12,500');
  await pressControl('Save purchase');

  expect(await screen.findByRole('heading', { name: '€500 over the maximum' })).toBeOnTheScreen();
  expect(await readJob(job)).toMatchObject({ status: 'approved', maxPriceCents: 1_200_000 });

  await pressControl('Record €12,500');

  expect(await screen.findByRole('listitem', { name: /€500 over the maximum/ })).toBeOnTheScreen();
  expect((await listEvents(job)).at(-1)).toMatchObject({ type: 'overrun', amountCents: 50_000 });
});

it('check 9: a payment of the final price closes the job and removes its action buttons', async () => {
  const job = await createJobInStatus(team, 'purchased');
  await launchIntoJob(phone, team.accountManager, job);

  await pressControl('Record payment');
  await fillField('Reference', 'INV-1001');
  await pressControl('Save and close job');

  expect(await screen.findByText('Closed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Record payment|Cancel job/ })).not.toBeOnTheScreen();
  expect(await readJob(job)).toMatchObject({ status: 'closed', paidAmountCents: job.finalPriceCents });
});

it('check 10: a customer sees only their own job, and reads its report and comments', async () => {
  const otherTeam = { ...team, customer: await createUserSession('customer') };
  const otherJob = await createJobInStatus(otherTeam, 'scheduled', { make: 'Volvo', model: 'V60' });
  const job = await createJobInStatus(team, 'submitted');
  await postComment(team.saleAgent, job, 'Both keys are with the car');

  await launchAs(phone, team.customer);

  expect(await findJobCard(job)).toBeOnTheScreen();
  expect(queryJobCard(otherJob)).not.toBeOnTheScreen();
  await openJob(job);
  await pressControl(/Inspection report/);
  expect(await screen.findByText(VALID_VIN)).toBeOnTheScreen();
  await pressControl('Back');
  await openComments();
  expect(await screen.findByText('Both keys are with the car')).toBeOnTheScreen();
});

it('check 11: the second of two users to save sees "Updated by someone else" and the reloaded job', async () => {
  const otherTeam = { ...team, purchaseManager: await createUserSession('purchaseManager') };
  const job = await createJobInStatus(team, 'reviewed');
  await launchIntoJob(phone, team.purchaseManager, job);
  await fillApproval('12,000');
  await performAction(otherTeam, job, 'approvePurchase', { maxPriceCents: 1_100_000 });

  await pressControl('Approve purchase');

  expect(await screen.findByText('Updated by someone else')).toBeOnTheScreen();
  expect(await screen.findByText('Approved up to €11,000')).toBeOnTheScreen();
  expect(screen.getByText('Approved')).toBeOnTheScreen();
  expect(await readJob(job)).toMatchObject({ maxPriceCents: 1_100_000 });
});

it('check 12: the menu of a comment posted 20 minutes ago offers neither Edit nor Delete', async () => {
  const job = await createJobInStatus(team, 'scheduled');
  const comment = await postComment(team.customer, job);
  await updateDocument(`jobs/${job.id}/comments/${comment.id}`, {
    createdAt: subMinutes(new Date(), 20).toISOString(),
  });
  await launchIntoJob(phone, team.customer, job);
  await openComments();

  await pressControl('Comment menu');

  expect(await screen.findByText('This comment is final')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit|Delete/ })).not.toBeOnTheScreen();
});
