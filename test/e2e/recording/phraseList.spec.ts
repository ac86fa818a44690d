import { expect } from '@playwright/test';

import { createBook } from '../../support/browser/createBook';
import { test } from '../../support/browser/previewTest';

/** Longer than a jump or an animated scroll. */
const SCROLL_SETTLE_MS = 1500;
/** The phrases vary in length, and more so towards the end. */
const BOOK = {
  title: 'Rows',
  heading: '',
  body: Array.from(
    { length: 299 },
    (_, index) => `Line ${index + 2}${' and more'.repeat(index % Math.ceil((index + 1) / 12))}`,
  ).join('\n'),
};

test.use({ viewport: { width: 1180, height: 820 } });

function getRow(page, phraseNumber) {
  return page.getByRole('button', { name: new RegExp(`^${phraseNumber}\\. Line`) });
}

test('the list shows the current row after each distant jump', async ({ page }) => {
  const app = await createBook(page, BOOK);

  for (const phraseNumber of [200, 9, 280, 120]) {
    await app.bookPage
      .getByRole('button')
      .nth(phraseNumber - 1)
      .click();
    await page.waitForTimeout(SCROLL_SETTLE_MS);

    await expect(getRow(page, phraseNumber)).toBeInViewport({ ratio: 0.99 });
  }
});

test('a tapped row stays under the finger', async ({ page }) => {
  await createBook(page, BOOK);
  const row = getRow(page, 12);
  await row.evaluate((element) => element.scrollIntoView({ block: 'end' }));
  const expectedBox = await row.boundingBox();

  await row.click();
  await page.waitForTimeout(SCROLL_SETTLE_MS);

  expect(await row.boundingBox()).toEqual(expectedBox);
});
