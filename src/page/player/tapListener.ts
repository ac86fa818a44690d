export type TapAction = () => void;

/** A touch that moves further than this is a swipe. */
const MAX_TAP_DISTANCE_PX = 12;

/**
 * Runs the action for each tap or click, and cancels that event so the reading app does not also
 * turn the page. Swipes, and targets for which `findAction` returns undefined, are left to the app.
 */
export function addTapListener(findAction: (target: Element) => TapAction | undefined): void {
  let tapOrigin: { x: number; y: number } | undefined;

  function handleTap(event: Event): void {
    const action = event.target instanceof Element ? findAction(event.target) : undefined;
    if (!action) return;
    // Cancelling touchend also suppresses the click that would follow it.
    event.preventDefault();
    event.stopImmediatePropagation();
    action();
  }

  // Screen coordinates, because the page moves with the finger during a page turn.
  function handleTouchStart({ touches }: TouchEvent): void {
    const touch = touches.length === 1 ? touches[0] : undefined;
    tapOrigin = touch && { x: touch.screenX, y: touch.screenY };
  }

  function handleTouchMove({ changedTouches }: TouchEvent): void {
    const touch = changedTouches[0];
    if (!touch || !tapOrigin) return;
    const distancePx = Math.hypot(touch.screenX - tapOrigin.x, touch.screenY - tapOrigin.y);
    if (distancePx > MAX_TAP_DISTANCE_PX) tapOrigin = undefined;
  }

  function handleTouchEnd(event: TouchEvent): void {
    handleTouchMove(event);
    // A touch that stops a momentum scroll is not cancelable.
    if (tapOrigin && event.cancelable) handleTap(event);
  }

  addEventListener('touchstart', handleTouchStart, { capture: true, passive: true });
  addEventListener('touchmove', handleTouchMove, { capture: true, passive: true });
  addEventListener('touchend', handleTouchEnd, { capture: true, passive: false });
  addEventListener('click', handleTap, { capture: true });
}
