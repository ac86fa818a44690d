import { defineConfig } from '@playwright/test';

import { createPreviewConfig } from '../support/browser/createPreviewConfig';

// Audio runs in real time, so a stalled CI machine can fail a correct run. Retries are reported.
export default defineConfig(createPreviewConfig('e2e'), { retries: process.env.CI ? 1 : 0 });
