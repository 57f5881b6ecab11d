import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { LOOPBACK_HOST } from './dev/emulator-settings';

function findChromium(): string {
  try {
    return execSync('command -v chromium || command -v chromium-browser', { encoding: 'utf8' }).trim();
  } catch {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
}

export default defineConfig({
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screenshots', testDir: 'tests/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  testMatch: '*.spec.ts',
  // All tests share one set of emulators.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  globalSetup: './tests/support/emulator/global-setup.ts',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    // A fulfilled page has no IP address, so Chromium treats its requests to the emulators as a public site's.
    permissions: ['local-network-access'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: [`--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`],
    },
  },
});
