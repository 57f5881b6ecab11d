import { resetWithCompany } from './support/sample-data';
import { test } from './support/screenshot-fixture';
import { seedEmulators } from '../../dev/seed/seed-emulators';

test('empty', async ({ app, captureScreen }) => {
  await resetWithCompany();
  await app.signIn('customer');

  await app.openTab('Updates');
  await app.expectText('No updates yet');
  await captureScreen('updates-empty');
});

test('unread and read', async ({ app, captureScreen }) => {
  await seedEmulators();
  await app.signIn('localManager');

  await app.openTab('Updates');
  await app.expectText('Inspection submitted');
  await captureScreen('updates-unread', { includeSmall: true });

  await app.tapButton('Mark all read');
  await app.expectText('Nothing unread');
  await captureScreen('updates-read');
});
