import { expect } from '@playwright/test';

import { openJobAs } from './support/open-job';
import { test } from './support/screenshot-fixture';
import { stallRequests } from './support/stalled-requests';
import { seedEmulators } from '../../dev/seed/seed-emulators';

test.beforeAll(() => seedEmulators());

test('empty', async ({ app, captureScreen }) => {
  await openJobAs(app, 'customer', 'Tesla Model 3');

  await app.openTab('Comments');
  await app.expectText('No comments yet');
  await captureScreen('comments-empty');
});

test('thread', async ({ app, captureScreen }) => {
  await openJobAs(app, 'customer', 'Audi A4');

  await app.openTab('Comments');
  await app.expectText('Comment removed');
  await captureScreen('comments-thread', { includeSmall: true });

  await app.getButton('Comment menu').first().tap();
  await app.expectText('This comment is final');
  await captureScreen('comments-own-menu-expired');
});

test('sending', async ({ page, app, captureScreen }) => {
  await openJobAs(app, 'saleAgent', 'BMW 320d');
  await app.openTab('Comments');
  await app.expectText(/^The rest is fine/);
  await app.fillFields({ Comment: 'Thanks. I will check the bumper at noon.' });

  await app.setOffline(true);
  await app.tapButton('Send comment');
  await app.expectText("You're offline");
  await captureScreen('comments-offline');

  await app.setOffline(false);
  await stallRequests(page, '**/postComment');
  await app.tapButton('Send comment');
  await expect(app.getButton('Send comment')).toBeDisabled();
  await captureScreen('comments-sending');
});

test('own comment', async ({ app, captureScreen }) => {
  await openJobAs(app, 'saleAgent', 'Mazda 6');
  await app.openTab('Comments');
  await app.fillFields({ Comment: 'Both keys are here, with the service book.' });
  await app.tapButton('Send comment');

  await app.tapButton('Comment menu');
  await app.expectText('Your comment');
  await captureScreen('comments-own-menu');

  await app.tapButton('Edit');
  await captureScreen('comments-editing');
  await app.tapButton('Cancel');

  await app.tapButton('Comment menu');
  await app.tapButton('Delete');
  await captureScreen('comments-delete-confirmation');

  await app.tapButton('Delete comment');
  await app.expectText('Comment removed');
  await expect(app.getButton('Delete comment')).toBeHidden();
  await captureScreen('comments-removed');
});
