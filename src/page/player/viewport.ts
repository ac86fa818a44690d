import { getReadingSystem } from './readingSystem';

/** The share of each edge of a scrolling viewport that a reading app's toolbars may cover. */
const SCROLL_MARGIN_FRACTION = 0.12;

function isVertical(): boolean {
  return getComputedStyle(document.body).writingMode.startsWith('vertical');
}

function hasCssColumns(): boolean {
  return [document.documentElement, document.body].some((element) => {
    const { columnWidth, columnCount } = getComputedStyle(element);
    return columnWidth !== 'auto' || columnCount !== 'auto';
  });
}

/** Returns the document's size along the lines, in viewports. */
function getPageCount(): number {
  const { scrollWidth, scrollHeight } = document.documentElement;
  return isVertical() ? scrollHeight / innerHeight : scrollWidth / innerWidth;
}

/** WebKit's own pagination sets no CSS columns; it shows as overflow along the lines. */
function isPaginated(): boolean {
  return (
    hasCssColumns() ||
    Math.round(getPageCount()) > 1 ||
    getReadingSystem().layoutStyle === 'paginated'
  );
}

function getCenter(box: DOMRect): { x: number; y: number } {
  return { x: box.left + box.width / 2, y: box.top + box.height / 2 };
}

function isInViewport(lineBox: DOMRect): boolean {
  const { x, y } = getCenter(lineBox);
  return x >= 0 && x <= innerWidth && y >= 0 && y <= innerHeight;
}

function turnToPageOf(element: Element): void {
  const firstLineBox = element.getClientRects()[0];
  if (!firstLineBox || isInViewport(firstLineBox)) return;
  const { x, y } = getCenter(firstLineBox);
  const pageLeft = Math.floor((x + scrollX) / innerWidth) * innerWidth;
  const pageTop = Math.floor((y + scrollY) / innerHeight) * innerHeight;

  // Reading apps observe fragment navigation, and update their own page position from it.
  location.replace(new URL(`#${element.id}`, location.href).href);
  // The engine scrolls only until the element is visible, which can stop between two pages.
  // A fractional page count means page gaps of unknown size, so the app must align the page.
  if (hasCssColumns() || Number.isInteger(getPageCount())) scrollTo(pageLeft, pageTop);
}

/** Centres the phrase, or shows its `preferredEdge` when it is larger than the viewport. */
function scrollToPhrase(element: Element, preferredEdge: 'start' | 'end'): void {
  const box = element.getBoundingClientRect();
  const [start, end, viewportSize] = isVertical()
    ? [box.left, box.right, innerWidth]
    : [box.top, box.bottom, innerHeight];
  const margin = viewportSize * SCROLL_MARGIN_FRACTION;
  if (start >= margin && end <= viewportSize - margin) return;
  if (end - start > viewportSize) {
    element.scrollIntoView({ block: preferredEdge });
    return;
  }

  // A short animation helps the eye keep its line; a long one would hide the phrase being read.
  const isNearby = end > -margin && start < viewportSize + margin;
  const shouldAnimate = isNearby && !matchMedia('(prefers-reduced-motion: reduce)').matches;
  element.scrollIntoView({ block: 'center', behavior: shouldAnimate ? 'smooth' : 'auto' });
}

export function revealPhrase(element: Element): void {
  if (isPaginated()) turnToPageOf(element);
  else scrollToPhrase(element, 'start');
}

export function revealPhraseEnd(element: Element): void {
  if (isPaginated()) turnToPageOf(getEndMarker(element));
  else scrollToPhrase(element, 'end');
}

/** Returns an empty fragment target at the end of a phrase, which is added on first use. */
function getEndMarker(element: Element): Element {
  const id = `${element.id}-end`;
  const marker = document.getElementById(id) ?? element.appendChild(document.createElement('span'));
  marker.id = id;
  return marker;
}

/** For a phrase that starts in the viewport and ends beyond it, returns the share that is inside. */
export function findPageBreakFraction(element: Element): number | undefined {
  const lineBoxes = Array.from(element.getClientRects());
  const breakIndex = lineBoxes.findIndex((lineBox) => !isInViewport(lineBox));
  if (breakIndex <= 0) return undefined;
  return sumAreas(lineBoxes.slice(0, breakIndex)) / sumAreas(lineBoxes);
}

function sumAreas(boxes: readonly DOMRect[]): number {
  return boxes.reduce((sum, box) => sum + box.width * box.height, 0);
}
