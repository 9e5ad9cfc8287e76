import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

import {
  API_PORT,
  API_URL,
  DATABASE_SUFFIX,
  findChromiumPath,
  PREVIEW_PORT,
  PREVIEW_URL,
  REPOSITORY_ROOT,
} from './support/environment';

export default defineConfig({
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 4),
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: [
    {
      command: `poetry -C apps/server run python -m dev --host 127.0.0.1 --port ${API_PORT} --empty-database ${DATABASE_SUFFIX}`,
      cwd: REPOSITORY_ROOT,
      url: `${API_URL}/health`,
      gracefulShutdown: { signal: 'SIGINT', timeout: 3000 },
    },
    {
      command: `npx sirv apps/mobile/dev/dist --single --etag --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      cwd: REPOSITORY_ROOT,
      url: PREVIEW_URL,
    },
  ],
});
