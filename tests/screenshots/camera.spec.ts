import { expect } from '@playwright/test';

import { startInspection } from './support/open-job';
import { test } from './support/screenshot-fixture';
import type { SampleCamera } from '../../dev/fakes/sample-camera/sample-camera';
import { seedEmulators } from '../../dev/seed/seed-emulators';
import type { AppPage } from '../support/browser/app-page';

async function configureCamera(app: AppPage, settings: Partial<SampleCamera>) {
  await app.page.evaluate((values) => void Object.assign(window.lotmarkFakes.camera, values), settings);
}

async function openCamera(app: AppPage) {
  await app.openTab('Photos');
  await app.tapButton('Take all 6 photos');
}

async function openScanner(app: AppPage) {
  await app.tapButton('Scan barcode');
}

test.beforeAll(() => seedEmulators());
test.beforeEach(({ app }) => startInspection(app));

for (const { screenName, sectionName, openScreen } of [
  { screenName: 'camera', sectionName: 'photos', openScreen: openCamera },
  { screenName: 'vin-scanner', sectionName: 'vehicle', openScreen: openScanner },
]) {
  test(`${screenName} permission`, async ({ app, captureScreen }) => {
    await configureCamera(app, { permission: 'undetermined', promptResult: 'denied' });

    await openScreen(app);
    await app.expectText('Lotmark needs the camera');
    await captureScreen(`${screenName}-permission-prompt`);

    await app.tapButton('Continue');
    await app.expectText('Open Settings');
    await captureScreen(`${screenName}-denied`);

    await app.tapButton('Close');
    await app.expectText('Camera access is off');
    await captureScreen(`editor-${sectionName}-camera-denied`);
  });

  test(`${screenName} error`, async ({ app, captureScreen }) => {
    await configureCamera(app, { mountError: 'Simulated camera failure' });

    await openScreen(app);
    await app.expectText("The camera didn't start");
    await captureScreen(`${screenName}-error`);
  });
}

test('walk-around', async ({ page, app, editor, captureScreen }) => {
  await openCamera(app);
  await editor.takePhotos(['front']);
  await app.expectText('2 of 6');
  await captureScreen('camera-ready', { includeSmall: true });

  // The browser's photo store reads a capture with `fetch`, from a blob URL that cannot be routed.
  await page.evaluate(() => {
    window.fetch = () => new Promise(() => {});
  });
  await app.tapButton('Take photo');
  await expect(app.getButton('Take photo')).toBeDisabled();
  await captureScreen('camera-capturing');
});

test('scanning', async ({ app, captureScreen }) => {
  await configureCamera(app, { barcode: null });

  await openScanner(app);
  await app.expectText('Hold the barcode inside the frame');
  await captureScreen('vin-scanner-ready', { includeSmall: true });

  await configureCamera(app, { barcode: 'LOT-000214' });
  await app.expectText(/isn't a VIN/);
  await captureScreen('vin-scanner-not-a-vin');
});
