import type { BookDocument } from '@/domain/book';
import { renderAppPage } from '@/epub/markup/appPage';
import { type NarratedBodyOptions, renderNarratedBody } from '@/epub/markup/narratedBodyMarkup';
import type { FontUrls } from '@/epub/style/stylesheet';
import { PLAYER_SCRIPT } from '@/page/generated/playerScript';
import { PLAYER_IDS } from '@/page/markupNames';

import { type PageThemeName, renderThemeDeclarations } from './pageThemes';

export interface PreviewPageOptions extends NarratedBodyOptions {
  fontUrls: FontUrls;
  themeName: PageThemeName;
}

/** Pauses the narration and the video of a loaded Preview page. */
export const PAUSE_PLAYBACK_SCRIPT =
  "document.querySelectorAll('audio, video').forEach((element) => element.pause());";

/** Posts `ready` after each load, then `playing` or `paused` for the narration and video together. */
const POST_STATE_SCRIPT = `
function postPlaybackState() {
  const isPaused = [...document.querySelectorAll('audio, video')].every((element) => element.paused);
  window.ReactNativeWebView?.postMessage(isPaused ? 'paused' : 'playing');
}
addEventListener('play', postPlaybackState, { capture: true });
addEventListener('pause', postPlaybackState, { capture: true });
window.ReactNativeWebView?.postMessage('ready');`;

/** The book cannot pin its controls, since it knows neither the page colour nor the layout. */
const STICKY_PLAYER_RULES = `
html { scroll-padding-block-start: 80px; }
body, main, #${PLAYER_IDS.root} { background-color: inherit; }
#${PLAYER_IDS.root} { position: sticky; inset-block-start: 0; z-index: 1; padding-block: 10px; margin-block: -10px 0; }`;

/** Renders the EPUB's text page, with the same markup and player, as an HTML document. */
export function renderPreviewPage(document: BookDocument, options: PreviewPageOptions): string {
  return renderAppPage(document, {
    fontUrls: options.fontUrls,
    css: `html { ${renderThemeDeclarations(options.themeName)} }${STICKY_PLAYER_RULES}`,
    bodyMarkup: renderNarratedBody(document, options),
    script: PLAYER_SCRIPT + POST_STATE_SCRIPT,
  });
}
