import { JSDOM, VirtualConsole, type DOMWindow } from 'jsdom';

/** jsdom has no layout, so there is nothing to scroll, no font loads and no media query matches. */
function addLayoutApis(window: DOMWindow) {
  Object.assign(window, { matchMedia: () => ({ matches: false }), scrollBy() {}, scrollTo() {} });
  Object.assign(window.Element.prototype, { scrollIntoView() {} });
  Object.assign(window.document, { fonts: { ready: Promise.resolve() } });
}

/** Media elements change state and dispatch events, but their time does not advance. */
function addPlaybackApis(window: DOMWindow) {
  function setPaused(element: HTMLMediaElement, isPaused: boolean) {
    if (element.paused === isPaused) return;
    Object.defineProperty(element, 'paused', { value: isPaused, configurable: true });
    element.dispatchEvent(new window.Event(isPaused ? 'pause' : 'play'));
  }

  window.HTMLMediaElement.prototype.play = async function play() {
    setPaused(this, false);
  };
  window.HTMLMediaElement.prototype.pause = function pause() {
    setPaused(this, true);
  };
}

/** jsdom drops a whole stylesheet that has a container query, but ignores a media query. */
function replaceContainerQueries(markup: string) {
  return markup.replace(/^@container /gm, '@media ');
}

/** jsdom catches the exceptions of page scripts. Thrown again outside it, they fail the test. */
function rethrowPageError(error: Error) {
  queueMicrotask(() => {
    throw error;
  });
}

/** Parses `markup` and runs its scripts, with the message bridge of a phone's web view. */
export function loadPage(markup: string, url: string, onMessage: (data: string) => void) {
  const { window } = new JSDOM(replaceContainerQueries(markup), {
    virtualConsole: new VirtualConsole().on('jsdomError', rethrowPageError),
    url,
    runScripts: 'dangerously',
    pretendToBeVisual: true,
    beforeParse(pageWindow) {
      addLayoutApis(pageWindow);
      addPlaybackApis(pageWindow);
      // The bridge is asynchronous on a phone too.
      pageWindow.ReactNativeWebView = {
        postMessage: (data: string) => queueMicrotask(() => onMessage(data)),
      };
    },
  });
  return window;
}
