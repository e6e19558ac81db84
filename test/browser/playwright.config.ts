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
  // Gesture and scroll tests depend on frame timing. The report lists a retried test as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  // The first assertion of a test can include seeding the library and the app's start-up.
  expect: { timeout: 10_000 },
  use: {
    baseURL,
    viewport: VIEWPORT,
    // Halves a test's start-up. The preview's state is localStorage and IndexedDB, which are cleared.
    reuseContext: true,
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
        // Without a GPU, software compositing is several times faster than an emulated one.
        '--disable-gpu',
        '--font-render-hinting=none',
        // No other host resolves, so a stray request fails before it leaves the machine.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    { name: 'app', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: 'screenshots/*.screenshots.ts',
      use: { deviceScaleFactor: 2 },
      timeout: 120_000,
    },
    { name: 'timing', testMatch: 'timing/*.timing.ts', workers: 1 },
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
