import type { BookDocument } from '@/domain/book';

import { setBookFields } from '../../../support/books/bookDocuments';
import { saveDraftBook, saveRecordedBook } from '../../../support/books/savedBooks';
import { openDocument, startLibrary } from '../../../support/books/testLibrary';
import { createMemoryFileSystem } from '../../../support/memoryFileSystem';

const BOOK_DIRECTORY = '/documents/books/book';
const UNREFERENCED_PATH = `${BOOK_DIRECTORY}/clips/unreferenced.m4a`;

const removeClips = (document: BookDocument) => ({ ...document, clips: [] });

async function startWithBook() {
  const fileSystem = createMemoryFileSystem();
  const document = await saveRecordedBook(fileSystem, { id: 'book' });
  const store = await startLibrary({ fileSystem });
  await openDocument(store, 'book');
  return {
    ...store.getState(),
    fileSystem,
    document,
    store,
    clipPaths: document.clips.map((clip) => clip.localPath),
    countClipFiles: () => fileSystem.listFilePaths(`${BOOK_DIRECTORY}/clips`).length,
    reopenDocument: async () => openDocument(await startLibrary({ fileSystem }), 'book'),
  };
}

describe('unreferenced files', () => {
  test('stay while the process that wrote them runs', async () => {
    const { fileSystem, updateBook, openBook, loadLibrary } = await startWithBook();
    await fileSystem.writeText(UNREFERENCED_PATH, '');

    await updateBook('book', setBookFields({ author: '先生' }));
    await loadLibrary();
    await openBook('book');

    expect(await fileSystem.hasPath(UNREFERENCED_PATH)).toBe(true);
  });

  test('are removed when a later process opens the book', async () => {
    const { fileSystem, reopenDocument } = await startWithBook();
    const expectedPaths = fileSystem.listFilePaths();
    await fileSystem.writeText(UNREFERENCED_PATH, '');

    await reopenDocument();

    expect(fileSystem.listFilePaths()).toEqual(expectedPaths);
  });

  test('stay when they are a capture that awaits recovery', async () => {
    const { fileSystem, reopenDocument } = await startWithBook();
    await fileSystem.createDirectory(`${BOOK_DIRECTORY}/capture`);
    await fileSystem.writeText(`${BOOK_DIRECTORY}/capture/1.aac`, '');
    const expectedPaths = fileSystem.listFilePaths();

    await reopenDocument();

    expect(fileSystem.listFilePaths()).toEqual(expectedPaths);
  });

  test('stay while the fallback revision refers to them', async () => {
    const { updateBook, reopenDocument, countClipFiles } = await startWithBook();
    await updateBook('book', removeClips);

    await reopenDocument();

    expect(countClipFiles()).toBe(3);
  });

  test('leave the fallback revision before they are removed on request', async () => {
    const library = await startWithBook();
    await library.updateBook('book', removeClips);

    await library.removeUnreferencedFiles('book', library.clipPaths);
    await library.fileSystem.writeText(`${BOOK_DIRECTORY}/book.3.json`, '');

    expect(library.countClipFiles()).toBe(0);
    expect((await library.reopenDocument()).clips).toEqual([]);
    expect(await library.fileSystem.hasPath(`${BOOK_DIRECTORY}/book.1.json`)).toBe(false);
  });
});

test('a request to remove files that the book refers to removes nothing', async () => {
  const { removeUnreferencedFiles, clipPaths, countClipFiles } = await startWithBook();

  await removeUnreferencedFiles('book', clipPaths);

  expect(countClipFiles()).toBe(3);
});

describe('deleting a book', () => {
  test('removes its directory and no other', async () => {
    const { fileSystem, deleteBook } = await startWithBook();
    await saveDraftBook(fileSystem, { id: 'book2' });

    await deleteBook('book');

    expect(await fileSystem.listDirectory('/documents/books')).toMatchObject([{ name: 'book2' }]);
  });

  test('works on a full disk', async () => {
    const { fileSystem, deleteBook } = await startWithBook();
    fileSystem.setCapacity(0);

    await deleteBook('book');

    expect(fileSystem.listFilePaths()).toEqual([]);
  });

  test('succeeds twice on a double tap', async () => {
    const { deleteBook } = await startWithBook();

    const results = await Promise.all([deleteBook('book'), deleteBook('book')]);

    expect(results).toEqual([{ outcome: 'deleted' }, { outcome: 'deleted' }]);
  });

  test('is not undone by a late autosave', async () => {
    const { fileSystem, deleteBook, updateBook, createBook, document } = await startWithBook();

    await Promise.all([deleteBook('book'), updateBook('book', removeClips), createBook(document)]);

    expect(await fileSystem.listDirectory('/documents/books')).toEqual([]);
  });
});
