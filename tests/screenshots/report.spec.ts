import { openJobAs } from './support/open-job';
import { saveReportPdf } from './support/report-pdf';
import { test } from './support/screenshot-fixture';
import { seedEmulators } from '../../dev/seed/seed-emulators';

test.beforeAll(() => seedEmulators());

test('no defects', async ({ app, captureScreen }) => {
  await openJobAs(app, 'buyingManager', 'Volvo S60');

  await app.tapRow('Inspection report');
  await app.expectText('No apparent defects');
  await captureScreen('report-no-defects');
  await saveReportPdf(app, 'report-0-defects');
});

test('several defects', async ({ app, captureScreen }) => {
  await openJobAs(app, 'buyingManager', 'Kia Optima');

  await app.tapRow('Inspection report');
  await app.expectText('Apparent defects');
  await captureScreen('report-defects', { includeSmall: true });

  for (const heading of ['Vehicle', 'Photos']) {
    await app.scrollToHeading(heading);
    await captureScreen(`report-${heading.toLowerCase()}`);
  }
});

test('VIN overridden', async ({ app, captureScreen }) => {
  await openJobAs(app, 'localManager', 'Volkswagen Passat');

  await app.tapButton('Review');
  await app.expectText('Accept');
  await captureScreen('review-vin-overridden', { includeSmall: true });
});

test('revision 2', async ({ app, captureScreen }) => {
  await openJobAs(app, 'localManager', 'Škoda Superb');

  await app.tapButton('Review');
  await app.expectText('Why revision 1 was returned');
  await captureScreen('review-revision-2');

  await app.tapButton('Return');
  await app.expectText('Return the inspection');
  await captureScreen('review-return-sheet');

  await app.tapButton('Return to the agent');
  await captureScreen('review-return-sheet-invalid');
  await app.tapButton('Keep reviewing');

  await app.setOffline(true);
  await app.tapButton('Accept');
  await app.expectText("You're offline");
  await captureScreen('review-offline');
});
