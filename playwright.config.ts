import { defineConfig } from '@playwright/test';

import { launchOptions } from './dev/chromium';
import {
  API_PORT,
  API_URL,
  PHONE_OPTIONS,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './test/e2e/support/environment';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE_OPTIONS, baseURL: PREVIEW_URL, launchOptions, actionTimeout: 20_000 },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', timeout: 300_000 },
    { name: 'benchmarks', testDir: 'test/benchmarks', timeout: 300_000 },
  ],
  webServer: [
    {
      command: `.venv/bin/python -m dev.server end-to-end --port ${API_PORT}`,
      cwd: 'server',
      url: `${API_URL}/health`,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
    { command: `node --import tsx dev/servePreview.ts ${PREVIEW_PORT}`, url: PREVIEW_URL },
  ],
});
