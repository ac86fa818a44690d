import { defineConfig } from '@playwright/test';

import { findChromium } from '../support/browser/chromium';

export default defineConfig({
  outputDir: '../../output/conformance',
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  // A stalled machine can spoil a browser launch or real-time audio; a fault fails every attempt.
  retries: 2,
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
    { name: 'playback', testDir: 'playback', testIgnore: 'timing.spec.ts' },
    // Last and on one worker, so that no other test competes for the processor.
    { name: 'timing', testDir: 'playback', testMatch: 'timing.spec.ts', workers: 1 },
    ...(process.env.FIXTURE_DIRECTORY ? [{ name: 'fixtures', testDir: 'fixtures' }] : []),
  ],
});
