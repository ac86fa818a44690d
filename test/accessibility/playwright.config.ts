import { defineConfig } from '@playwright/test';

import { createPreviewConfig } from '../support/browser/createPreviewConfig';

// Some states last only seconds, so a stalled CI machine can miss one. Retries are reported.
export default defineConfig(createPreviewConfig('accessibility'), {
  retries: process.env.CI ? 1 : 0,
});
