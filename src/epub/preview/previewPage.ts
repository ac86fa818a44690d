import type { BookDocument } from '@/domain/book';
import { renderAppPage } from '@/epub/markup/appPage';
import { type NarratedBodyOptions, renderNarratedBody } from '@/epub/markup/narratedBodyMarkup';
import type { FontUrls } from '@/epub/style/stylesheet';
import { PLAYER_SCRIPT } from '@/page/generated/playerScript';

import { type PageThemeName, renderThemeDeclarations } from './pageThemes';

export interface PreviewPageOptions extends NarratedBodyOptions {
  fontUrls: FontUrls;
  themeName: PageThemeName;
}

/** Pauses the narration and the video of a loaded Preview page. */
export const PAUSE_PLAYBACK_SCRIPT =
  "document.querySelectorAll('audio, video').forEach((element) => element.pause());";

/** Renders the EPUB's text page, with the same markup and player, as an HTML document. */
export function renderPreviewPage(document: BookDocument, options: PreviewPageOptions): string {
  return renderAppPage(document, {
    fontUrls: options.fontUrls,
    css: `html { ${renderThemeDeclarations(options.themeName)} }`,
    bodyMarkup: renderNarratedBody(document, options),
    script: PLAYER_SCRIPT,
  });
}
