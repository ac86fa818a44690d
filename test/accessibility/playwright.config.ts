import { defineConfig } from '@playwright/test';

import { createPreviewConfig } from '../support/browser/createPreviewConfig';

export default defineConfig(createPreviewConfig('accessibility'));
