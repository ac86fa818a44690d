/**
 * Calls `callback` after a browser's next frame. React Native calls it two tasks later, which is
 * after the current task's commands have been sent to the web view.
 */
export function runAfterPaint(callback: () => void): void {
  requestAnimationFrame(() => setTimeout(callback, 0));
}
