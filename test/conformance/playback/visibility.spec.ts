import { expect, type Page, test } from '@playwright/test';

import { HIGHLIGHT_CLASS } from '@/page/markupNames';

import { getExpectedPhraseIds, PICTURE, type TestBook } from '../../support/epub/testBooks';
import { PAGINATED, READIUM_SCROLLING } from '../support/readerStyles';
import { recordVisiblePhrases } from '../support/recordVisiblePhrases';
import { createScriptFault, openTextPage, waitUntilPaused } from './playerPage';

const VIEWPORT = { width: 320, height: 400 };
const SENTENCE = 'あかい凧はかぜにのってそらのむこうまでぐんぐんあがっていきました。';
const BOOK = {
  bodyRaw: SENTENCE.repeat(8),
  readings: { 凧: 'たこ' },
  media: [PICTURE],
} satisfies TestBook;
/** Its one body phrase spans at least three pages. */
const LONG_PHRASE_BOOK = { bodyRaw: '凧よあがれ'.repeat(70), readings: { 凧: 'たこ' } };
const BOOKS: Record<string, TestBook> = {
  English: {
    title: 'Kite',
    bodyRaw: 'The red kite rode the wind, up and over the hill! '.repeat(7),
  },
  ruby: BOOK,
  'spaced-out kana': {
    bodyRaw: 'あかい　たこが　そらの　むこうまで　ぐんぐん　あがりました。'.repeat(6),
  },
  vertical: { ...BOOK, direction: 'vertical' },
  'long-phrase English': {
    title: 'Kite',
    bodyRaw: 'The red kite rode the wind over the hill. '.repeat(16),
  },
  'long-phrase ruby': LONG_PHRASE_BOOK,
  'long-phrase vertical': { ...LONG_PHRASE_BOOK, direction: 'vertical' },
};

test.use({ viewport: VIEWPORT });

async function playWholeBook(page: Page) {
  const visibleIds = await page.evaluateHandle(recordVisiblePhrases, HIGHLIGHT_CLASS);
  await page.getByRole('button', { name: /きく|Play/ }).click();
  await waitUntilPaused(page);
  return visibleIds.jsonValue();
}

for (const [layoutName, readerStyle] of Object.entries({
  scrolling: READIUM_SCROLLING,
  paginated: PAGINATED,
})) {
  for (const [bookName, book] of Object.entries(BOOKS)) {
    test(`shows each highlight from start to end in a ${layoutName} ${bookName} book`, async ({
      page,
    }) => {
      await openTextPage(page, book, { readerStyle });

      const visibleIds = await playWholeBook(page);

      expect(visibleIds).toEqual(getExpectedPhraseIds(book));
    });
  }

  test(`injected fault: a ${layoutName} page that never moves loses the highlight`, async ({
    page,
  }) => {
    const fault = createScriptFault(/function reveal(Phrase|Line)\([^)]*\)\{/g, '$&return;');
    await openTextPage(page, BOOK, { readerStyle, fault });

    const visibleIds = await playWholeBook(page);

    expect(visibleIds).not.toContain(getExpectedPhraseIds(BOOK).at(-1));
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
