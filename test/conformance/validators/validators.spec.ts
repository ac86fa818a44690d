import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { HREFS } from '@/epub/package/packagePaths';

import { buildTestEpub } from '../../support/epub/buildTestEpub';
import type { Fault } from '../../support/epub/injectFault';
import { readEpub } from '../../support/epub/readEpub';
import { runEpubCheck } from '../../support/epub/runEpubCheck';
import { runEpubCheckTs } from '../../support/epub/runEpubCheckTs';
import {
  ENGLISH_BOOK,
  getExpectedPhraseIds,
  SPECIAL_CHARACTER_BOOK,
  type TestBook,
} from '../../support/epub/testBooks';
import { detectTonesInClips, getClipToneHz } from '../../support/epub/toneClips';
import { writeEpubFile } from '../support/bookFiles';
import { BOOK_MATRIX } from '../support/bookMatrix';
import { readClipsWithReadium } from './readClipsWithReadium';
import { runAce } from './runAce';

async function readTonesWithReadium(book: TestBook, fault?: Fault) {
  const epubPath = await writeEpubFile(book, fault);
  const clips = await readClipsWithReadium(epubPath);
  const { audioBytes } = await readEpub(await readFile(epubPath));
  const tonesHz = detectTonesInClips(audioBytes, clips);
  return clips.map((clip, index) => [clip.elementId, tonesHz[index]]);
}

function getExpectedTones(book: TestBook) {
  return getExpectedPhraseIds(book).map((elementId, index) => [elementId, getClipToneHz(index)]);
}

for (const [bookName, book] of Object.entries(BOOK_MATRIX)) {
  test.describe(bookName, () => {
    test('EPUBCheck reports no error or warning', async () => {
      expect(await runEpubCheck(await writeEpubFile(book))).toEqual([]);
    });

    test('epubcheck-ts reports no error or warning', async () => {
      expect(await runEpubCheckTs(await buildTestEpub(book))).toEqual([]);
    });

    test('Ace reports no violation', async () => {
      expect(await runAce(await writeEpubFile(book))).toEqual([]);
    });

    test('r2-shared-js pairs every phrase with its own sound', async () => {
      expect(await readTonesWithReadium(book)).toEqual(getExpectedTones(book));
    });
  });
}

test('EPUBCheck accepts a book with special characters in every field', async () => {
  expect(await runEpubCheck(await writeEpubFile(SPECIAL_CHARACTER_BOOK))).toEqual([]);
});

test.describe('injected fault', () => {
  const missingTarget = { href: HREFS.overlay, pattern: '#phrase-2', replacement: '#missing' };

  test('EPUBCheck reports a par without a target', async () => {
    const messages = await runEpubCheck(await writeEpubFile(ENGLISH_BOOK, missingTarget));

    expect(messages).toContainEqual(expect.stringContaining('RSC-012'));
  });

  test('epubcheck-ts reports an empty dc:creator', async () => {
    const fault = { href: HREFS.packageDocument, pattern: ENGLISH_BOOK.author, replacement: '' };

    const messages = await runEpubCheckTs(await buildTestEpub(ENGLISH_BOOK, fault));

    expect(messages).toContainEqual(expect.stringContaining('creator'));
  });

  test('Ace reports a page without a language', async () => {
    const fault = { href: HREFS.textPage, pattern: / (xml:)?lang="en"/g, replacement: '' };

    expect(await runAce(await writeEpubFile(ENGLISH_BOOK, fault))).toContain('html-has-lang');
  });

  test('r2-shared-js finds the wrong sound for a moved clipBegin', async () => {
    const fault = { href: HREFS.overlay, pattern: /clipBegin="2\./, replacement: 'clipBegin="0.' };

    expect(await readTonesWithReadium(ENGLISH_BOOK, fault)).not.toEqual(
      getExpectedTones(ENGLISH_BOOK),
    );
  });
});
