import type { StoredBook } from '@/storage/bookRepository';
import type { LibraryEntry } from '@/storage/bookSummary';

import type { LibraryContent } from './libraryState';

type Books = Pick<LibraryContent, 'entries' | 'documents'>;

/** ISO 8601 times sort as text. The id keeps the order of equal times stable across launches. */
function getSortKey(entry: LibraryEntry): string {
  return `${entry.isReadable ? entry.summary.updatedAt : ''} ${entry.id}`;
}

export function sortEntries(entries: LibraryEntry[]): LibraryEntry[] {
  return [...entries].sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
}

export function replaceEntry(entries: LibraryEntry[], entry: LibraryEntry): LibraryEntry[] {
  return sortEntries([entry, ...entries.filter(({ id }) => id !== entry.id)]);
}

export function putBook(books: Books, { document, summary }: StoredBook): Books {
  const { id } = document.book;
  return {
    entries: replaceEntry(books.entries, { id, isReadable: true, summary }),
    documents: { ...books.documents, [id]: document },
  };
}

export function omitBook(books: Books, bookId: string): Books {
  return {
    entries: books.entries.filter(({ id }) => id !== bookId),
    documents: Object.fromEntries(Object.entries(books.documents).filter(([id]) => id !== bookId)),
  };
}
