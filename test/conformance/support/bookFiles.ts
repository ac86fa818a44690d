import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pathToFileURL } from 'node:url';

import { test } from '@playwright/test';

import { getEntryPath, HREFS } from '@/epub/package/packagePaths';

import { buildTestEpub } from '../../support/epub/buildTestEpub';
import type { Fault } from '../../support/epub/injectFault';
import { readEpub } from '../../support/epub/readEpub';
import type { TestBook } from '../../support/epub/testBooks';
import { applyReaderStyle, type ReaderStyle, SCROLLING } from './readerStyles';

export interface PageOptions {
  href?: string;
  readerStyle?: ReaderStyle;
  fault?: Fault;
}

/** Builds the book in the current test's output directory, and returns its path. */
export async function writeEpubFile(book: TestBook, fault?: Fault) {
  const epubPath = test.info().outputPath('book.epub');
  await writeFile(epubPath, await buildTestEpub(book, fault));
  return epubPath;
}

/** Builds and unzips the book in the current test's output directory, and returns a page's URL. */
export async function extractPage(book: TestBook, options: PageOptions = {}) {
  const { href = HREFS.textPage, readerStyle = SCROLLING, fault } = options;
  const epub = await readEpub(await buildTestEpub(book, fault));
  for (const entryName of epub.entryNames) {
    const path = test.info().outputPath(entryName);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, await epub.readEntry(entryName));
  }
  const pagePath = test.info().outputPath(getEntryPath(href));
  const xhtml = await readFile(pagePath, 'utf8');
  await writeFile(pagePath, applyReaderStyle(xhtml, readerStyle, book.direction === 'vertical'));
  return pathToFileURL(pagePath).href;
}
