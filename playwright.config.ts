import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { launchOptions, PHONE } from './tests/browser/support/chromium';

const port = Number(process.env.PORT ?? 4173);
const vite = (command: string): string => `vite ${command} --config dev/vite.config.mts --logLevel error`;

export default defineConfig({
  testDir: 'tests/browser',
  outputDir: '.cache/playwright',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: availableParallelism(),
  reporter: 'list',
  // Only guards against hangs: no test measures time.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { ...PHONE, baseURL: `http://127.0.0.1:${port}`, launchOptions, actionTimeout: 20_000 },
  webServer: {
    command: `${vite('build')} && ${vite('preview')}`,
    env: { PORT: String(port) },
    port,
    timeout: 300_000,
  },
});
