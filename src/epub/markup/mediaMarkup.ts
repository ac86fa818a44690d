import type { MediaItem, WritingDirection } from '@/domain/book';
import { isBlankText } from '@/domain/text/characters';
import { MEDIA_CLASS, MEDIA_CONTENT_CLASS } from '@/page/markupNames';

import { escapeXml } from './escapeXml';

/** A figure's limits across the lines, which leave room for text on its page. */
const MAX_FIGURE_HEIGHT_VH = 56;
const MAX_FIGURE_WIDTH_VW = 64;

/** Returns unescaped text. An empty label would hide the item from screen readers. */
export function getMediaLabel(mediaItem: MediaItem, neutralLabel: string): string {
  return isBlankText(mediaItem.description) ? neutralLabel : mediaItem.description.trim();
}

function getWidthForHeight(mediaItem: MediaItem, heightVh: number): string {
  return `${((heightVh * mediaItem.width) / mediaItem.height).toFixed(1)}vh`;
}

function getHeightForWidth(mediaItem: MediaItem, widthVw: number): string {
  return `${((widthVw * mediaItem.height) / mediaItem.width).toFixed(1)}vw`;
}

/** The pixel size lets the page reserve the item's box before the file has loaded. */
export function renderMediaAttributes({ width, height }: MediaItem, url: string): string {
  return `class="${MEDIA_CONTENT_CLASS}" src="${escapeXml(url)}" width="${width}" height="${height}"`;
}

export function renderPicture(picture: MediaItem, url: string, label: string): string {
  return `<img ${renderMediaAttributes(picture, url)} alt="${escapeXml(label)}"/>`;
}

/** Sets only the size along the line, so the content keeps its aspect ratio without letterboxing. */
export function renderFigure(
  mediaItem: MediaItem,
  direction: WritingDirection,
  contentMarkup: string,
): string {
  const style =
    direction === 'vertical'
      ? `height: ${getHeightForWidth(mediaItem, MAX_FIGURE_WIDTH_VW)}`
      : `width: ${getWidthForHeight(mediaItem, MAX_FIGURE_HEIGHT_VH)}`;
  return `<figure class="${MEDIA_CLASS}" style="${style}">${contentMarkup}</figure>`;
}
