import { listMediaKeys } from '@lotmark/domain';
import { expect } from '@playwright/test';
import sharp from 'sharp';

import { test } from '../support/browser/app-fixture';
import { AppPage } from '../support/browser/app-page';
import { collectConsoleErrors, isOfflineMessage } from '../support/browser/console-errors';
import { EditorPage, UPLOAD_TIMEOUT_MS } from '../support/browser/editor-page';
import { listDocuments } from '../support/emulator/documents';
import { createJobInStatus } from '../support/emulator/jobs';
import { downloadKey } from '../support/emulator/photos';
import { resetWithTeam } from '../support/emulator/team';
import { VALID_VIN } from '../support/factories/inspection';

test('an inspection made offline survives a restart and is submitted on reconnect', async ({ page }) => {
  const team = await resetWithTeam();
  const job = await createJobInStatus(team, 'assigned');
  const app = new AppPage(page);
  const editor = new EditorPage(app);
  const consoleErrors = [];
  await collectConsoleErrors(page, consoleErrors);

  await test.step('the agent opens the job and loses the connection', async () => {
    await app.signIn('saleAgent');
    await app.openJob('Mazda 6');
    await app.setOffline(true);
    await app.expectText(/^Offline/);
  });

  await test.step('the agent inspects the whole car', async () => {
    await app.tapButton('Start inspection');
    await editor.fillVehicle();
    await app.tapButton('Next: Checklist');
    await editor.markItem('Body panels', 'Fail', 'Dent below the handle');
    await app.tapRow('Add the defect for this item');
    await editor.fillDefect({
      location: 'Left front door',
      type: 'Dent',
      severity: 'Moderate',
      repairCost: '280',
    });
    await app.tapButton('Save defect');
    await editor.markRemainingItemsOk();
    await app.openTab('Photos');
    await editor.takeRequiredPhotos();
    await app.expectText('Saved');
  });

  await test.step('the app restarts offline with the same draft', async () => {
    await page.reload();
    await app.openJob('Mazda 6');
    await app.tapButton('Continue inspection');
    await expect(app.getButton(/ photo, on this phone$/)).toHaveCount(6);
    await app.openTab('Vehicle');
    await expect(app.getField('VIN')).toHaveValue(VALID_VIN);
  });

  await test.step('the submit is queued', async () => {
    await app.openTab('Grade');
    await app.selectRadio('Grade B, Good');
    await app.tapButton('Submit inspection');
    await app.expectText('Waiting to upload (7 photos)');
  });

  await test.step('the job becomes Submitted on reconnect', async () => {
    await app.setOffline(false);
    await expect(app.getText('Submitted')).toBeVisible({ timeout: UPLOAD_TIMEOUT_MS });
    await expect(app.getText(/^Waiting to upload/)).toBeHidden();
  });

  await test.step('the server has the inspection and every photo', async () => {
    const [inspection] = await listDocuments(`jobs/${job.id}/inspections`);
    expect(inspection).toMatchObject({
      vin: VALID_VIN,
      odometerKm: 48_210,
      grade: 'B',
      checklist: { bodyPanels: 'fail', paint: 'ok' },
      defects: [{ location: 'leftFrontDoor', description: 'Dent below the handle' }],
    });
    expect(inspection.photos).toHaveLength(7);
    for (const key of inspection.photos.flatMap((photo) => listMediaKeys(photo.key))) {
      const bytes = await downloadKey(team.saleAgent, key);
      expect(await sharp(bytes).metadata(), key).toMatchObject({ format: 'jpeg' });
    }
  });

  expect(consoleErrors.filter((message) => !isOfflineMessage(message))).toEqual([]);
});
