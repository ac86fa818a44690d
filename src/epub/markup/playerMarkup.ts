import type { BookLabels } from '@/epub/bookLabels';
import { type ClipTiming, formatSeconds, getNarrationDurationMs } from '@/epub/clipTiming';
import { CLIP_BOUNDARIES_ATTRIBUTE, PLAYER_IDS } from '@/page/markupNames';

import { escapeXml } from './escapeXml';

/** Filled shapes in a 24 × 24 box. */
const ICON_PATHS = {
  play: 'M7 4.5v15L19.5 12z',
  pause: 'M6.5 5h3v14h-3zM14.5 5h3v14h-3z',
  turtle:
    'M1 15l2-1.5a6.5 6.5 0 0 1 13 0l2.5-1a2 2 0 1 1 2 1L18 15zM5 16l-.5 2.5h1.5l.5-2.5zM12.5 16l.5 2.5h1.5L14 16z',
  step: 'M5 5.5v13L15 12zM18.5 5.5h1v13h-1z',
};

function renderButtonFace(iconName: keyof typeof ICON_PATHS, label: string): string {
  return (
    `<span class="button-face ${iconName}-face">` +
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" aria-hidden="true">' +
    `<path d="${ICON_PATHS[iconName]}"/></svg>${label}</span>`
  );
}

/** Shows a plain audio control. The player script replaces it with the buttons. */
export function renderPlayerMarkup(
  clipTimings: readonly ClipTiming[],
  audioUrl: string,
  labels: BookLabels,
): string {
  const clipBoundaries = clipTimings
    .map((timing) => timing.clipBeginMs)
    .concat(getNarrationDurationMs(clipTimings))
    .map(formatSeconds)
    .join(' ');
  return `<div id="${PLAYER_IDS.root}" role="group" aria-label="${labels.player}">
<audio id="${PLAYER_IDS.audio}" src="${escapeXml(audioUrl)}" controls="controls" preload="metadata" ${CLIP_BOUNDARIES_ATTRIBUTE}="${clipBoundaries}">${labels.audioFallback}</audio>
<div id="${PLAYER_IDS.controls}" hidden="hidden">
<button id="${PLAYER_IDS.playButton}" type="button">${renderButtonFace('play', labels.play)}${renderButtonFace('pause', labels.pause)}</button>
<button id="${PLAYER_IDS.slowButton}" type="button" aria-pressed="false">${renderButtonFace('turtle', labels.slow)}</button>
<button id="${PLAYER_IDS.oneByOneButton}" type="button" aria-pressed="false">${renderButtonFace('step', labels.oneByOne)}</button>
</div>
<p id="${PLAYER_IDS.audioFallback}" class="fallback" role="alert" hidden="hidden">${labels.audioFallback}</p>
</div>`;
}
