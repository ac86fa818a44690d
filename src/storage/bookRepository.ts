import type { BookDocument } from '@/domain/book';
import { syncPhrases } from '@/domain/phrases/syncPhrases';
import type { FileSystem } from '@/services/FileSystem';
import type { KeyValueStore } from '@/services/system';

import { deleteBookDirectory } from './bookDeletion';
import { type BookIndex, writeBookIndex } from './bookIndex';
import { validateChangedFields } from './bookSchema';
import { type BookSummary, summarizeBook } from './bookSummary';
import { getBookDirectory } from './fileLayout';
import { type LibraryListing, readLibrary } from './readLibrary';
import { readRevision, writeRevision } from './revisionFiles';
import {
  getUnreferencedPaths,
  readFallbackPaths,
  removeOrphanFiles,
  removeUnneededFiles,
} from './unreferencedFiles';

export interface StoredBook {
  document: BookDocument;
  summary: BookSummary;
}

/** `listBooks` comes first. After it, the caller runs one operation at a time for each book. */
export interface BookRepository {
  listBooks(): Promise<LibraryListing>;
  /**
   * Loads a book that this process has not loaded or saved yet. `isRestored` is true when its
   * newest revision was damaged.
   */
  loadBook(bookId: string): Promise<StoredBook & { isRestored: boolean }>;
  createBook(document: BookDocument): Promise<StoredBook>;
  /** Replaces `savedDocument`, which stays the stored state after a rejection. */
  saveBook(document: BookDocument, savedDocument: BookDocument): Promise<StoredBook>;
  deleteBook(bookId: string): Promise<void>;
  /** Removes those of `localPaths` that `savedDocument` does not refer to. */
  removeUnreferencedFiles(savedDocument: BookDocument, localPaths: string[]): Promise<void>;
}

/** True when the body has changed and has not been split again. */
function isAutosave(document: BookDocument, savedDocument: BookDocument): boolean {
  return (
    document.book.bodyRaw !== savedDocument.book.bodyRaw &&
    document.phraseSourceHash === savedDocument.phraseSourceHash
  );
}

export function createBookRepository(
  fileSystem: FileSystem,
  keyValueStore: KeyValueStore,
): BookRepository {
  let index: BookIndex = new Map();

  async function writeBook(document: BookDocument, fallbackRevision?: number): Promise<StoredBook> {
    const summary = summarizeBook(syncPhrases(document));
    const revision = await writeRevision(fileSystem, document, fallbackRevision);
    index.set(document.book.id, { revision, summary });
    await writeBookIndex(keyValueStore, index);
    return { document, summary };
  }

  /**
   * Splitting and matching for an exact summary would stall typing. The index entry is left stale
   * instead, until the editor's last save or the next start-up replaces it.
   */
  async function writeAutosave(document: BookDocument): Promise<StoredBook> {
    await writeRevision(fileSystem, document);
    return { document, summary: summarizeBook(document) };
  }

  return {
    async listBooks() {
      const library = await readLibrary(fileSystem, keyValueStore);
      index = library.index;
      return library.listing;
    },

    async loadBook(bookId) {
      const loaded = await readRevision(fileSystem, bookId);
      // Files that a failed clean-up leaves only take space until the next launch.
      await removeOrphanFiles(fileSystem, loaded.document).catch(() => undefined);
      const document = syncPhrases(loaded.document);
      if (document !== loaded.document || loaded.isFallback) {
        // A book must open on a full disk. After a failure, the next load gives the same document.
        await writeBook(document, loaded.revision).catch(() => undefined);
      }
      return { document, summary: summarizeBook(document), isRestored: loaded.isFallback };
    },

    async createBook(document) {
      validateChangedFields(document);
      await fileSystem.createDirectory(getBookDirectory(fileSystem, document.book.id));
      return writeBook(document);
    },

    async saveBook(document, savedDocument) {
      validateChangedFields(document, savedDocument);
      return isAutosave(document, savedDocument) ? writeAutosave(document) : writeBook(document);
    },

    async deleteBook(bookId) {
      await deleteBookDirectory(fileSystem, bookId);
      index.delete(bookId);
      await writeBookIndex(keyValueStore, index);
    },

    async removeUnreferencedFiles(savedDocument, localPaths) {
      const unreferencedPaths = getUnreferencedPaths(savedDocument, localPaths);
      if (unreferencedPaths.length === 0) return;
      const fallbackPaths = await readFallbackPaths(fileSystem, savedDocument.book.id);
      // Saving again replaces the fallback revision with one that does not need these files.
      if (unreferencedPaths.some((path) => fallbackPaths.has(path))) await writeBook(savedDocument);
      await removeUnneededFiles(fileSystem, savedDocument, unreferencedPaths);
    },
  };
}
