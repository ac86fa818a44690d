import type { BookDocument, MediaItem } from '@/domain/book';
import { getFieldError } from '@/domain/bookFields';
import { getFieldSpans, replaceFieldSpans } from '@/domain/ruby/fieldSpans';

/** The stored book decides which items exist; the draft gives their order, line and description. */
function mergeMediaItems(storedItems: MediaItem[], draftItems: MediaItem[]): MediaItem[] {
  const inlineItems = storedItems
    .filter((item) => !item.isCover)
    .map((item) => {
      const draftItem = draftItems.find(({ id }) => id === item.id);
      if (!draftItem) return { ...item, order: draftItems.length + item.order };
      const { order, lineIndex, description } = draftItem;
      return { ...item, order, lineIndex, description };
    })
    .sort((left, right) => left.order - right.order)
    .map((item, order) => ({ ...item, order }));
  return [...storedItems.filter((item) => item.isCover), ...inlineItems];
}

/** Copies the editable parts of `draft`. Phrases, clips, files and the build record stay. */
export function mergeDraft(stored: BookDocument, draft: BookDocument): BookDocument {
  const { coverMediaId, updatedAt } = stored.book;
  return {
    ...stored,
    book: { ...draft.book, coverMediaId, updatedAt },
    rubySpans: draft.rubySpans,
    manualBoundaries: draft.manualBoundaries,
    mediaItems: mergeMediaItems(stored.mediaItems, draft.mediaItems),
  };
}

export function hasValidTitle({ book }: BookDocument): boolean {
  return getFieldError('title', book.title) === null;
}

/** Replaces an invalid author, or an invalid title and its ruby, with those of `fallback`. */
export function replaceInvalidFields(draft: BookDocument, fallback: BookDocument): BookDocument {
  const titleSource = hasValidTitle(draft) ? draft : fallback;
  const authorSource = getFieldError('author', draft.book.author) === null ? draft : fallback;
  if (titleSource === draft && authorSource === draft) return draft;
  const book = { ...draft.book, title: titleSource.book.title, author: authorSource.book.author };
  return replaceFieldSpans({ ...draft, book }, 'title', getFieldSpans(titleSource, 'title'));
}
