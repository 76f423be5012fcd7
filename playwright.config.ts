import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { APP_PORT, MEAL_SERVER_PORT, MEAL_STUB_PORT } from './e2e/support/ports';

// Sample histories are replayed in Node and opened in the browser, so both use one time zone.
process.env.TZ = 'Europe/London';
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error(`None of ${CHROMIUM_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`);
  return executablePath;
}

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: process.env.TZ,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream', '--disable-quic', '--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots-390x844', testDir: 'e2e/screenshots', timeout: 300_000, use: { deviceScaleFactor: 2 } },
    {
      name: 'screenshots-320x568',
      testDir: 'e2e/screenshots',
      timeout: 300_000,
      use: { deviceScaleFactor: 2, viewport: { width: 320, height: 568 } },
    },
    { name: 'benchmark', testDir: 'e2e/benchmark', timeout: 1_800_000 },
  ],
  webServer: [
    {
      command: `serve dev/dist --single --no-clipboard --listen tcp://localhost:${APP_PORT}`,
      env: { NO_UPDATE_CHECK: '1' },
      port: APP_PORT,
    },
    { command: `npm run dev:meal-stub -- ${MEAL_STUB_PORT}`, port: MEAL_STUB_PORT },
    {
      command: 'npm run db:prepare && npm run build && npm run start:prod',
      cwd: 'server',
      env: { PORT: String(MEAL_SERVER_PORT) },
      port: MEAL_SERVER_PORT,
      timeout: 180_000,
    },
  ],
});
