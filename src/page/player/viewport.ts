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

/** WebKit's own pagination sets no CSS columns; it shows as overflow along the lines. */
function isPaginated(): boolean {
  const { scrollWidth, scrollHeight } = document.documentElement;
  const pageCount = isVertical() ? scrollHeight / innerHeight : scrollWidth / innerWidth;
  return (
    hasCssColumns() || Math.round(pageCount) > 1 || getReadingSystem().layoutStyle === 'paginated'
  );
}

function getCenter(box: DOMRect): { x: number; y: number } {
  return { x: box.left + box.width / 2, y: box.top + box.height / 2 };
}

function isOnCurrentPage(lineBox: DOMRect): boolean {
  const { x, y } = getCenter(lineBox);
  return x >= 0 && x <= innerWidth && y >= 0 && y <= innerHeight;
}

function turnToPageOf(element: Element): void {
  const firstLineBox = element.getClientRects()[0];
  if (!firstLineBox || isOnCurrentPage(firstLineBox)) return;
  const { x, y } = getCenter(firstLineBox);
  const pageLeft = Math.floor((x + scrollX) / innerWidth) * innerWidth;
  const pageTop = Math.floor((y + scrollY) / innerHeight) * innerHeight;

  // Reading apps observe fragment navigation, and update their own page position from it.
  location.replace(new URL(`#${element.id}`, location.href).href);
  // The engine scrolls only until the element is visible, which can stop between two columns.
  if (hasCssColumns()) scrollTo(pageLeft, pageTop);
}

function scrollToPhrase(element: Element): void {
  const box = element.getBoundingClientRect();
  const [start, end, viewportSize] = isVertical()
    ? [box.left, box.right, innerWidth]
    : [box.top, box.bottom, innerHeight];
  const margin = viewportSize * SCROLL_MARGIN_FRACTION;
  if (start >= margin && end <= viewportSize - margin) return;

  // A short animation helps the eye keep its line; a long one would hide the phrase being read.
  const isNearby = end > -margin && start < viewportSize + margin;
  const shouldAnimate = isNearby && !matchMedia('(prefers-reduced-motion: reduce)').matches;
  element.scrollIntoView({
    block: end - start > viewportSize ? 'start' : 'center',
    behavior: shouldAnimate ? 'smooth' : 'auto',
  });
}

export function revealPhrase(element: Element): void {
  if (isPaginated()) turnToPageOf(element);
  else scrollToPhrase(element);
}

/** Turns to the page that holds the end of a phrase, through an empty fragment target there. */
export function revealPhraseEnd(element: Element): void {
  const id = `${element.id}-end`;
  const target = document.getElementById(id) ?? element.appendChild(document.createElement('span'));
  target.id = id;
  turnToPageOf(target);
}

/** For a phrase that starts on the current page and ends on a later one, returns the share here. */
export function findPageBreakFraction(element: Element): number | undefined {
  const lineBoxes = Array.from(element.getClientRects());
  const breakIndex = lineBoxes.findIndex((lineBox) => !isOnCurrentPage(lineBox));
  if (breakIndex <= 0 || !isPaginated()) return undefined;
  return sumAreas(lineBoxes.slice(0, breakIndex)) / sumAreas(lineBoxes);
}

function sumAreas(boxes: readonly DOMRect[]): number {
  return boxes.reduce((sum, box) => sum + box.width * box.height, 0);
}
