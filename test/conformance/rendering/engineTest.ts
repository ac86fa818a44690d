import { test as baseTest } from '@playwright/test';

import type { BrowserEngine } from './BrowserEngine';
import { createChromiumEngine } from './chromiumEngine';
import { withWebKitEngine } from './webKitEngine';

const FIRST_WEBDRIVER_PORT = 5310;

export const ENGINE_NAMES = ['Chromium', 'WebKit'] as const;

type Engines = Record<(typeof ENGINE_NAMES)[number], BrowserEngine>;

export const test = baseTest.extend<object, { engines: Engines }>({
  engines: [
    async ({ browser }, provide, { parallelIndex }) => {
      const Chromium = await createChromiumEngine(await browser.newPage());
      await withWebKitEngine(FIRST_WEBDRIVER_PORT + parallelIndex, (WebKit) =>
        provide({ Chromium, WebKit }),
      );
    },
    { scope: 'worker' },
  ],
});
