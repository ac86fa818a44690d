import { defineConfig } from '@playwright/test';

import { findChromium } from '../support/browser/chromium';

export default defineConfig({
  outputDir: '../../output/conformance',
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 640 },
    launchOptions: {
      executablePath: findChromium(),
      // Pages load from file URLs, and need modules and Web Audio access to their own files.
      args: ['--allow-file-access-from-files'],
    },
  },
  projects: [
    { name: 'validators', testDir: 'validators' },
    { name: 'rendering', testDir: 'rendering' },
    // These tests play audio in real time, so a stalled machine can spoil an attempt.
    { name: 'playback', testDir: 'playback', retries: 2 },
    ...(process.env.FIXTURE_DIRECTORY ? [{ name: 'fixtures', testDir: 'fixtures' }] : []),
  ],
});
