import { expect } from '@playwright/test';

import { openJobAs, startInspection } from './support/open-job';
import { test } from './support/screenshot-fixture';
import { seedEmulators } from '../../dev/seed/seed-emulators';
import { UPLOAD_TIMEOUT_MS } from '../support/browser/editor-page';
import { VIN_WITH_FAILED_CHECK_DIGIT } from '../support/factories/inspection';

test.describe('with a new draft', () => {
  test.beforeAll(() => seedEmulators());
  test.beforeEach(({ app }) => startInspection(app));

  test('Vehicle', async ({ app, editor, captureScreen }) => {
    await captureScreen('editor-vehicle-empty');

    await app.fillFields({ VIN: 'JM1GL1VM6', Odometer: '29950' });
    await app.selectRadio('mi');
    await captureScreen('editor-vehicle-partial');

    await app.selectRadio('km');
    await editor.fillVehicle();
    await captureScreen('editor-vehicle-complete', { includeSmall: true });
  });

  test('VIN warnings', async ({ app, captureScreen }) => {
    await app.fillFields({ VIN: 'JM1GL1VM6K15O3214' });
    await app.expectText(/^Replaces I with 1/);
    await captureScreen('editor-vin-correction');

    await app.fillFields({ VIN: VIN_WITH_FAILED_CHECK_DIGIT });
    await app.expectText("The check digit doesn't match");
    await captureScreen('editor-vin-warning', { includeSmall: true });

    await app.tapButton('The VIN is correct');
    await captureScreen('editor-vin-overridden');
  });

  test('Checklist', async ({ app, editor, captureScreen }) => {
    await app.openTab('Checklist');
    await captureScreen('editor-checklist-empty');

    await editor.markItem('Body panels', 'Fail', 'Dent below the door handle');
    await editor.markItem('Paint', 'Attention', 'Swirl marks on the bonnet');
    await app.selectRadio('Panel gaps and repair signs: OK');
    await captureScreen('editor-checklist-partial', { includeSmall: true });

    await app.selectRadio('Body panels: OK');
    await editor.markRemainingItemsOk();
    await captureScreen('editor-checklist-complete');
  });

  test('Photos', async ({ app, editor, captureScreen }) => {
    await app.openTab('Photos');
    await captureScreen('editor-photos-empty');

    await app.tapButton('Take all 6 photos');
    await editor.takePhotos(['front', 'left', 'rear']);
    await app.expectText('4 of 6');
    await app.tapButton('Close');
    await captureScreen('editor-photos-partial', { includeSmall: true });

    await app.tapButton('Take the remaining 3');
    await editor.takePhotos(['right', 'interior', 'odometer']);
    await app.expectText('Next: Grade');
    await captureScreen('editor-photos-complete');
  });

  test('Grade', async ({ app, editor, captureScreen }) => {
    await app.openTab('Grade');
    await captureScreen('editor-grade-empty');

    await app.openTab('Vehicle');
    await editor.fillVehicle();
    await app.openTab('Grade');
    await app.selectRadio('Grade C, Fair');
    await captureScreen('editor-grade-partial');
  });

  test('submit refused', async ({ app, editor, captureScreen }) => {
    await app.openTab('Checklist');
    await app.selectRadio('Body panels: Fail');
    await editor.markRemainingItemsOk();

    await app.openTab('Grade');
    await app.tapButton('Submit inspection');
    await app.expectText(/to fix before you submit$/);
    await captureScreen('editor-submit-refused', { includeSmall: true });

    await app.tapButton('Body panels: a Fail needs a note');
    await captureScreen('editor-checklist-invalid');

    await app.openTab('Vehicle');
    await captureScreen('editor-vehicle-invalid');

    await app.openTab('Photos');
    await captureScreen('editor-photos-invalid');
  });

  test('save failed', async ({ page, app, captureScreen }) => {
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new DOMException('Simulated full storage', 'QuotaExceededError');
      };
    });

    await app.fillFields({ Odometer: '48210' });
    await app.expectText("Couldn't save on this phone");
    await captureScreen('editor-save-failed');
  });
});

test('returned', async ({ app, captureScreen }) => {
  await seedEmulators();
  await openJobAs(app, 'saleAgent', 'BMW 320d');

  await app.tapButton('Revise inspection');
  await app.expectText('Returned by the local manager');
  await captureScreen('editor-returned');
});

test('complete, queued and submitted', async ({ app, editor, captureScreen }) => {
  await seedEmulators();
  await startInspection(app);
  await app.setOffline(true);
  await editor.completeInspection();
  await captureScreen('editor-grade-complete', { includeSmall: true });

  await app.tapButton('Submit inspection');
  await app.expectText('Waiting to upload (6 photos)');
  await captureScreen('job-detail-queued');

  await app.tapButton('View inspection');
  await app.expectText('Waiting for a connection');
  await captureScreen('editor-queued');

  await app.setOffline(false);
  await expect(app.getText('Inspection submitted')).toBeVisible({ timeout: UPLOAD_TIMEOUT_MS });
  await captureScreen('editor-submitted');
});
