import type { TFunction } from 'i18next';

import type { BookDocument, MediaItem } from '@/domain/book';
import { renderAppPage } from '@/epub/markup/appPage';
import { renderBodyMarkup } from '@/epub/markup/bodyMarkup';
import { escapeXml } from '@/epub/markup/escapeXml';
import type { FontUrls } from '@/epub/style/stylesheet';
import { formatDuration } from '@/i18n/formatters';
import { RECORDING_SCRIPT } from '@/page/generated/recordingScript';
import { MEDIA_CONTENT_CLASS } from '@/page/markupNames';
import { SILENT_FLAG, UNRECORDED_FLAG, VIDEO_TILE_CLASS } from '@/page/recording/protocol';

import { RECORDING_STYLESHEET } from './recordingStylesheet';

const PLAY_ICON =
  '<svg width="56" height="56" aria-hidden="true"><circle cx="28" cy="28" r="28"/><path d="M22 17l18 11-18 11z"/></svg>';

interface RecordingPageOptions {
  t: TFunction;
  fontUrls: FontUrls;
  getMediaUrl(mediaItem: MediaItem): string;
}

function renderVideoTile(video: MediaItem, label: string): string {
  const attributes = `class="${MEDIA_CONTENT_CLASS} ${VIDEO_TILE_CLASS}" aria-label="${escapeXml(label)}"`;
  return `<button type="button" ${attributes}>${PLAY_ICON}${formatDuration(video.durationMs ?? 0)}</button>`;
}

function renderFlagDescription(flag: string, description: string): string {
  return `<span id="${flag}" hidden>${escapeXml(description)}</span>`;
}

/** Renders the book's own markup and stylesheet. The result does not depend on the clips. */
export function renderRecordingPage(
  document: BookDocument,
  { t, fontUrls, getMediaUrl }: RecordingPageOptions,
): string {
  const bodyMarkup = [
    renderBodyMarkup(document, {
      getMediaUrl,
      renderVideo: (video) =>
        renderVideoTile(video, `${t('recording.video.play')} ${video.description}`.trim()),
    }),
    renderFlagDescription(UNRECORDED_FLAG, t('common.clipState.unrecorded')),
    renderFlagDescription(SILENT_FLAG, t('common.clipState.silent')),
  ].join('');
  return renderAppPage(document, {
    fontUrls,
    css: RECORDING_STYLESHEET,
    bodyMarkup,
    script: RECORDING_SCRIPT,
  });
}
