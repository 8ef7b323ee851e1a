import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './scripts/chromium';

const STATIC_SERVER_PORT = 8090;
/** Set to the URL of a running `npm run dev` to test it instead of the export in dev/dist. */
const devServerUrl = process.env.E2E_BASE_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: devServerUrl ?? `http://127.0.0.1:${STATIC_SERVER_PORT}`,
    launchOptions: getChromiumOptions(),
    actionTimeout: 30_000,
    viewport: { width: 900, height: 900 },
    locale: 'en-GB',
    timezoneId: 'Europe/Copenhagen',
    screenshot: 'only-on-failure',
  },
  webServer: devServerUrl
    ? undefined
    : {
        command: `sirv dev/dist --quiet --host 127.0.0.1 --port ${STATIC_SERVER_PORT}`,
        port: STATIC_SERVER_PORT,
      },
});
