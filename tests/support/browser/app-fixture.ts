import path from 'node:path';

import { test as baseTest, type BrowserContextOptions, type Page } from '@playwright/test';

import { LOOPBACK_HOST, PORTS } from '../../../dev/emulator-settings';

const APP_ORIGIN = `http://${LOOPBACK_HOST}:${PORTS.metro}`;

/** The output of `npm run build:preview`. */
const BUNDLE_DIRECTORY = path.join(__dirname, '../../../dev/dist');

interface AppFixtures {
  /** Opens the app on another device: a browser context with its own storage and sign-in. */
  openDevice: (options?: BrowserContextOptions) => Promise<Page>;
}

/** An installed app starts without a network. A fulfilled route does too, unlike a page from a server. */
async function openApp(page: Page): Promise<void> {
  await page.context().route(`${APP_ORIGIN}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    const fileName = pathname === '/' ? 'index.html' : decodeURIComponent(pathname);
    return route.fulfill({ path: path.join(BUNDLE_DIRECTORY, fileName) });
  });
  await page.goto(APP_ORIGIN);
  await page.waitForFunction(() => 'lotmarkFakes' in window);
}

/** Playwright's `test`, with the app already open in `page`. */
export const test = baseTest.extend<AppFixtures>({
  page: async ({ page }, provideFixture) => {
    await openApp(page);
    await provideFixture(page);
  },

  openDevice: async ({ browser }, provideFixture) => {
    const pages: Page[] = [];
    await provideFixture(async (options) => {
      const page = await browser.newPage(options);
      pages.push(page);
      await openApp(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});
