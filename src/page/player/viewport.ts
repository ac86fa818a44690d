import { getCenter, getLineBoxes, insertLineEndMarker, isCenterInside } from './lineBoxes';
import { getReadingSystem } from './readingSystem';

/** The share of each edge of a scrolling viewport that a reading app's toolbars may cover. */
const SCROLL_MARGIN_FRACTION = 0.12;

export interface PageBreak {
  /** The phrase's first line after the viewport. */
  lineIndex: number;
  /** The share of the phrase that precedes that line. */
  fraction: number;
}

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

/** A page never cuts a line, although the line's padding can extend beyond the page. */
function isOnCurrentPage(lineBox: DOMRect): boolean {
  return isCenterInside(lineBox, new DOMRect(0, 0, innerWidth, innerHeight));
}

function isInScrollViewport(lineBox: DOMRect): boolean {
  return isVertical()
    ? lineBox.left >= 0 && lineBox.right <= innerWidth
    : lineBox.top >= 0 && lineBox.bottom <= innerHeight;
}

function getVisibilityPredicate(): (lineBox: DOMRect) => boolean {
  return isPaginated() ? isOnCurrentPage : isInScrollViewport;
}

function turnToPageOf(element: Element): void {
  const firstLineBox = element.getClientRects()[0];
  if (!firstLineBox || isOnCurrentPage(firstLineBox)) return;
  const { x, y } = getCenter(firstLineBox);
  const pageLeft = Math.floor((x + scrollX) / innerWidth) * innerWidth;
  const pageTop = Math.floor((y + scrollY) / innerHeight) * innerHeight;

  // Reading apps observe fragment navigation, and update their own page position from it.
  location.replace(new URL(`#${element.id}`, location.href).href);
  // The engine scrolls only until the element is visible, which can stop between two pages.
  // A fractional page count means page gaps of unknown size, so the app must align the page.
  if (hasCssColumns() || Number.isInteger(getPageCount())) scrollTo(pageLeft, pageTop);
}

/** Centres the phrase, or shows its start when it is larger than the viewport. */
function scrollToPhrase(element: Element): void {
  const box = element.getBoundingClientRect();
  const [start, end, viewportSize] = isVertical()
    ? [box.left, box.right, innerWidth]
    : [box.top, box.bottom, innerHeight];
  const margin = viewportSize * SCROLL_MARGIN_FRACTION;
  if (start >= margin && end <= viewportSize - margin) return;
  if (end - start > viewportSize) {
    element.scrollIntoView({ block: 'start' });
    return;
  }

  // A short animation helps the eye keep its line; a long one would hide the phrase being read.
  const isNearby = end > -margin && start < viewportSize + margin;
  const shouldAnimate = isNearby && !matchMedia('(prefers-reduced-motion: reduce)').matches;
  element.scrollIntoView({ block: 'center', behavior: shouldAnimate ? 'smooth' : 'auto' });
}

export function revealPhrase(element: Element): void {
  if (isPaginated()) turnToPageOf(element);
  else scrollToPhrase(element);
}

export function revealLine(element: Element, lineIndex: number): void {
  const lineBox = getLineBoxes(element)[lineIndex];
  const isVisible = getVisibilityPredicate();
  if (!lineBox || isVisible(lineBox)) return;
  const marker = insertLineEndMarker(element, lineIndex);
  if (isPaginated()) turnToPageOf(marker);
  else marker.scrollIntoView({ block: 'center' });
}

/** Returns where a phrase continues beyond the viewport, if it does. */
export function findPageBreak(element: Element): PageBreak | undefined {
  const lineBoxes = getLineBoxes(element);
  const lineIndex = lineBoxes.map(getVisibilityPredicate()).lastIndexOf(true) + 1;
  if (lineIndex === 0 || lineIndex === lineBoxes.length) return undefined;
  return { lineIndex, fraction: sumAreas(lineBoxes.slice(0, lineIndex)) / sumAreas(lineBoxes) };
}

function sumAreas(boxes: readonly DOMRect[]): number {
  return boxes.reduce((sum, box) => sum + box.width * box.height, 0);
}
