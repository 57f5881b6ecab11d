import { ROLE_LABELS, ROLES } from '@lotmark/domain';
import { expect } from '@playwright/test';

import { openAgentJobList } from './support/open-job';
import { resetWithCompany } from './support/sample-data';
import { test } from './support/screenshot-fixture';
import { FIRESTORE_URLS, stallRequests } from './support/stalled-requests';
import { INSPECTION_JOBS } from '../../dev/seed/data/inspection-jobs';
import { seedEmulators } from '../../dev/seed/seed-emulators';
import { seedJob } from '../../dev/seed/seed-job';
import { PAGE_SIZE } from '../../mobile/src/lib/queries/live-query';

test.describe('with the sample jobs', () => {
  test.beforeAll(() => seedEmulators());

  for (const role of ROLES) {
    test(`list of the ${role}`, async ({ app, captureScreen }) => {
      await app.signIn(role);
      await app.expectText(/^Lot \d+/);
      await captureScreen(`jobs-${ROLE_LABELS[role].toLowerCase().replace(' ', '-')}`, {
        includeSmall: true,
      });
    });
  }

  test('filters', async ({ page, app, captureScreen }) => {
    await app.signIn('buyingManager');
    await app.expectText('Submitted');

    await page.getByRole('checkbox', { name: 'Assigned to me' }).tap();
    await expect(app.getButton(/Max €/)).toHaveCount(3);
    await captureScreen('jobs-assigned-to-me');
  });

  test('search', async ({ app, captureScreen }) => {
    await app.signIn('organizer');

    await app.fillFields({ 'VIN, plate or lot': 'ZZZ 999' });
    await app.expectText('No matching jobs');
    await captureScreen('jobs-no-search-result');

    await app.fillFields({ 'VIN, plate or lot': 'HS 029' });
    await app.expectText('Audi A4');
    await captureScreen('jobs-search-result');
  });

  test('stored list offline', async ({ app, captureScreen }) => {
    await openAgentJobList(app);

    await app.setOffline(true);
    await app.expectText(/^Offline/);
    await captureScreen('jobs-offline-stored');
  });
});

test('empty with "New request"', async ({ app, captureScreen }) => {
  await resetWithCompany();

  await app.signIn('customer');
  await app.expectText('No jobs yet');
  await captureScreen('jobs-empty-with-new-request', { includeSmall: true });
});

test('empty without "New request"', async ({ app, captureScreen }) => {
  await resetWithCompany();

  await app.signIn('saleAgent');
  await app.expectText('No jobs yet');
  await captureScreen('jobs-empty');
});

test('loading more', async ({ page, app, captureScreen }) => {
  const company = await resetWithCompany();
  const samples = Array.from(
    { length: PAGE_SIZE },
    (_, index) => INSPECTION_JOBS[index % INSPECTION_JOBS.length],
  );
  await Promise.all(samples.map((sample) => seedJob(company, sample, new Date())));
  await app.signIn('organizer');
  await app.getText(/^(Lot|Stock) \d+/).hover();
  await stallRequests(page, FIRESTORE_URLS);

  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    await expect(page.getByLabel('Loading more')).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass({ timeout: 20_000 });
  await captureScreen('jobs-loading-more');
});
