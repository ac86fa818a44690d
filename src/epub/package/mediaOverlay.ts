import { type ClipTiming, formatClockValue } from '@/epub/clipTiming';
import { getPhraseElementId, STORY_ID } from '@/page/markupNames';

import { HREFS } from './packagePaths';
import { EPUB_NAMESPACE, XML_DECLARATION } from './xmlDocuments';

function renderPar({ phraseIndex, clipBeginMs, clipEndMs }: ClipTiming): string {
  return (
    `<par id="par-${phraseIndex}">` +
    `<text src="${HREFS.textPage}#${getPhraseElementId(phraseIndex)}"/>` +
    `<audio src="${HREFS.audio}" clipBegin="${formatClockValue(clipBeginMs)}" clipEnd="${formatClockValue(clipEndMs)}"/>` +
    '</par>'
  );
}

/** Storyteller needs `epub:textref` on one `seq` around every `par`, and not on `body`. */
export function renderMediaOverlay(clipTimings: readonly ClipTiming[]): string {
  return `${XML_DECLARATION}
<smil xmlns="http://www.w3.org/ns/SMIL" xmlns:epub="${EPUB_NAMESPACE}" version="3.0">
<body>
<seq epub:textref="${HREFS.textPage}#${STORY_ID}" epub:type="bodymatter">
${clipTimings.map(renderPar).join('\n')}
</seq>
</body>
</smil>
`;
}
