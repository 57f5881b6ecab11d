import type { Page } from '@playwright/test';

import { openJobAs } from './support/open-job';
import { test } from './support/screenshot-fixture';
import { MEDIA_SERVER_URL } from '../../dev/media-server/media-server-control';
import { seedEmulators } from '../../dev/seed/seed-emulators';

const GESTURE_STEP_COUNT = 10;
const GESTURE_Y = 400;

/** Moves each finger horizontally. Playwright's touchscreen can only tap. */
async function dragFingers(page: Page, fingers: { fromX: number; toX: number }[]) {
  const cdpSession = await page.context().newCDPSession(page);
  for (let stepIndex = 0; stepIndex <= GESTURE_STEP_COUNT; stepIndex += 1) {
    await cdpSession.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(({ fromX, toX }, id) => ({
        id,
        x: fromX + ((toX - fromX) * stepIndex) / GESTURE_STEP_COUNT,
        y: GESTURE_Y,
      })),
    });
  }
  await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeAll(() => seedEmulators());

test.describe('from a report', () => {
  test.beforeEach(async ({ app }) => {
    await openJobAs(app, 'customer', 'Jaguar XE');
    await app.tapRow('Inspection report');
  });

  test('swipe', async ({ page, app, captureScreen }) => {
    await app.tapButton('Front photo');
    await app.expectText('1 of 7');
    await captureScreen('photo-viewer-first');

    await dragFingers(page, [{ fromX: 360, toX: 30 }]);
    await app.expectText('2 of 7');
    await captureScreen('photo-viewer-swiped');
  });

  test('caption and pinch', async ({ page, app, captureScreen }) => {
    await app.tapRow('1. Dent');
    await app.expectText('7 of 7');
    await captureScreen('photo-viewer-caption', { includeSmall: true });

    await dragFingers(page, [
      { fromX: 160, toX: 60 },
      { fromX: 230, toX: 330 },
    ]);
    await captureScreen('photo-viewer-pinched');
  });

  test('failed to load', async ({ page, app, captureScreen }) => {
    await page.route(`${MEDIA_SERVER_URL}/**`, (route) => route.abort());

    await app.tapButton('Front photo');
    await app.expectText("Couldn't load this photo");
    await captureScreen('photo-viewer-failed');
  });
});

test('delete while editing', async ({ app, captureScreen }) => {
  await openJobAs(app, 'saleAgent', 'BMW 320d');
  await app.tapButton('Revise inspection');
  await app.openTab('Photos');

  await app.tapButton(/^Front photo/);
  await app.expectText('Add another');
  await captureScreen('photo-viewer-editing', { includeSmall: true });

  await app.tapButton('Delete');
  await app.expectText('Delete this photo?');
  await captureScreen('photo-viewer-delete-confirmation');
});
