import type { Book, BookDocument } from '@/domain/book';
import type { FileSystem } from '@/services/FileSystem';
import { createBookRepository } from '@/storage/bookRepository';

import { createFakeKeyValueStore } from '../fakeKeyValueStore';
import { createDraftDocument } from './bookDocuments';
import { writeClips } from './bookFiles';

/** Stores a book that a library store created afterwards finds. */
export async function saveDocument(fileSystem: FileSystem, document: BookDocument) {
  await createBookRepository(fileSystem, createFakeKeyValueStore()).createBook(document);
  return document;
}

export function saveDraftBook(fileSystem: FileSystem, fields?: Partial<Book>) {
  return saveDocument(fileSystem, createDraftDocument(fields));
}

export async function saveRecordedBook(fileSystem: FileSystem, fields?: Partial<Book>) {
  return saveDocument(fileSystem, await writeClips(fileSystem, createDraftDocument(fields)));
}
