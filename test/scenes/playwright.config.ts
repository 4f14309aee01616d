import path from 'node:path';
import { defineConfig } from '@playwright/test';
import endToEndConfig from '../../playwright.config';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

export default defineConfig({
  ...endToEndConfig,
  testDir: '.',
  testMatch: '*.scenes.ts',
  // No scene changes the server's clock, so tests can run at once.
  workers: 2,
  fullyParallel: true,
  timeout: 300_000,
  use: {
    ...endToEndConfig.use,
    timezoneId: 'Europe/London',
    contextOptions: { reducedMotion: 'reduce' },
    // Phones draw text without subpixel antialiasing.
    launchOptions: { ...endToEndConfig.use?.launchOptions, args: ['--disable-lcd-text'] },
  },
  webServer: [endToEndConfig.webServer ?? []]
    .flat()
    .map(server => ({ ...server, cwd: ROOT_DIRECTORY })),
  projects: [{ name: 'checks', testMatch: ['*.scenes.ts', '*.spec.ts'] }, { name: 'screenshots' }],
});
