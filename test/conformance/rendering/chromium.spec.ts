// These checks need Chromium's metrics, media emulation or AAC decoder.
import { expect, type Page, test } from '@playwright/test';

import { HIGHLIGHT_CLASS, PHRASE_CLASS } from '@/page/markupNames';

import { createStyleFault } from '../../support/epub/injectFault';
import { ENGLISH_BOOK, RUBY_BOOK, VERTICAL_BOOK } from '../../support/epub/testBooks';
import { extractPage } from '../support/bookFiles';
import { PAGINATED } from '../support/readerStyles';

const BOOKS = { English: ENGLISH_BOOK, ruby: RUBY_BOOK, vertical: VERTICAL_BOOK };
const MIN_CONTROL_SIZE_PX = 48;

test.use({ viewport: { width: 320, height: 480 } });

function highlightAllPhrases(page: Page) {
  return page.locator(`.${PHRASE_CLASS}`).evaluateAll((phrases, className) => {
    phrases.forEach((phrase) => phrase.classList.add(className));
  }, HIGHLIGHT_CLASS);
}

async function countLayoutsWhileHighlighting(page: Page) {
  const session = await page.context().newCDPSession(page);
  async function getLayoutCount() {
    await page.evaluate(() => document.fonts.ready.then(() => document.body.offsetHeight));
    const { metrics } = await session.send('Performance.getMetrics');
    return Number(metrics.find(({ name }) => name === 'LayoutCount')?.value);
  }
  await session.send('Performance.enable');
  const initialCount = await getLayoutCount();
  await highlightAllPhrases(page);
  return (await getLayoutCount()) - initialCount;
}

for (const [bookName, book] of Object.entries(BOOKS)) {
  test(`highlighting ${bookName} text causes no layout`, async ({ page }) => {
    await page.goto(await extractPage(book));

    expect(await countLayoutsWhileHighlighting(page)).toBe(0);
  });

  test(`a narrow ${bookName} page has one line of 48 px controls`, async ({ page }) => {
    await page.goto(await extractPage(book, { readerStyle: PAGINATED }));

    const boxes: DOMRect[] = await page
      .getByRole('button')
      .evaluateAll((buttons) => buttons.map((button) => button.getBoundingClientRect().toJSON()));

    const lineOffsets = boxes.map((box) => (book === VERTICAL_BOOK ? box.right : box.top));
    expect(lineOffsets).toEqual(Array(3).fill(lineOffsets[0]));
    expect(boxes.filter((box) => Math.min(box.width, box.height) < MIN_CONTROL_SIZE_PX)).toEqual(
      [],
    );
  });
}

test('forced colours show the highlight as an opaque outline', async ({ page }) => {
  await page.emulateMedia({ forcedColors: 'active' });
  await page.goto(await extractPage(ENGLISH_BOOK));

  await highlightAllPhrases(page);

  await expect(page.getByText('Pip has a kite.')).toHaveCSS('outline', /^rgb\(.*solid/);
});

test('injected fault: a bold highlight causes layout', async ({ page }) => {
  const fault = createStyleFault(`.${HIGHLIGHT_CLASS} { font-weight: bold; }`);
  await page.goto(await extractPage(ENGLISH_BOOK, { fault }));

  expect(await countLayoutsWhileHighlighting(page)).toBeGreaterThan(0);
});
