import path from 'node:path';

import { expect, type Page, type Request } from '@playwright/test';

import { emulateColorScheme } from './color-scheme';
import { DURATIONS_MS } from '../../../mobile/src/theme/metrics';

export const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');

const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

/** Reanimated animates from JavaScript, so Playwright can neither observe nor disable its animations. */
const ANIMATION_DELAY_MS = Math.max(...Object.values(DURATIONS_MS)) + 50;

export type CaptureScreen = (name: string, options?: { includeSmall: boolean }) => Promise<void>;

/** The returned function saves the current screen in both themes, and on the small phone if requested. */
export async function createScreenshotRecorder(page: Page): Promise<CaptureScreen> {
  const cdpSession = await page.context().newCDPSession(page);
  const imageRequests = trackImageRequests(page);
  // An error banner is an alert too, but its icon is inside the alert.
  const toast = page.getByRole('alert').filter({ hasNot: page.locator('[aria-hidden]') });

  async function emulatePhone({ viewport, insets }: typeof REGULAR_PHONE) {
    await page.setViewportSize(viewport);
    await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  async function waitForImagesAndAnimations() {
    do {
      await expect.poll(() => imageRequests.size, { intervals: [100] }).toBe(0);
      await page.waitForTimeout(ANIMATION_DELAY_MS);
    } while (imageRequests.size > 0);
  }

  async function saveScreenshot(directoryName: string, name: string) {
    await waitForImagesAndAnimations();
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, directoryName, `${name}.png`),
      animations: 'disabled',
    });
  }

  await emulatePhone(REGULAR_PHONE);

  return async function captureScreen(name, options) {
    await expect(toast).toBeHidden();
    await saveScreenshot('light', name);
    await emulateColorScheme(page, 'dark');
    await saveScreenshot('dark', name);
    await emulateColorScheme(page, 'light');

    if (options?.includeSmall) {
      await emulatePhone(SMALL_PHONE);
      await saveScreenshot('small', name);
      await emulatePhone(REGULAR_PHONE);
      // The app applies insets after a transition, which would move a control under the next tap.
      await waitForImagesAndAnimations();
    }
  };
}

/** The requests in flight for an image or its signed URL. */
function trackImageRequests(page: Page): Set<Request> {
  const requests = new Set<Request>();
  page.on('request', (request) => {
    if (request.resourceType() === 'image' || request.url().endsWith('/getDownloadUrls'))
      requests.add(request);
  });
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  // A reload drops its requests without an event.
  page.on('domcontentloaded', () => requests.clear());
  return requests;
}
