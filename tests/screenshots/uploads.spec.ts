import { expect } from '@playwright/test';

import { openAgentJobList, tapJobPush } from './support/open-job';
import { incrementJobVersion, updateJob } from './support/sample-data';
import { test } from './support/screenshot-fixture';
import { stallRequests } from './support/stalled-requests';
import { seedEmulators } from '../../dev/seed/seed-emulators';
import { UPLOAD_TIMEOUT_MS } from '../support/browser/editor-page';

test.beforeEach('queue a revision with two new photos offline', async ({ app }) => {
  await seedEmulators();
  await openAgentJobList(app);
  await tapJobPush(app, 'BMW 320d');
  await app.tapButton('Revise inspection');
  await app.openTab('Photos');
  await app.setOffline(true);
  await app.tapButton('Take another photo');
  await app.tapButton('Take photo');
  await app.expectText('1 photo taken');
  await app.tapButton('Take photo');
  await app.expectText('2 photos taken');
  await app.tapButton('Done');
  await app.openTab('Grade');
  await app.tapButton('Submit inspection');
});

test('waiting, uploading and all sent', async ({ page, app, captureScreen }) => {
  await app.expectText('View inspection');
  await app.tapButton('Back');
  await captureScreen('jobs-upload-banner', { includeSmall: true });

  await app.tapRow(/^Waiting to upload/);
  await app.expectText('Waiting for a connection');
  await captureScreen('uploads-waiting', { includeSmall: true });

  const resumeRequests = await stallRequests(page, '**/createUploadUrl');
  await app.setOffline(false);
  await app.expectText('Sending');
  await captureScreen('uploads-uploading');

  resumeRequests();
  await expect(app.getText('All sent')).toBeVisible({ timeout: UPLOAD_TIMEOUT_MS });
  await captureScreen('uploads-all-sent');
});

test('failed', async ({ page, app, captureScreen }) => {
  await app.tapRow(/^Waiting to upload/);
  await page.route('**/createUploadUrl', (route) => route.abort());

  await app.setOffline(false);
  await app.expectText("A photo didn't upload");
  await captureScreen('uploads-failed');
});

test('blocked', async ({ app, captureScreen }) => {
  await app.tapRow(/^Waiting to upload/);
  await incrementJobVersion('BMW 320d');

  await app.setOffline(false);
  await expect(app.getButton('Send again')).toBeVisible({ timeout: UPLOAD_TIMEOUT_MS });
  await captureScreen('uploads-blocked-job-changed');

  await updateJob('BMW 320d', { status: 'cancelled', cancelReason: 'Withdrawn from the sale.' });
  await app.expectText(/^This job was cancelled/);
  await captureScreen('uploads-blocked-job-cancelled');

  await app.tapButton('Discard draft');
  await app.expectText('Discard this draft?');
  await captureScreen('uploads-discard-confirmation');
});
