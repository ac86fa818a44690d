import type { BookDocument } from '@/domain/book';
import type { ClipTiming } from '@/epub/clipTiming';
import { renderNarratedBody } from '@/epub/markup/narratedBodyMarkup';
import { PLAYER_SCRIPT } from '@/page/generated/playerScript';

import { getMediaHref, HREFS } from './packagePaths';
import { renderXhtmlDocument } from './xmlDocuments';

/** The player script is inline, because some reading systems block external scripts. */
export function renderTextPage(document: BookDocument, clipTimings: readonly ClipTiming[]): string {
  const options = { clipTimings, audioUrl: HREFS.audio, getMediaUrl: getMediaHref };
  const bodyMarkup = `${renderNarratedBody(document, options)}
<script>//<![CDATA[
${PLAYER_SCRIPT}
//]]></script>`;
  return renderXhtmlDocument(document.book, bodyMarkup, HREFS.textStylesheet);
}
