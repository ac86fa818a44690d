import type { Clock } from '@/services/system';
import { getFailureReason } from '@/storage/BookAccessError';
import type { BookRepository, StoredBook } from '@/storage/bookRepository';

import { applyEditTime } from './editTime';
import { createKeyedQueue } from './keyedQueue';
import { omitBook, putBook, replaceEntry, sortEntries } from './libraryContent';
import type {
  BookActions,
  LibraryContent,
  OpenResult,
  ReadResult,
  SaveResult,
} from './libraryState';

const STORAGE_FAILURE = { outcome: 'failed', reason: 'storage' } as const;

export function createBookActions(
  repository: BookRepository,
  clock: Clock,
  getState: () => LibraryContent,
  setState: (change: Partial<LibraryContent>) => void,
): BookActions {
  const enqueue = createKeyedQueue();
  const deletedBookIds = new Set<string>();
  const unreportedRestoreIds = new Set<string>();
  let libraryLoad: Promise<void> | undefined;

  async function readEntries(): Promise<void> {
    setState({ loadStatus: 'loading' });
    try {
      const { entries, captureBookIds } = await repository.listBooks();
      setState({ loadStatus: 'loaded', entries: sortEntries(entries), captureBookIds });
    } catch {
      libraryLoad = undefined;
      setState({ loadStatus: 'failed' });
    }
  }

  function loadLibrary(): Promise<void> {
    libraryLoad ??= readEntries();
    return libraryLoad;
  }

  /** Loading the library removes temporary files, so no task starts before it has finished. */
  function runBookTask<Result>(
    bookId: string,
    task: () => Promise<Result>,
  ): Promise<Result | typeof STORAGE_FAILURE> {
    return enqueue(bookId, async () => {
      await loadLibrary();
      return getState().loadStatus === 'loaded' ? task() : STORAGE_FAILURE;
    });
  }

  function hasEntry(bookId: string): boolean {
    return getState().entries.some((entry) => entry.id === bookId);
  }

  async function readDocument(bookId: string): Promise<ReadResult> {
    const document = getState().documents[bookId];
    if (document) return { outcome: 'opened', document };
    if (!hasEntry(bookId)) return { outcome: 'failed', reason: 'missing' };
    try {
      const loaded = await repository.loadBook(bookId);
      setState(putBook(getState(), loaded));
      if (loaded.isRestored) unreportedRestoreIds.add(bookId);
      return { outcome: 'opened', document: loaded.document };
    } catch (error) {
      const reason = getFailureReason(error);
      if (reason === 'storage') return STORAGE_FAILURE;
      const entry = { id: bookId, isReadable: false, reason } as const;
      setState({ entries: replaceEntry(getState().entries, entry) });
      return { outcome: 'failed', reason };
    }
  }

  async function openDocument(bookId: string): Promise<OpenResult> {
    const result = await readDocument(bookId);
    if (result.outcome === 'failed') return result;
    return { ...result, isRestored: unreportedRestoreIds.delete(bookId) };
  }

  async function publishSave(save: Promise<StoredBook>): Promise<SaveResult> {
    const storedBook = await save.catch(() => null);
    if (!storedBook) return STORAGE_FAILURE;
    setState(putBook(getState(), storedBook));
    return { outcome: 'saved', document: storedBook.document };
  }

  const changeDocument: BookActions['updateBook'] = async (bookId, change) => {
    const opened = await readDocument(bookId);
    if (opened.outcome === 'failed') return opened;
    const changedDocument = change(opened.document);
    if (changedDocument === opened.document) return { outcome: 'saved', document: opened.document };
    const document = applyEditTime(changedDocument, opened.document, clock.getDate());
    return publishSave(repository.saveBook(document, opened.document));
  };

  async function removeFiles(bookId: string, localPaths: string[]): Promise<void> {
    // An operation that outlived the deletion may have created the book directory again.
    if (deletedBookIds.has(bookId)) return repository.deleteBook(bookId);
    const opened = await readDocument(bookId);
    if (opened.outcome === 'failed') return;
    await repository.removeUnreferencedFiles(opened.document, localPaths);
  }

  return {
    loadLibrary,
    openBook: (bookId) => runBookTask(bookId, () => openDocument(bookId)),
    readBook: (bookId) => runBookTask(bookId, () => readDocument(bookId)),
    updateBook: (bookId, change) => runBookTask(bookId, () => changeDocument(bookId, change)),

    createBook(document) {
      const bookId = document.book.id;
      return runBookTask<SaveResult>(bookId, async () => {
        if (deletedBookIds.has(bookId)) return { outcome: 'failed', reason: 'missing' };
        if (hasEntry(bookId)) return changeDocument(bookId, (savedDocument) => savedDocument);
        return publishSave(repository.createBook(document));
      });
    },

    deleteBook: (bookId) =>
      runBookTask(bookId, async () => {
        if (!hasEntry(bookId)) return { outcome: 'deleted' };
        try {
          await repository.deleteBook(bookId);
        } catch {
          return STORAGE_FAILURE;
        }
        deletedBookIds.add(bookId);
        setState(omitBook(getState(), bookId));
        return { outcome: 'deleted' };
      }),

    async removeUnreferencedFiles(bookId, localPaths) {
      // Files that a failure leaves are removed when a later launch opens the book.
      await runBookTask(bookId, () => removeFiles(bookId, localPaths)).catch(() => undefined);
    },
  };
}
