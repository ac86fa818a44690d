import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { PHONE_CONTEXT_OPTIONS } from './chromium';
import { getOutputDirectory } from './previewServer';

/** Returns the Playwright settings shared by every suite that runs against the preview. */
export function createPreviewConfig(suiteName: string): PlaywrightTestConfig {
  const outputDirectory = getOutputDirectory(suiteName);

  return {
    globalSetup: path.join(__dirname, 'globalSetup.ts'),
    metadata: { outputDirectory },
    outputDir: path.join(outputDirectory, 'results'),
    forbidOnly: Boolean(process.env.CI),
    fullyParallel: true,
    reporter: 'list',
    timeout: 90_000,
    expect: { timeout: 15_000 },
    use: {
      ...PHONE_CONTEXT_OPTIONS,
      baseURL: process.env.PREVIEW_URL,
      screenshot: 'only-on-failure',
    },
  };
}
