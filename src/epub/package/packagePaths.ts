import type { BookDocument, MediaItem } from '@/domain/book';
import { getBookLanguage } from '@/domain/bookLanguage';
import { getCoverItem, getInlineMediaItems } from '@/domain/mediaItems';
import { getPhraseLanguage } from '@/epub/phraseLanguage';
import { FILE_EXTENSIONS } from '@/media/mediaTypes';

const CONTENT_DIRECTORY = 'EPUB';

/** Relative to the content directory. Documents sit directly in it, so an href works from each. */
export const HREFS = {
  packageDocument: 'package.opf',
  navigation: 'nav.xhtml',
  coverPage: 'cover.xhtml',
  coverStylesheet: 'cover.css',
  textPage: 'text.xhtml',
  textStylesheet: 'text.css',
  overlay: 'text.smil',
  audio: 'audio/narration.m4a',
  font: 'fonts/Andika.ttf',
};

export function getEntryPath(href: string): string {
  return `${CONTENT_DIRECTORY}/${href}`;
}

export function getManifestId(item: MediaItem): string {
  return item.isCover ? 'cover-image' : `${item.kind}-${item.order + 1}`;
}

export function getMediaHref(item: MediaItem): string {
  return `media/${getManifestId(item)}.${FILE_EXTENSIONS[item.mediaType]}`;
}

/** Returns the items that a page shows: the cover picture, then the others in order. */
export function getPackagedMediaItems(document: BookDocument): MediaItem[] {
  const coverItem = getCoverItem(document);
  return [...(coverItem ? [coverItem] : []), ...getInlineMediaItems(document)];
}

/** The Japanese font would add 4.5 MB to each book, so only English text gets an embedded one. */
export function hasEmbeddedFont({ book, phrases }: BookDocument): boolean {
  const language = getBookLanguage(book);
  return (
    language === 'en' || phrases.some((phrase) => getPhraseLanguage(phrase, language) === 'en')
  );
}
