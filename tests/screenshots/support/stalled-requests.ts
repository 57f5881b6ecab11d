import type { Page } from '@playwright/test';

import { LOOPBACK_HOST, PORTS } from '../../../dev/emulator-settings';
import { REQUEST_TIMEOUT_MS } from '../../../mobile/src/services/firebase/apply-timeout';

export const FIRESTORE_URLS = `http://${LOOPBACK_HOST}:${PORTS.firestore}/**`;

/** Holds every request that matches `urlPattern` until the returned function is called. */
export async function stallRequests(page: Page, urlPattern: string): Promise<() => void> {
  let resumeRequests: () => void;
  const resumption = new Promise<void>((resolve) => {
    resumeRequests = resolve;
  });
  await page.route(urlPattern, (route) => resumption.then(() => route.fallback()));
  return resumeRequests;
}

/** Restarts the app with a clock that `expireRequestTimeout` can advance. */
export async function installClock(page: Page) {
  await page.clock.install();
  await page.reload();
}

export async function expireRequestTimeout(page: Page) {
  await page.clock.fastForward(REQUEST_TIMEOUT_MS);
}
