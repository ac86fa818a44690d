import type { BookDocument } from '@/domain/book';
import { isBlankText } from '@/domain/text/characters';
import { getBookLabels } from '@/epub/bookLabels';

import { getPackagedMediaItems } from './packagePaths';

/** Returns the schema.org properties and values that are true of this book. */
export function getAccessibilityMetadata(document: BookDocument): Record<string, string[]> {
  const labels = getBookLabels(document.book);
  const mediaItems = getPackagedMediaItems(document);
  const pictures = mediaItems.filter((item) => item.kind === 'image');
  const hasVideo = mediaItems.some((item) => item.kind === 'video');
  // A GIF can be animated, so it can flash like a video.
  const hasGif = pictures.some((picture) => picture.mediaType === 'image/gif');
  const hasUndescribedPicture = pictures.some((picture) => isBlankText(picture.description));
  const hasAlternativeText = pictures.length > 0 && !hasUndescribedPicture;
  const hasRuby = document.rubySpans.length > 0;

  const sufficientModes = [
    'textual',
    ...includeIf(hasUndescribedPicture || hasVideo, 'visual'),
    ...includeIf(hasVideo, 'auditory'),
  ];
  const summarySentences = [
    labels.narrationSummary,
    ...includeIf(hasRuby, labels.rubySummary),
    ...includeIf(hasAlternativeText, labels.describedPicturesSummary),
    ...includeIf(hasUndescribedPicture, labels.undescribedPicturesSummary),
    ...includeIf(hasVideo, labels.videoSummary),
  ];
  return {
    'schema:accessMode': [
      'textual',
      ...includeIf(mediaItems.length > 0, 'visual'),
      ...includeIf(hasVideo, 'auditory'),
    ],
    'schema:accessModeSufficient': [sufficientModes.join(',')],
    'schema:accessibilityFeature': [
      'synchronizedAudioText',
      'tableOfContents',
      'readingOrder',
      ...includeIf(hasAlternativeText, 'alternativeText'),
      ...includeIf(hasRuby, 'rubyAnnotations'),
    ],
    'schema:accessibilityHazard': [hasVideo || hasGif ? 'unknown' : 'none'],
    'schema:accessibilitySummary': [summarySentences.join(' ')],
  };
}

function includeIf(isIncluded: boolean, value: string): string[] {
  return isIncluded ? [value] : [];
}
