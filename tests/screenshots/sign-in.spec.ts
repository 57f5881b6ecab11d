import { expect } from '@playwright/test';

import { deactivateUsers, resetWithCompany } from './support/sample-data';
import { test } from './support/screenshot-fixture';
import { expireRequestTimeout, installClock, stallRequests } from './support/stalled-requests';
import { TEST_LOGINS, UNREGISTERED_LOGIN } from '../../dev/test-logins';

test.beforeEach(() => resetWithCompany());

test('idle and offline', async ({ app, captureScreen }) => {
  await app.expectText('Continue with Google');
  await captureScreen('sign-in-idle', { includeSmall: true });

  await app.setOffline(true);
  await app.tapButton('Continue with Google');
  await app.expectText("You're offline");
  await captureScreen('sign-in-offline');
});

test('slow server', async ({ page, app, captureScreen }) => {
  await installClock(page);
  await stallRequests(page, '**/getProfile');

  await app.chooseAccount(TEST_LOGINS.saleAgent.name);
  await expect(app.getButton('Continue with Google')).toBeDisabled();
  await captureScreen('sign-in-spinner');

  await expireRequestTimeout(page);
  await app.expectText('Retry with Google');
  await captureScreen('sign-in-timed-out', { includeSmall: true });
});

test('session expired', async ({ page, app, captureScreen }) => {
  await app.signIn('saleAgent');

  await page.evaluate(() => localStorage.removeItem('firebase:authUser:emulator:[DEFAULT]'));
  await page.reload();
  await app.expectText('Your session has expired');
  await captureScreen('sign-in-session-expired');
});

test('deactivated', async ({ app, captureScreen }) => {
  await app.signIn('saleAgent');

  await deactivateUsers(['saleAgent']);
  await app.expectText('Your account was deactivated');
  await captureScreen('sign-in-deactivated');
});

test('not registered', async ({ app, captureScreen }) => {
  await app.chooseAccount(UNREGISTERED_LOGIN.name);
  await app.expectText('Use another account');
  await captureScreen('not-registered-address', { includeSmall: true });
});
