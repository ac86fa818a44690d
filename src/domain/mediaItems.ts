import type { BookDocument, MediaItem, MediaKind } from './book';
import type { EditResult } from './editResult';
import { clampLineIndex } from './imageLine';

/** Pictures and video together; the cover is not counted. */
export const MAX_MEDIA_ITEM_COUNT = 5;

const H264_SAMPLE_ENTRY_TYPES = ['avc1', 'avc3'];

export type MediaRefusal = 'limitReached' | 'secondVideo';

/** An imported file that has no position in a book yet. */
export type MediaFile = Omit<MediaItem, 'order' | 'isCover' | 'lineIndex' | 'description'>;

/** Returns the items that appear in the text, in the author's order. */
export function getInlineMediaItems(document: BookDocument): MediaItem[] {
  return document.mediaItems
    .filter((item) => !item.isCover)
    .sort((left, right) => left.order - right.order);
}

export function getCoverItem(document: BookDocument): MediaItem | null {
  return document.mediaItems.find((item) => item.id === document.book.coverMediaId) ?? null;
}

/** Returns why an item of `kind` cannot be added, or null when it can. */
export function getMediaRefusal(document: BookDocument, kind: MediaKind): MediaRefusal | null {
  const items = getInlineMediaItems(document);
  if (kind === 'video' && items.some((item) => item.kind === 'video')) return 'secondVideo';
  return items.length >= MAX_MEDIA_ITEM_COUNT ? 'limitReached' : null;
}

/** True for a video that is not H.264, which some reading apps cannot play. */
export function hasUncommonCodec(item: MediaItem): boolean {
  return item.kind === 'video' && !H264_SAMPLE_ENTRY_TYPES.includes(item.videoCodec ?? '');
}

function createMediaItem(file: MediaFile): MediaItem {
  return { ...file, order: 0, isCover: false, lineIndex: null, description: '' };
}

function replaceMediaItems(
  document: BookDocument,
  coverItem: MediaItem | null,
  inlineItems: MediaItem[],
): BookDocument {
  const orderedItems = inlineItems.map((item, order) => ({ ...item, order }));
  return {
    ...document,
    book: { ...document.book, coverMediaId: coverItem?.id ?? null },
    mediaItems: coverItem ? [coverItem, ...orderedItems] : orderedItems,
  };
}

function updateMediaItem(
  document: BookDocument,
  itemId: string,
  changes: Partial<MediaItem>,
): BookDocument {
  const mediaItems = document.mediaItems.map((item) =>
    item.id === itemId ? { ...item, ...changes } : item,
  );
  return { ...document, mediaItems };
}

export function addMediaItem(document: BookDocument, file: MediaFile): EditResult<MediaRefusal> {
  const reason = getMediaRefusal(document, file.kind);
  if (reason) return { isAccepted: false, reason };
  const items = [...getInlineMediaItems(document), createMediaItem(file)];
  return { isAccepted: true, document: replaceMediaItems(document, getCoverItem(document), items) };
}

/** Sets the cover, replacing any previous one. */
export function setCoverItem(document: BookDocument, file: MediaFile): BookDocument {
  if (file.kind !== 'image') throw new TypeError(`cover kind must be image, got ${file.kind}`);
  const coverItem = { ...createMediaItem(file), isCover: true };
  return replaceMediaItems(document, coverItem, getInlineMediaItems(document));
}

/** Removes an inline item or the cover. The caller deletes the file after saving. */
export function removeMediaItem(document: BookDocument, itemId: string): BookDocument {
  const coverItem = itemId === document.book.coverMediaId ? null : getCoverItem(document);
  const items = getInlineMediaItems(document).filter((item) => item.id !== itemId);
  return replaceMediaItems(document, coverItem, items);
}

/** Moves an inline item to `targetOrder`, clamped to the ends of the list. */
export function moveMediaItem(
  document: BookDocument,
  itemId: string,
  targetOrder: number,
): BookDocument {
  const items = getInlineMediaItems(document);
  const movedItem = items.find((item) => item.id === itemId);
  if (!movedItem || movedItem.order === targetOrder) return document;
  const reorderedItems = items.filter((item) => item !== movedItem);
  reorderedItems.splice(Math.max(0, targetOrder), 0, movedItem);
  return replaceMediaItems(document, getCoverItem(document), reorderedItems);
}

export function setMediaDescription(
  document: BookDocument,
  itemId: string,
  description: string,
): BookDocument {
  return updateMediaItem(document, itemId, { description });
}

/** Gives an item its own line, or makes it follow Book.imageLineIndex when `lineIndex` is null. */
export function setMediaLineIndex(
  document: BookDocument,
  itemId: string,
  lineIndex: number | null,
): BookDocument {
  return updateMediaItem(document, itemId, {
    lineIndex: lineIndex === null ? null : clampLineIndex(document.book, lineIndex),
  });
}
