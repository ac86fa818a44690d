import { expect } from '@playwright/test';

import { createBook } from '../../support/browser/createBook';
import { test } from '../../support/browser/previewTest';
import { waitForScrollEnd } from '../../support/browser/waitForScrollEnd';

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
    await waitForScrollEnd(page);

    await expect(getRow(page, phraseNumber)).toBeInViewport({ ratio: 0.99 });
  }
});

test('a tapped row keeps its position in the viewport', async ({ page }) => {
  await createBook(page, BOOK);
  const row = getRow(page, 12);
  await row.evaluate((element) => element.scrollIntoView({ block: 'end' }));
  const expectedBox = await row.boundingBox();

  await row.click();
  await waitForScrollEnd(page);

  expect(await row.boundingBox()).toEqual(expectedBox);
});

test('Record reveals a tapped row that was scrolled out of the list', async ({ page }) => {
  const app = await createBook(page, BOOK);
  await getRow(page, 3).click();
  await page.mouse.wheel(0, 1000);
  await waitForScrollEnd(page);
  await expect(getRow(page, 3)).not.toBeInViewport();

  await app.startRecording();

  await expect(getRow(page, 3)).toBeInViewport({ ratio: 0.99 });
});
