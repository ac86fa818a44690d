import { writeFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { HREFS } from '@/epub/package/packagePaths';
import { HIGHLIGHT_CLASS, PLAYER_IDS } from '@/page/markupNames';

import { decodePcm, encodePcm } from '../../support/audio/ffmpeg';
import { buildTestEpub } from '../../support/epub/buildTestEpub';
import { readEpub } from '../../support/epub/readEpub';
import { getExpectedPhraseIds, type TestBook } from '../../support/epub/testBooks';
import { extractPage } from '../support/bookFiles';
import { PAGINATED, type ReaderStyle, SCROLLING, WEBKIT_PAGINATED } from '../support/readerStyles';
import { recordVisiblePhrases } from '../support/recordVisiblePhrases';
import type { BrowserEngine } from './BrowserEngine';
import { test } from './engineTest';

/** Spreads a short book over several pages of WebKitGTK's large window. */
const FONT_SIZE_PX = 56;
const WAV_HREF = 'narration.wav';

const HORIZONTAL_BOOK: TestBook = {
  title: 'Kite',
  bodyRaw: 'The red kite rode the wind over the hill!\n'.repeat(6),
};
const VERTICAL_BOOK: TestBook = {
  bodyRaw: 'あかいたこがぐんぐんあがりました。\n'.repeat(6),
  direction: 'vertical',
};
const LONG_PHRASE_BOOK: TestBook = {
  title: 'Kite',
  bodyRaw: 'The red kite rode the wind over the hill. '.repeat(10),
};

const LAYOUTS: Record<string, [TestBook, ReaderStyle]> = {
  'a scrolling vertical page': [VERTICAL_BOOK, SCROLLING],
  "Readium's columns": [HORIZONTAL_BOOK, PAGINATED],
  "Readium's vertical columns": [VERTICAL_BOOK, PAGINATED],
  'its own pagination': [HORIZONTAL_BOOK, WEBKIT_PAGINATED],
  'its own pagination, with a phrase of three pages': [LONG_PHRASE_BOOK, WEBKIT_PAGINATED],
};

/** WebKitGTK has no AAC decoder without optional GStreamer plugins. */
async function extractPageWithWav(book: TestBook, readerStyle: ReaderStyle) {
  const fault = { href: HREFS.textPage, pattern: HREFS.audio, replacement: WAV_HREF };
  const url = await extractPage(book, { readerStyle, fault });
  const { audioBytes } = await readEpub(await buildTestEpub(book));
  await writeFile(new URL(WAV_HREF, url), encodePcm(decodePcm(audioBytes), 'wav'));
  return url;
}

/** Muted audio can start without a user gesture. */
function playWholeBook(engine: BrowserEngine) {
  return engine.evaluateExpression(`document.fonts.ready.then(() => new Promise((resolve) => {
    document.body.style.fontSize = '${FONT_SIZE_PX}px';
    const visibleIds = (${recordVisiblePhrases})('${HIGHLIGHT_CLASS}');
    const audio = document.querySelector('audio');
    audio.muted = true;
    audio.onended = () => resolve(visibleIds);
    document.getElementById('${PLAYER_IDS.playButton}').click();
  }))`);
}

for (const [layoutName, [book, readerStyle]] of Object.entries(LAYOUTS)) {
  test(`WebKit shows each highlight from start to end in ${layoutName}`, async ({ engines }) => {
    await engines.WebKit.loadPage(await extractPageWithWav(book, readerStyle));

    const visibleIds = await playWholeBook(engines.WebKit);

    expect(visibleIds).toEqual(getExpectedPhraseIds(book));
  });
}
