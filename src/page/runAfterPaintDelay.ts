/** Three frames at 60 Hz. React Native cannot observe a web view's paint. */
export const PAINT_DELAY_MS = 50;

/** Calls `callback` once the page has had time to paint, so that its work does not delay that. */
export function runAfterPaintDelay(callback: () => void): void {
  setTimeout(callback, PAINT_DELAY_MS);
}
