import type { BookDocument, MediaItem } from '@/domain/book';
import { type ClipTiming, getNarrationDurationMs } from '@/epub/clipTiming';
import { renderCoverStylesheet } from '@/epub/style/coverStylesheet';
import { renderStylesheet } from '@/epub/style/stylesheet';
import type { BookFontFileName } from '@/services/system';

import { CONTAINER_PATH, CONTAINER_XML } from './container';
import { renderCoverPage } from './coverPage';
import { renderMediaOverlay } from './mediaOverlay';
import { renderNavigationDocument } from './navigationDocument';
import { renderPackageDocument } from './packageDocument';
import {
  getEntryPath,
  getMediaHref,
  getPackagedMediaItems,
  hasEmbeddedFont,
  HREFS,
} from './packagePaths';
import { renderTextPage } from './textPage';

/** Every zip entry except `mimetype`. Each `path` is an ASCII entry name. */
export interface PackageEntries {
  textEntries: { path: string; text: string }[];
  /** The entry for the concatenated narration M4A. */
  audioPath: string;
  mediaEntries: { path: string; mediaItem: MediaItem }[];
  fontEntries: { path: string; fileName: BookFontFileName }[];
}

/** `clipTimings` has one item for each spoken phrase, in reading order. */
export function createPackageEntries(
  document: BookDocument,
  clipTimings: readonly ClipTiming[],
  modifiedAt: Date,
): PackageEntries {
  const hasFont = hasEmbeddedFont(document);
  const fontUrls = hasFont ? { andika: HREFS.font } : {};
  const durationMs = getNarrationDurationMs(clipTimings);
  const textByHref = {
    [HREFS.packageDocument]: renderPackageDocument(document, durationMs, modifiedAt),
    [HREFS.navigation]: renderNavigationDocument(document),
    [HREFS.textPage]: renderTextPage(document, clipTimings),
    [HREFS.textStylesheet]: renderStylesheet(document, fontUrls),
    [HREFS.overlay]: renderMediaOverlay(clipTimings),
    [HREFS.coverPage]: renderCoverPage(document),
    [HREFS.coverStylesheet]: renderCoverStylesheet(document, fontUrls),
  };
  return {
    textEntries: [
      { path: CONTAINER_PATH, text: CONTAINER_XML },
      ...Object.entries(textByHref).map(([href, text]) => ({ path: getEntryPath(href), text })),
    ],
    audioPath: getEntryPath(HREFS.audio),
    mediaEntries: getPackagedMediaItems(document).map((mediaItem) => ({
      path: getEntryPath(getMediaHref(mediaItem)),
      mediaItem,
    })),
    fontEntries: hasFont ? [{ path: getEntryPath(HREFS.font), fileName: 'Andika.ttf' }] : [],
  };
}
