import { screen, waitFor } from '@testing-library/react-native';

import { fillField, findControl, pressControl, waitUntilRemoved } from '../../support/app/controls';
import { launchAs } from '../../support/app/pages/account';
import { launchIntoJob, openComments, sendComment } from '../../support/app/pages/jobs';
import { waitForPushRegistration, waitForSentPush } from '../../support/app/server-state';
import { setUpPhoneAndTeam } from '../../support/app/set-up-phone';
import { readUser } from '../../support/emulator/documents';
import { postComment } from '../../support/emulator/job-actions';
import { createJobInStatus } from '../../support/emulator/jobs';

const { phone, team } = setUpPhoneAndTeam();

describe('comments', () => {
  async function launchIntoComments(ownCommentText) {
    const job = await createJobInStatus(team, 'scheduled');
    if (ownCommentText) await postComment(team.customer, job, ownCommentText);
    await launchIntoJob(phone, team.customer, job);
    await openComments();
    return job;
  }

  it('adds a posted comment to the thread and empties the composer', async () => {
    await launchIntoComments();

    await sendComment('Is there a tow bar?');

    expect(await screen.findByText('Is there a tow bar?')).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByLabelText('Comment')).toHaveDisplayValue(''));
  });

  it('keeps the text of a failed post', async () => {
    await launchIntoComments();
    await phone.network.setState('stalled');

    await sendComment('Is there a tow bar?');

    expect(await screen.findByText('No answer from the server')).toBeOnTheScreen();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Is there a tow bar?');
  });

  it('shows an edited comment with its new text, marked as edited', async () => {
    await launchIntoComments('Is there a tow bar?');
    await pressControl('Comment menu');

    await pressControl('Edit');
    await fillField('Your comment', 'Is there a roof rack?');
    await pressControl('Save comment');

    expect(await screen.findByText('Is there a roof rack?')).toBeOnTheScreen();
    expect(screen.getByText(/edited$/)).toBeOnTheScreen();
  });

  it('shows a deleted comment as "Comment removed"', async () => {
    await launchIntoComments('Is there a tow bar?');
    await pressControl('Comment menu');

    await pressControl('Delete');
    await pressControl('Delete comment');

    expect(await screen.findByText('Comment removed')).toBeOnTheScreen();
    expect(screen.queryByText('Is there a tow bar?')).not.toBeOnTheScreen();
  });

  it("counts only other people's comments as unread", async () => {
    const job = await createJobInStatus(team, 'scheduled');
    for (const author of [team.customer, team.organizer, team.organizer]) await postComment(author, job);

    await launchAs(phone, team.customer);

    expect(await screen.findByLabelText('2 unread comments')).toBeOnTheScreen();
  });

  it('clears the unread count when the thread is opened', async () => {
    const job = await createJobInStatus(team, 'scheduled');
    await postComment(team.organizer, job);
    await launchIntoJob(phone, team.customer, job);

    await pressControl('Comments · 1 new', 'tab');

    expect(await findControl('Comments', 'tab')).toBeSelected();
  });
});

describe('updates', () => {
  it('opens the job of a tapped update and marks the update read', async () => {
    await createJobInStatus(team, 'assigned');
    await launchAs(phone, team.saleAgent);
    await pressControl('Updates, 1 unread', 'tab');

    await pressControl(/Assigned to Sam Rivera/);

    expect(await findControl('Start inspection')).toBeOnTheScreen();
    await pressControl('Back');
    expect(await screen.findByText('Nothing unread')).toBeOnTheScreen();
  });

  it('opens the job of a push that is tapped while the app is not running', async () => {
    await launchAs(phone, team.saleAgent);
    await waitForPushRegistration(phone, team.saleAgent);
    await phone.killApp();
    await createJobInStatus(team, 'assigned');
    const push = await waitForSentPush();

    phone.pushService.emitTap(push.payload);
    await phone.launchApp();

    expect(await findControl('Start inspection')).toBeOnTheScreen();
  });

  it('lists updates although the push permission was refused', async () => {
    phone.pushService.promptResult = 'denied';
    await launchAs(phone, team.saleAgent);

    await createJobInStatus(team, 'assigned');

    await pressControl('Updates, 1 unread', 'tab');
    expect(await screen.findByText('Assigned to Sam Rivera')).toBeOnTheScreen();
    expect(await readUser(team.saleAgent.user)).toMatchObject({ pushTokens: [] });
  });

  it('registers for push once the permission is granted in Settings', async () => {
    phone.pushService.promptResult = 'denied';
    await launchAs(phone, team.saleAgent);
    await pressControl('Profile', 'tab');

    await pressControl('Open Settings');
    phone.returnToApp();

    await waitUntilRemoved('Blocked by this phone');
    await waitFor(async () => expect((await readUser(team.saleAgent.user)).pushTokens).toHaveLength(1));
  });
});
