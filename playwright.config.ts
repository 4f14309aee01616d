import { defineConfig } from '@playwright/test';
import which from 'which';
import {
  API_PORT,
  API_URL,
  DATABASE_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './test/devServer/environment';

const VITE_OPTIONS = '--config dev/vite.config.mts --logLevel warn';

export default defineConfig({
  testDir: 'test/e2e',
  // The tests share the server's settable clock.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: which.sync('chromium') },
  },
  webServer: [
    {
      command: 'npm run dev:server',
      url: `${API_URL}/health`,
      env: { PORT: API_PORT, DATABASE_URL },
      timeout: 180_000,
    },
    {
      command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS} --port ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
      env: { VITE_API_URL: API_URL },
      timeout: 180_000,
    },
  ],
});
