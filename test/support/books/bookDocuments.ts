import type { Book, BookDocument } from '@/domain/book';
import { createBookDocument } from '@/domain/createBookDocument';
import { createUuid } from '@/domain/createUuid';
import { syncPhrases } from '@/domain/phrases/syncPhrases';

const CREATED_AT = '2026-03-01T09:00:00.000Z';

/** Returns a change for `updateBook` that sets `fields` and leaves the phrases as they are. */
export function setBookFields(fields: Partial<Book>) {
  return (document: BookDocument) => ({ ...document, book: { ...document.book, ...fields } });
}

/** By default the book has three spoken phrases: the title and two sentences. */
export function createDraftDocument(fields: Partial<Book> = {}): BookDocument {
  const document = createBookDocument({ id: createUuid(), title: 'さんぽ', createdAt: CREATED_AT });
  return syncPhrases(setBookFields({ bodyRaw: '今日は晴れ。公園へ行った。', ...fields })(document));
}
