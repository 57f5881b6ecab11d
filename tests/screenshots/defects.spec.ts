import { startInspection } from './support/open-job';
import { test } from './support/screenshot-fixture';
import { seedEmulators } from '../../dev/seed/seed-emulators';

const DOOR_DENT = { location: 'Left front door', type: 'Dent', severity: 'Moderate', repairCost: '280' };
const DESCRIPTION = 'Palm-sized dent below the handle';

test.beforeAll(() => seedEmulators());

test.beforeEach(async ({ app }) => {
  await startInspection(app);
  await app.openTab('Defects');
});

test('new defect', async ({ app, captureScreen }) => {
  await captureScreen('editor-defects-empty');

  await app.tapButton('Add');
  await app.expectText('Save defect');
  await captureScreen('defect-form-new', { includeSmall: true });

  await app.tapButton('Save defect');
  await app.expectText(/^(Still needed|Please check)/);
  await captureScreen('defect-form-missing-fields');

  await app.openPicker('Location');
  await captureScreen('defect-form-pick-location');

  await app.selectRadio('Bonnet');
  await app.tapButton('Close');
  await app.expectText('Discard what you entered?');
  await captureScreen('defect-form-discard');
});

test('unfinished defect after a restart', async ({ page, app, captureScreen }) => {
  await app.tapButton('Add');
  await app.fillFields({ Description: DESCRIPTION });
  await page.waitForFunction((text) => Object.values(localStorage).join().includes(text), DESCRIPTION);

  await page.reload();
  await app.openJob('Mazda 6');
  await app.tapButton('Continue inspection');
  await app.expectText('Continue the unfinished defect');
  await captureScreen('editor-defects-partial');
});

test('defect of a failed item', async ({ app, editor, captureScreen }) => {
  await app.openTab('Checklist');
  await editor.markItem('Body panels', 'Fail', DESCRIPTION);

  await app.tapRow('Add the defect for this item');
  await app.expectText('Save defect');
  await captureScreen('defect-form-from-failed-item');
});

test('saved defect', async ({ app, editor, captureScreen }) => {
  await app.tapButton('Add');
  await app.fillFields({ Description: DESCRIPTION });
  await editor.fillDefect(DOOR_DENT);
  await app.tapButton('Save defect');
  await app.expectText('1. Dent');
  await captureScreen('editor-defects-complete', { includeSmall: true });

  await app.tapRow('1. Dent');
  await app.expectText('Edit defect');
  await captureScreen('defect-form-editing');

  await app.tapButton('Delete defect');
  await app.expectText('Delete this defect?');
  await captureScreen('defect-form-delete-confirmation');
  await app.tapButton('Keep it');
  await app.tapButton('Close');

  await app.openTab('Checklist');
  await app.selectRadio('Body panels: Fail');
  await app.tapButton('Link an existing defect');
  await captureScreen('editor-checklist-link-defect');
});
