import { defineConfig } from '@playwright/test';

import { createPreviewConfig } from '../support/browser/createPreviewConfig';

export default defineConfig(createPreviewConfig('screenshots'), {
  use: { deviceScaleFactor: 2, actionTimeout: 20_000 },
});
