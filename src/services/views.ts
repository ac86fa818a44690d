import type { Ref } from 'react';

export interface WebPageHandle {
  /** Runs `source` in the page. It is lost when the page has not loaded yet. */
  runScript(source: string): void;
  /** Directs hardware key events to the page. */
  requestFocus(): void;
}

/**
 * Fills its parent with a local page, which can load any file under the document directory. The
 * view loads the page again when its content process ends.
 */
export interface WebPageViewProps {
  ref?: Ref<WebPageHandle>;
  /** From FileSystem.getFileUrl. New content needs a new URL. */
  url: string;
  backgroundColor: string;
  accessibilityLabel: string;
  /** Receives the argument of the page's `window.ReactNativeWebView.postMessage`. */
  onMessage(data: string): void;
  onLoadError(): void;
}

/** Fills its parent and plays at once, with the system controls. Never mounted during a capture. */
export interface VideoViewProps {
  url: string;
  accessibilityLabel: string;
  onEnd(): void;
  onLoadError(): void;
}
