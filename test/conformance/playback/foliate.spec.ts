import { expect, type Page, test } from '@playwright/test';

import { HREFS } from '@/epub/package/packagePaths';

import { buildTestEpub } from '../../support/epub/buildTestEpub';
import type { Fault } from '../../support/epub/injectFault';
import {
  COVER,
  ENGLISH_BOOK,
  getExpectedPhraseIds,
  type TestBook,
} from '../../support/epub/testBooks';
import { BOOK_MATRIX } from '../support/bookMatrix';
import { openInFoliate } from './foliateReader';
import { getButton, getPlayingElements, LONG_BOOK, waitUntilPlaying } from './playerPage';

async function playToLastPhrase(page: Page, book: TestBook, fault?: Fault) {
  const reader = await openInFoliate(page, await buildTestEpub(book, fault));
  await reader.startOverlay();
  await expect.poll(reader.getHighlightedIds).toContain(getExpectedPhraseIds(book).at(-1));
  return reader.getHighlightedIds();
}

for (const [bookName, book] of Object.entries(BOOK_MATRIX)) {
  test(`foliate-js highlights every phrase in order: ${bookName}`, async ({ page }) => {
    expect(await playToLastPhrase(page, book)).toEqual(getExpectedPhraseIds(book));
  });
}

test('foliate-js shows the cover on one page', async ({ page }) => {
  const epubBytes = await buildTestEpub({ ...ENGLISH_BOOK, media: [COVER] });

  const { frame } = await openInFoliate(page, epubBytes, 0);

  expect(await frame.locator('section').evaluate((cover) => cover.getClientRects().length)).toBe(1);
});

test('the in-book player stops when foliate-js starts the overlay', async ({ page }) => {
  const reader = await openInFoliate(page, await buildTestEpub(LONG_BOOK));
  await getButton(reader.frame, 'Play').press('Enter');
  await waitUntilPlaying(reader.frame);

  await reader.startOverlay();
  await expect.poll(reader.getHighlightedIds).not.toEqual([]);

  expect(await getPlayingElements(reader.frame)).toEqual([]);
});

test('injected fault: foliate-js skips a phrase whose par is missing', async ({ page }) => {
  const fault = { href: HREFS.overlay, pattern: /<par id="par-2".*/, replacement: '' };

  expect(await playToLastPhrase(page, ENGLISH_BOOK, fault)).not.toContain('phrase-2');
});
