import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { PREVIEW_ORIGIN } from '../../dev/addresses';
import { METRO_ARGUMENTS, METRO_ENV } from '../../dev/preview/startMetro';

const root = path.join(__dirname, '../..');

export default defineConfig({
  testMatch: '*.e2e.ts',
  tsconfig: path.join(root, 'tsconfig.json'),
  outputDir: path.join(root, 'test-results'),
  reporter: 'list',
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { viewport: { width: 390, height: 844 }, actionTimeout: 20_000, screenshot: 'only-on-failure' },
  webServer: {
    command: `npx expo ${METRO_ARGUMENTS.join(' ')}`,
    cwd: root,
    env: METRO_ENV,
    url: PREVIEW_ORIGIN,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
