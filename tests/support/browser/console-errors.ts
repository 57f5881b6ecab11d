import type { ConsoleMessage, Page } from '@playwright/test';

/** What Chromium and the Firestore SDK log by themselves when there is no connection. */
const OFFLINE_MESSAGE_PATTERNS = [
  /^Failed to load resource: net::ERR_INTERNET_DISCONNECTED/,
  /@firebase\/firestore: .*WebChannelConnection RPC '\w+' stream \w+ transport errored/,
  /@firebase\/firestore: .*Could not reach Cloud Firestore backend/,
];

/** Appends every past and future warning, error and uncaught exception of `page` to `consoleErrors`. */
export async function collectConsoleErrors(page: Page, consoleErrors: string[]) {
  function handleMessage(message: ConsoleMessage) {
    if (['warning', 'error'].includes(message.type()))
      consoleErrors.push(`${message.text()} (${message.location().url})`);
  }

  function handleError(error: Error) {
    consoleErrors.push(`Uncaught ${error.stack}`);
  }

  page.on('console', handleMessage).on('pageerror', handleError);
  (await page.consoleMessages()).forEach(handleMessage);
  (await page.pageErrors()).forEach(handleError);
}

export function isOfflineMessage(message: string) {
  return OFFLINE_MESSAGE_PATTERNS.some((pattern) => pattern.test(message));
}
