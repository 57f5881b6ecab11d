import { expect } from '@playwright/test';

import { openJobAs, tapJobPush } from './support/open-job';
import { test } from './support/screenshot-fixture';
import type { ScreenshotFixtures } from './support/screenshot-fixture';
import {
  expireRequestTimeout,
  FIRESTORE_URLS,
  installClock,
  stallRequests,
} from './support/stalled-requests';
import { seedEmulators } from '../../dev/seed/seed-emulators';

/** Takes a screen whose query is stalled through the states that every loading screen has. */
async function captureLoadingStates({ app, captureScreen }: ScreenshotFixtures, screenName: string) {
  await expect(app.page.getByRole('progressbar', { name: 'Loading', exact: true })).toBeVisible();
  await captureScreen(`${screenName}-skeleton`);

  await expireRequestTimeout(app.page);
  await expect(app.page.getByRole('heading', { name: "Couldn't load" })).toBeVisible();
  await captureScreen(`${screenName}-load-error`);

  await app.setOffline(true);
  await expect(app.page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await captureScreen(`${screenName}-load-offline`);
}

test.beforeAll(() => seedEmulators());
test.beforeEach(({ page }) => installClock(page));

for (const tabLabel of ['Jobs', 'Updates', 'Users']) {
  test(tabLabel, async ({ page, app, captureScreen }) => {
    await stallRequests(page, FIRESTORE_URLS);

    await app.signIn('organizer');
    await app.openTab(tabLabel);
    await captureLoadingStates({ app, captureScreen }, tabLabel.toLowerCase());
  });
}

test('Job detail', async ({ page, app, captureScreen }) => {
  await stallRequests(page, FIRESTORE_URLS);

  await app.signIn('organizer');
  await tapJobPush(app, 'Audi A4');
  await captureLoadingStates({ app, captureScreen }, 'job-detail');
});

test('Report', async ({ page, app, captureScreen }) => {
  await openJobAs(app, 'customer', 'Audi A4');
  await stallRequests(page, FIRESTORE_URLS);

  await app.tapRow('Inspection report');
  await captureLoadingStates({ app, captureScreen }, 'report');
});

test('Comments', async ({ page, app, captureScreen }) => {
  await openJobAs(app, 'customer', 'Audi A4');
  await stallRequests(page, FIRESTORE_URLS);

  await app.openTab('Comments');
  await captureLoadingStates({ app, captureScreen }, 'comments');
});

test('Assign', async ({ page, app, captureScreen }) => {
  await openJobAs(app, 'organizer', 'Lexus IS 300h');
  await stallRequests(page, FIRESTORE_URLS);

  await app.tapButton('Assign');
  await captureLoadingStates({ app, captureScreen }, 'assign');
});
