import type { BookDocument, MediaItem } from './book';
import { groupItems } from './groupItems';
import { clampLineIndex } from './imageLine';
import { getInlineMediaItems } from './mediaItems';

/**
 * Maps each paragraphIndex to the items shown after that paragraph, in the author's order.
 * A line index past the end of a shortened text is clamped, so no item disappears.
 */
export function getMediaItemsByParagraph(document: BookDocument): Map<number, MediaItem[]> {
  const { book } = document;
  return groupItems(getInlineMediaItems(document), (item) =>
    clampLineIndex(book, item.lineIndex ?? book.imageLineIndex),
  );
}
