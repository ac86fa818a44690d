import { expect, type Page, test } from '@playwright/test';

import { HIGHLIGHT_CLASS } from '@/page/markupNames';

import { getExpectedPhraseIds, PICTURE, type TestBook } from '../../support/epub/testBooks';
import { PAGINATED, SCROLLING } from '../support/readerStyles';
import { createScriptFault, openTextPage, waitUntilPaused } from './playerPage';

const VIEWPORT = { width: 320, height: 400 };
const SENTENCE = 'あかい凧はかぜにのってそらのむこうまでぐんぐんあがっていきました。';
const BOOK = {
  bodyRaw: SENTENCE.repeat(8),
  readings: { 凧: 'たこ' },
  media: [PICTURE],
} satisfies TestBook;

test.use({ viewport: VIEWPORT });

/** Runs in the page. Collects the phrases whose first, and last, line was in view while highlighted. */
function recordVisiblePhrases(highlightClass: string) {
  const ids = { withVisibleStart: [] as string[], withVisibleEnd: [] as string[] };
  function addIfVisible(list: string[], id: string, box: DOMRect | undefined) {
    const isVisible =
      box &&
      box.left >= -1 &&
      box.top >= -1 &&
      box.right <= innerWidth + 1 &&
      box.bottom <= innerHeight + 1;
    if (isVisible && !list.includes(id)) list.push(id);
  }
  requestAnimationFrame(function handleFrame() {
    for (const phrase of document.getElementsByClassName(highlightClass)) {
      const lineBoxes = Array.from(phrase.getClientRects());
      addIfVisible(ids.withVisibleStart, phrase.id, lineBoxes.at(0));
      addIfVisible(ids.withVisibleEnd, phrase.id, lineBoxes.at(-1));
    }
    requestAnimationFrame(handleFrame);
  });
  return ids;
}

async function playWholeBook(page: Page) {
  const visibleIds = await page.evaluateHandle(recordVisiblePhrases, HIGHLIGHT_CLASS);
  await page.getByRole('button', { name: 'きく' }).click();
  await waitUntilPaused(page);
  return visibleIds.jsonValue();
}

for (const [layoutName, readerStyle] of Object.entries({
  scrolling: SCROLLING,
  paginated: PAGINATED,
})) {
  for (const direction of ['horizontal', 'vertical'] as const) {
    test(`shows each highlight from start to end in a ${layoutName} ${direction} book`, async ({
      page,
    }) => {
      await openTextPage(page, { ...BOOK, direction }, { readerStyle });

      const visibleIds = await playWholeBook(page);

      const expectedIds = getExpectedPhraseIds(BOOK);
      expect(visibleIds).toEqual({ withVisibleStart: expectedIds, withVisibleEnd: expectedIds });
    });
  }

  test(`injected fault: a ${layoutName} page that never moves loses the highlight`, async ({
    page,
  }) => {
    const fault = createScriptFault(/function revealPhrase(End)?\(element\)\{/g, '$&return;');
    await openTextPage(page, BOOK, { readerStyle, fault });

    const { withVisibleStart } = await playWholeBook(page);

    expect(withVisibleStart).not.toContain(getExpectedPhraseIds(BOOK).at(-1));
  });
}

test('turns whole pages by fragment navigation, without history entries', async ({ page }) => {
  await openTextPage(page, { ...BOOK, bodyRaw: SENTENCE.repeat(2) }, { readerStyle: PAGINATED });
  const historyLength = await page.evaluate(() => history.length);

  await playWholeBook(page);

  expect(page.url()).toContain('#phrase-');
  expect(await page.evaluate(() => [scrollX, history.length])).toEqual([
    VIEWPORT.width,
    historyLength,
  ]);
});
