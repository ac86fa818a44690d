import { expect } from '@playwright/test';

import { createAppDriver } from '../../support/browser/appDriver';
import { openApp } from '../../support/browser/previewPage';
import { test } from '../../support/browser/previewTest';
import { DRAFT_TITLE, VERTICAL_TITLE } from '../../support/screenStates/sampleTitles';

const BOOKS = [
  { direction: 'horizontal', title: DRAFT_TITLE },
  { direction: 'vertical', title: VERTICAL_TITLE },
];

for (const { direction, title } of BOOKS) {
  test(`a ${direction} page keeps the current and the next phrase in view`, async ({ page }) => {
    const app = createAppDriver(page);
    await page.setViewportSize({ width: 320, height: 568 });
    await openApp(page);
    await app.openBook(title);
    const nextPhrase = app.getCurrentPhrase().locator('xpath=following::*[@role="button"][1]');

    await app.startRecording();
    await app.recordPhrases(5);

    await expect(app.getCurrentPhrase()).toBeInViewport({ ratio: 0.99 });
    await expect(nextPhrase).toBeInViewport({ ratio: 0.99 });
  });
}
