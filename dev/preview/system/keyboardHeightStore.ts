import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DisplayStore } from '../previewHost';

const PORTRAIT_HEIGHT_RATIO = 0.38;
const LANDSCAPE_HEIGHT_RATIO = 0.48;
const MAX_HEIGHT_PX = 400;

function getKeyboardHeight(): number {
  const ratio = innerWidth > innerHeight ? LANDSCAPE_HEIGHT_RATIO : PORTRAIT_HEIGHT_RATIO;
  return Math.min(MAX_HEIGHT_PX, Math.round(innerHeight * ratio));
}

/** Holds the height of the simulated keyboard, which is 0 unless a text field has focus. */
export function createKeyboardHeightStore(display: DisplayStore): StoreApi<number> {
  const store = createStore(() => 0);

  function updateHeight(): void {
    const hasFieldFocus = document.activeElement?.matches(':read-write');
    store.setState(display.getState().hasSoftKeyboard && hasFieldFocus ? getKeyboardHeight() : 0);
  }

  /** On a phone, pressing a button leaves the focus in the text field. */
  function retainFieldFocus(event: MouseEvent): void {
    const isFieldPressed = event.target instanceof Element && event.target.matches(':read-write');
    if (store.getState() > 0 && !isFieldPressed) event.preventDefault();
  }

  display.subscribe(updateHeight);
  addEventListener('resize', updateHeight);
  addEventListener('focusin', updateHeight);
  // The next element receives the focus only after this event.
  addEventListener('focusout', () => setTimeout(updateHeight));
  addEventListener('mousedown', retainFieldFocus);
  // Removing the focused field dispatches no focus event.
  new MutationObserver(updateHeight).observe(document.body, { childList: true, subtree: true });
  return store;
}
