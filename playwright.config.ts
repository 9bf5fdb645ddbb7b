import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

const BUILT_APP_URL = 'http://localhost:8099';
const APP_URL = process.env.APP_URL;
const PATH: string = process.env.PATH ?? '';

const chromiumOnPath = ['chromium', 'chromium-browser', 'google-chrome']
  .flatMap((name) => PATH.split(delimiter).map((folder) => join(folder, name)))
  .find(existsSync);

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Holds and drags depend on timing, which a shared machine upsets. A test that needs this is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL ?? BUILT_APP_URL,
    viewport: { width: 375, height: 667 },
    locale: 'en-US',
    hasTouch: true,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? chromiumOnPath },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  webServer: APP_URL
    ? undefined
    : {
        command: 'expo serve dist/web --port 8099',
        url: BUILT_APP_URL,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
});
