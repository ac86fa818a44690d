import { buildTestEpub } from '../../support/epub/buildTestEpub';
import { getOverlayClips, readEpub } from '../../support/epub/readEpub';
import { runEpubCheckTs } from '../../support/epub/runEpubCheckTs';
import {
  COVER,
  ENGLISH_BOOK,
  getExpectedPhraseIds,
  PICTURE,
  VERTICAL_BOOK,
  VIDEO,
} from '../../support/epub/testBooks';
import { detectTonesInClips, getClipToneHz } from '../../support/epub/toneClips';

test.each([
  ['a text-only English book', ENGLISH_BOOK],
  [
    'a vertical book with ruby and media',
    { ...VERTICAL_BOOK, heading: '風の日', media: [COVER, PICTURE, VIDEO] },
  ],
])('epubcheck-ts accepts %s', async (_, book) => {
  expect(await runEpubCheckTs(await buildTestEpub(book))).toEqual([]);
});

test("each par's clip range holds that phrase's sound", async () => {
  const epub = await readEpub(await buildTestEpub(ENGLISH_BOOK));

  const expectedTonesHz = getExpectedPhraseIds(ENGLISH_BOOK).map((_, index) =>
    getClipToneHz(index),
  );
  expect(detectTonesInClips(epub.audioBytes, getOverlayClips(epub))).toEqual(expectedTonesHz);
});
