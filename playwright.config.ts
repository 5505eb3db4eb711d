import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium';

const STATIC_SERVER_PORT = 8090;

/** Set PREVIEW_URL to test a running `npm run dev` in place of a fresh export. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${STATIC_SERVER_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic', '--disable-gpu'] },
  },
  projects: [
    { name: 'browser', testIgnore: 'screenshots.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `expo export --platform web && expo serve --port ${STATIC_SERVER_PORT}`,
        cwd: 'dev',
        port: STATIC_SERVER_PORT,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        timeout: 600_000,
      },
});
