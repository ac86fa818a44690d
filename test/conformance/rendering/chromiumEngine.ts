import type { Page } from '@playwright/test';

import type { BrowserEngine } from './BrowserEngine';

export async function createChromiumEngine(page: Page): Promise<BrowserEngine> {
  await page.setViewportSize({ width: 600, height: 600 });
  const session = await page.context().newCDPSession(page);
  let frame = page.mainFrame();
  return {
    async loadPage(url) {
      await page.goto(url);
      frame = page.mainFrame();
    },
    async switchToChildFrame() {
      const [childFrame] = frame.childFrames();
      if (!childFrame) throw new Error(`page at url ${page.url()} has no iframe`);
      frame = childFrame;
    },
    evaluateExpression: (expression) => frame.evaluate(expression),
    // page.screenshot() captures the wrong region of a page that overflows to the left.
    async takeScreenshot() {
      const { data } = await session.send('Page.captureScreenshot');
      return Buffer.from(data, 'base64');
    },
  };
}
