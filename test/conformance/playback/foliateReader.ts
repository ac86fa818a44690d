import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Page } from '@playwright/test';

interface FoliateView extends HTMLElement {
  book: { media: { activeClass: string } };
  mediaOverlay: { setRate(rate: number): void };
  open(file: File): Promise<void>;
  goTo(spineIndex: number): Promise<void>;
  startMediaOverlay(): Promise<void>;
}

const TEXT_PAGE_SPINE_INDEX = 1;
/** foliate-js checks the time every 250 ms, and skips a short clip when the machine stalls. */
const PLAYBACK_RATE = 0.5;

/** Runs in the page. Returns an array that receives the id of each phrase as it gets a fill. */
function recordHighlightedIds(view: FoliateView) {
  const highlightedIds: string[] = [];
  view.addEventListener('load', (event) => {
    const { doc } = (event as CustomEvent<{ doc: Document }>).detail;
    new MutationObserver(() => {
      for (const element of doc.getElementsByClassName(view.book.media.activeClass)) {
        const hasFill = getComputedStyle(element).backgroundImage !== 'none';
        if (hasFill && element.id !== highlightedIds.at(-1)) highlightedIds.push(element.id);
      }
    }).observe(doc, { attributeFilter: ['class'], subtree: true });
  });
  return highlightedIds;
}

export async function openInFoliate(
  page: Page,
  epubBytes: Uint8Array,
  spineIndex = TEXT_PAGE_SPINE_INDEX,
) {
  await page.goto(pathToFileURL(join(__dirname, 'foliate.html')).href);
  const locator = page.locator('foliate-view');
  const highlightedIds = await locator.evaluateHandle(recordHighlightedIds);
  await locator.evaluate(async (view: FoliateView, base64) => {
    const response = await fetch(`data:application/epub+zip;base64,${base64}`);
    await view.open(new File([await response.blob()], 'book.epub'));
  }, Buffer.from(epubBytes).toString('base64'));
  const [frame] = await Promise.all([
    page.waitForEvent('frameattached'),
    locator.evaluate((view: FoliateView, index) => view.goTo(index), spineIndex),
  ]);
  await frame.evaluate(() => document.fonts.ready.then(() => new Promise(requestAnimationFrame)));

  function startOverlay() {
    return locator.evaluate((view: FoliateView, rate) => {
      view.mediaOverlay.setRate(rate);
      return view.startMediaOverlay();
    }, PLAYBACK_RATE);
  }

  return { frame, startOverlay, getHighlightedIds: () => highlightedIds.jsonValue() };
}
