/** Calls `callback` once the next frame is drawn, so that its work cannot delay that frame. */
export function runAfterPaint(callback: () => void): void {
  requestAnimationFrame(() => setTimeout(callback, 0));
}
