import type { BrowserContext, Page } from '@playwright/test';

/** Makes `matchMedia` return one object per query, so that `emulateColorScheme` reaches the app's listeners. */
export async function memoizeMediaQueries(context: BrowserContext) {
  await context.addInitScript(() => {
    const createQueryList = window.matchMedia.bind(window);
    const listsByQuery = {};
    window.matchMedia = (query) => (listsByQuery[query] ??= createQueryList(query));
  });
}

export async function emulateColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  // Chromium drops its own change event if a render reads `matches` before the next frame.
  await page.evaluate(() => {
    const queryList = window.matchMedia('(prefers-color-scheme: dark)');
    queryList.dispatchEvent(new MediaQueryListEvent('change', { matches: queryList.matches }));
  });
}
