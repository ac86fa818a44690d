const EDGE_MARGIN_PX = 16;
/** After a scroll, this share of the viewport precedes the current phrase if there is room. */
const LEADING_FRACTION = 0.2;

/** Distances from the viewport edge where lines begin: the top, or the right in vertical text. */
interface BlockRange {
  start: number;
  end: number;
}

function getBlockRange(element: Element, isVertical: boolean): BlockRange {
  const { top, bottom, left, right } = element.getBoundingClientRect();
  const { clientWidth } = document.documentElement;
  return isVertical
    ? { start: clientWidth - right, end: clientWidth - left }
    : { start: top, end: bottom };
}

function getScrollDistance({ start, end }: BlockRange, viewportSize: number): number {
  if (start >= EDGE_MARGIN_PX && end <= viewportSize - EDGE_MARGIN_PX) return 0;
  const spareSize = viewportSize - (end - start) - EDGE_MARGIN_PX;
  return start - Math.max(EDGE_MARGIN_PX, Math.min(spareSize, viewportSize * LEADING_FRACTION));
}

export function isPartlyVisible(element: Element): boolean {
  const { top, bottom, left, right } = element.getBoundingClientRect();
  return bottom > 0 && top < innerHeight && right > 0 && left < innerWidth;
}

/** Scrolls until both phrases are visible. When they do not fit, the current one starts the view. */
export function revealPhrases(current: Element, next: Element, isAnimated: boolean): void {
  const root = document.documentElement;
  const isVertical = getComputedStyle(root).writingMode === 'vertical-rl';
  const viewportSize = isVertical ? root.clientWidth : root.clientHeight;
  const distance = getScrollDistance(
    { start: getBlockRange(current, isVertical).start, end: getBlockRange(next, isVertical).end },
    viewportSize,
  );
  if (distance === 0) return;
  const isSmooth =
    isAnimated &&
    Math.abs(distance) < viewportSize &&
    !matchMedia('(prefers-reduced-motion: reduce)').matches;
  window.scrollBy({
    ...(isVertical ? { left: -distance } : { top: distance }),
    behavior: isSmooth ? 'smooth' : 'auto',
  });
}
