import type { Frame, Page } from '@playwright/test';

import { HREFS } from '@/epub/package/packagePaths';
import { HIGHLIGHT_CLASS } from '@/page/markupNames';

import type { Fault } from '../../support/epub/injectFault';
import type { TestBook } from '../../support/epub/testBooks';
import { extractPage, type PageOptions } from '../support/bookFiles';

/** Returns a book of 100 spoken phrases, of which the Nth reads `prefix` followed by N. */
export function createNumberedBook(prefix: string): TestBook {
  const [title, heading, ...lines] = Array.from(
    { length: 100 },
    (_, index) => prefix + (index + 1),
  );
  return { title, heading, bodyRaw: lines.join('\n') };
}

export const LONG_BOOK = createNumberedBook('Line ');

export async function openTextPage(page: Page, book: TestBook, options?: PageOptions) {
  await page.goto(await extractPage(book, options));
}

export function createScriptFault(pattern: string | RegExp, replacement: string): Fault {
  return { href: HREFS.textPage, pattern, replacement };
}

export function getButton(page: Page | Frame, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getHighlight(page: Page) {
  return page.locator(`.${HIGHLIGHT_CLASS}`);
}

/** Returns the tag name of each media element that is playing. */
export function getPlayingElements(page: Page | Frame) {
  return page
    .locator('audio, video')
    .evaluateAll((elements: HTMLMediaElement[]) =>
      elements.filter((element) => !element.paused).map((element) => element.localName),
    );
}

export function waitUntilPlaying(page: Page | Frame) {
  return getButton(page, 'Pause').waitFor();
}

export async function waitUntilPaused(page: Page) {
  await page.waitForFunction(() => document.querySelector('audio')?.paused);
}
