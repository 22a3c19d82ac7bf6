import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = 4173;
/** Set it to a running `npm run dev` server, to test without building first. */
const devServerUrl = process.env.E2E_BASE_URL;

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: devServerUrl ?? `http://localhost:${PORT}`,
    timezoneId: 'UTC',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    {
      name: 'acceptance',
      testDir: 'e2e/acceptance',
      use: { viewport: { width: 1280, height: 844 } },
    },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2, reducedMotion: 'reduce' },
    },
  ],
  webServer: devServerUrl
    ? undefined
    : {
        command: `expo export --platform web --output-dir dist dev && serve --single --no-clipboard --listen tcp://localhost:${PORT} dev/dist`,
        env: { NO_UPDATE_CHECK: '1' },
        port: PORT,
        timeout: 600_000,
      },
});
