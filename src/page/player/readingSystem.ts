import { OVERLAY_ACTIVE_CLASS } from '@/page/markupNames';

interface EpubReadingSystem {
  name?: string;
  layoutStyle?: string;
}

const THORIUM_ROOT_CLASS = /(^|\s)r2-mo-/;
const CALIBRE_NAME = /calibre/i;

export function getReadingSystem(): EpubReadingSystem {
  return (navigator as { epubReadingSystem?: EpubReadingSystem }).epubReadingSystem ?? {};
}

/** True in the reading systems that start their own Media Overlays playback from a tap on text. */
export function hasOverlayPlayer(): boolean {
  return (
    THORIUM_ROOT_CLASS.test(document.documentElement.className) ||
    CALIBRE_NAME.test(getReadingSystem().name ?? '')
  );
}

export function isOverlayActive(): boolean {
  return document.getElementsByClassName(OVERLAY_ACTIVE_CLASS).length > 0;
}

/** Calls `onChange` now, and whenever either of the conditions above may have changed. */
export function observeReadingSystem(onChange: () => void): void {
  new MutationObserver(onChange).observe(document.documentElement, {
    attributeFilter: ['class'],
    subtree: true,
  });
  // A reading system can define epubReadingSystem after the page's inline scripts have run.
  addEventListener('load', onChange);
  onChange();
}
