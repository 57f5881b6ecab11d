import { expect } from '@playwright/test';

import { resetWithCompany } from './support/sample-data';
import { test } from './support/screenshot-fixture';
import { TEST_LOGINS } from '../../dev/test-logins';

test('splash', async ({ page, captureScreen }) => {
  await page.addInitScript(() => {
    document.fonts.load = () => new Promise(() => {});
  });

  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Opening Lotmark' })).toBeVisible();
  await captureScreen('app-splash');
});

test('crash', async ({ page, app, captureScreen }) => {
  await resetWithCompany();
  await page.evaluate(() => {
    window.lotmarkFakes.pushService.onReceive = () => {
      throw new Error('Simulated crash in pushService.onReceive');
    };
  });

  await app.chooseAccount(TEST_LOGINS.saleAgent.name);
  await app.expectText('Lotmark ran into a problem');
  await captureScreen('app-crash', { includeSmall: true });
});

test('missing configuration', async ({ page, app, captureScreen }) => {
  await page.evaluate(() => {
    window.lotmarkFakes.setMissingSettings([
      'EXPO_PUBLIC_FIREBASE_API_KEY',
      'EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID',
    ]);
  });

  await app.expectText("Lotmark isn't set up");
  await captureScreen('app-missing-configuration', { includeSmall: true });
});
