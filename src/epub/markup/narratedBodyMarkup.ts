import type { BookDocument, MediaItem } from '@/domain/book';
import { getBookLabels } from '@/epub/bookLabels';
import type { ClipTiming } from '@/epub/clipTiming';
import { PLAYER_IDS } from '@/page/markupNames';

import { renderBodyMarkup } from './bodyMarkup';
import { escapeXml } from './escapeXml';
import { renderMediaAttributes } from './mediaMarkup';
import { renderPlayerMarkup } from './playerMarkup';

export interface NarratedBodyOptions {
  clipTimings: readonly ClipTiming[];
  audioUrl: string;
  getMediaUrl(mediaItem: MediaItem): string;
}

/** Renders the markup that the player script drives, for the EPUB's text page and for Preview. */
export function renderNarratedBody(
  document: BookDocument,
  { clipTimings, audioUrl, getMediaUrl }: NarratedBodyOptions,
): string {
  const labels = getBookLabels(document.book);

  function renderVideo(video: MediaItem, label: string): string {
    return (
      `<video ${renderMediaAttributes(video, getMediaUrl(video))} aria-label="${escapeXml(label)}"` +
      ` controls="controls" playsinline="" preload="metadata">${labels.videoFallback}</video>` +
      `<p id="${PLAYER_IDS.videoFallback}" class="fallback" hidden="hidden">${labels.videoFallback}</p>`
    );
  }

  return `${renderPlayerMarkup(clipTimings, audioUrl, labels)}
${renderBodyMarkup(document, { getMediaUrl, renderVideo })}`;
}
