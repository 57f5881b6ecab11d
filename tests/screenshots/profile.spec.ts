import { expect } from '@playwright/test';

import { startInspection } from './support/open-job';
import { test } from './support/screenshot-fixture';
import { seedEmulators } from '../../dev/seed/seed-emulators';

test.beforeAll(() => seedEmulators());

test('push on and off', async ({ page, app, captureScreen }) => {
  const pushSwitch = page.getByRole('switch', { name: 'Push notifications' });
  await app.signIn('localManager');

  await app.openTab('Profile');
  await expect(pushSwitch).toBeChecked();
  await captureScreen('profile-push-on', { includeSmall: true });

  await pushSwitch.tap();
  await expect(pushSwitch).not.toBeChecked();
  await captureScreen('profile-push-off');
});

test('push denied by the system', async ({ page, app, captureScreen }) => {
  await page.evaluate(() => {
    window.lotmarkFakes.pushService.promptResult = 'denied';
  });
  await app.signIn('customer');

  await app.openTab('Profile');
  await app.expectText('Blocked by this phone');
  await captureScreen('profile-push-denied');
});

test('sign out with unsent work', async ({ app, captureScreen }) => {
  await startInspection(app);
  await app.tapButton('Back');
  await app.expectText('Continue inspection');
  await app.tapButton('Back');

  await app.signOut();
  await app.expectText('1 inspection not sent yet');
  await captureScreen('profile-sign-out-unsent-work');
});
