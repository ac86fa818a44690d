import { test as baseTest } from '@playwright/test';

import type { BrowserEngine } from './BrowserEngine';
import { createChromiumEngine } from './chromiumEngine';
import { withWebKitEngine } from './webKitEngine';

export const ENGINE_NAMES = ['Chromium', 'WebKit'] as const;

type Engines = Record<(typeof ENGINE_NAMES)[number], BrowserEngine>;

export const test = baseTest.extend<object, { engines: Engines }>({
  engines: [
    async ({ browser }, provide) => {
      const Chromium = await createChromiumEngine(await browser.newPage());
      await withWebKitEngine((WebKit) => provide({ Chromium, WebKit }));
    },
    { scope: 'worker' },
  ],
});
