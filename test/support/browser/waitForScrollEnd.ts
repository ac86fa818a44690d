import type { Page } from '@playwright/test';

/** Longer than a jump or an animated scroll. */
const SCROLL_DURATION_MS = 1500;

/** Waits for a fixed time, since a test can also expect that no scroll starts. */
export function waitForScrollEnd(page: Page) {
  return page.waitForTimeout(SCROLL_DURATION_MS);
}
