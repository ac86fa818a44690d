import type { TFunction } from 'i18next';

import type { BookDocument, MediaItem } from '@/domain/book';
import { renderAppPage } from '@/epub/markup/appPage';
import { renderBodyMarkup } from '@/epub/markup/bodyMarkup';
import { escapeXml } from '@/epub/markup/escapeXml';
import type { FontUrls } from '@/epub/style/stylesheet';
import { formatDuration } from '@/i18n/formatters';
import { RECORDING_SCRIPT } from '@/page/generated/recordingScript';
import { MEDIA_CONTENT_CLASS } from '@/page/markupNames';
import {
  MISSING_PICTURE_CLASS,
  MISSING_PICTURE_TEMPLATE_ID,
  SILENT_FLAG,
  UNRECORDED_FLAG,
  VIDEO_TILE_CLASS,
} from '@/page/recording/protocol';

import { RECORDING_STYLESHEET } from './recordingStylesheet';

const PLAY_ICON =
  '<svg width="56" height="56" aria-hidden="true"><circle cx="28" cy="28" r="28"/><path d="M22 17l18 11-18 11z"/></svg>';
const MISSING_PICTURE_ICON =
  '<svg width="32" height="32" fill="none" stroke="currentColor" stroke-width="2" aria-hidden="true"><rect x="3" y="5" width="26" height="22" rx="4"/><circle cx="21" cy="12" r="2"/><path d="M3 23l9-9 13 13"/></svg>';

interface RecordingPageOptions {
  t: TFunction;
  fontUrls: FontUrls;
  getMediaUrl(mediaItem: MediaItem): string;
}

function renderVideoTile(video: MediaItem, label: string): string {
  const attributes = `class="${MEDIA_CONTENT_CLASS} ${VIDEO_TILE_CLASS}" aria-label="${escapeXml(label)}"`;
  return `<button type="button" ${attributes}>${PLAY_ICON}${formatDuration(video.durationMs ?? 0)}</button>`;
}

function renderMissingPictureTemplate(message: string): string {
  const placeholder = `<div class="${MEDIA_CONTENT_CLASS} ${MISSING_PICTURE_CLASS}">${MISSING_PICTURE_ICON}${escapeXml(message)}</div>`;
  return `<template id="${MISSING_PICTURE_TEMPLATE_ID}">${placeholder}</template>`;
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
    renderMissingPictureTemplate(t('recording.missingPicture')),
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
