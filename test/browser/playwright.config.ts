import { defineConfig } from '@playwright/test';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { BUILD_MODE, PORT, REPOSITORY_DIRECTORY, VIEWPORT } from './support/environment';
import { findChromium } from './support/findChromium';

const baseURL = `http://127.0.0.1:${PORT}`;
const buildDirectory = path.join(tmpdir(), `stillpost-preview-${PORT}`);
const viteOptions = `--config dev/vite.config.mts --mode ${BUILD_MODE} --outDir "${buildDirectory}" --logLevel error`;

export default defineConfig({
  outputDir: path.join(REPOSITORY_DIRECTORY, 'test-results', String(PORT)),
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    viewport: VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--no-first-run',
      ],
    },
  },
  projects: [
    { name: 'app', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: 'screenshots/*.screenshots.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    // A build loads faster than the dev server's modules, and an edit cannot reload it mid-test.
    command: `npx vite build ${viteOptions} --emptyOutDir && npx vite preview ${viteOptions} --port ${PORT} --strictPort`,
    cwd: REPOSITORY_DIRECTORY,
    env: { NODE_ENV: BUILD_MODE },
    url: baseURL,
    timeout: 120_000,
  },
});
