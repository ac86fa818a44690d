import { setBookFields } from '../../../support/books/bookDocuments';
import { saveRecordedBook } from '../../../support/books/savedBooks';
import { startLibrary } from '../../../support/books/testLibrary';
import { createFakeKeyValueStore } from '../../../support/fakeKeyValueStore';
import { createMemoryFileSystem } from '../../../support/memoryFileSystem';

const FALLBACK_PATH = '/documents/books/book/book.1.json';
const NEWEST_PATH = '/documents/books/book/book.2.json';

async function saveTwoRevisions() {
  const fileSystem = createMemoryFileSystem();
  const keyValueStore = createFakeKeyValueStore();
  const restartLibrary = () => startLibrary({ fileSystem, keyValueStore });
  const reopenBook = async () => (await restartLibrary()).getState().openBook('book');
  await saveRecordedBook(fileSystem, { id: 'book', author: 'fallback' });
  await (await restartLibrary()).getState().updateBook('book', setBookFields({ author: 'newest' }));
  return { fileSystem, keyValueStore, restartLibrary, reopenBook };
}

test.each<[string, (text: string) => Uint8Array]>([
  ['empty', () => Buffer.alloc(0)],
  ['zero-filled', (text) => Buffer.alloc(text.length)],
  ['truncated', (text) => Buffer.from(text.slice(0, -1))],
  ['not UTF-8', () => Buffer.of(0xff, 0xfe)],
  ['missing a field', (text) => Buffer.from(text.replace('"clips"', '"other"'))],
  ['of another book', (text) => Buffer.from(text.replace('"id":"book"', '"id":"other"'))],
  ['pointing outside the book', (text) => Buffer.from(text.replace('clips/', 'clips/../../'))],
])('restores the previous revision when the newest is %s', async (_name, corruptText) => {
  const { fileSystem, reopenBook } = await saveTwoRevisions();
  await fileSystem.writeBytes(NEWEST_PATH, corruptText(await fileSystem.readText(NEWEST_PATH)));

  expect(await reopenBook()).toMatchObject({
    isRestored: true,
    document: { book: { author: 'fallback' } },
  });
});

test('a restored book has two valid revisions again', async () => {
  const { fileSystem, reopenBook } = await saveTwoRevisions();
  await fileSystem.writeText(NEWEST_PATH, '');
  await reopenBook();

  await fileSystem.writeText('/documents/books/book/book.3.json', '');

  expect(await reopenBook()).toMatchObject({ document: { book: { author: 'fallback' } } });
});

test('reports a restore to the first openBook, even when another action loaded the book', async () => {
  const { fileSystem, restartLibrary } = await saveTwoRevisions();
  await fileSystem.writeText(NEWEST_PATH, '');
  const { openBook, readBook } = (await restartLibrary()).getState();

  await readBook('book');

  const results = [await openBook('book'), await openBook('book')];
  expect(results).toMatchObject([{ isRestored: true }, { isRestored: false }]);
});

test('does not report a restore again after a restart', async () => {
  const { fileSystem, reopenBook } = await saveTwoRevisions();
  await fileSystem.writeText(NEWEST_PATH, '');
  await reopenBook();

  expect(await reopenBook()).toMatchObject({ isRestored: false });
});

test('does not fall back when the newest revision only fails to be read', async () => {
  const { fileSystem, reopenBook } = await saveTwoRevisions();
  jest.spyOn(fileSystem, 'readText').mockRejectedValueOnce(new Error('read failed'));
  jest.spyOn(fileSystem, 'readBytes').mockRejectedValueOnce(new Error('read failed'));

  expect(await reopenBook()).toEqual({ outcome: 'failed', reason: 'storage' });
  expect(await reopenBook()).toMatchObject({ document: { book: { author: 'newest' } } });
});

describe.each([
  ['damaged', [FALLBACK_PATH, NEWEST_PATH], '{'],
  ['newerVersion', [NEWEST_PATH], '{"formatVersion":2}'],
])('a book that is unreadable as %s', (reason, paths, content) => {
  const expectedEntries = [{ id: 'book', isReadable: false, reason }];

  async function saveUnreadableBook() {
    const library = await saveTwoRevisions();
    for (const path of paths) await library.fileSystem.writeText(path, content);
    return library;
  }

  test('is listed as such when it has no index entry', async () => {
    const { keyValueStore, restartLibrary } = await saveUnreadableBook();
    keyValueStore.items.clear();

    expect((await restartLibrary()).getState().entries).toEqual(expectedEntries);
  });

  test('is listed as such once opening it has failed', async () => {
    const store = await (await saveUnreadableBook()).restartLibrary();

    await store.getState().openBook('book');

    expect(store.getState().entries).toEqual(expectedEntries);
  });

  test('refuses an update and keeps all its files', async () => {
    const { fileSystem, restartLibrary } = await saveUnreadableBook();
    const expectedPaths = fileSystem.listFilePaths();
    const { updateBook } = (await restartLibrary()).getState();

    expect(await updateBook('book', setBookFields({}))).toEqual({ outcome: 'failed', reason });
    expect(fileSystem.listFilePaths()).toEqual(expectedPaths);
  });

  test('can be deleted by the author', async () => {
    const { fileSystem, restartLibrary } = await saveUnreadableBook();

    await (await restartLibrary()).getState().deleteBook('book');

    expect(await fileSystem.listDirectory('/documents/books')).toEqual([]);
  });
});

test('lists a directory with clips and no revision as damaged', async () => {
  const { fileSystem, restartLibrary } = await saveTwoRevisions();
  await fileSystem.removePath(FALLBACK_PATH);
  await fileSystem.removePath(NEWEST_PATH);

  expect((await restartLibrary()).getState().entries).toMatchObject([{ reason: 'damaged' }]);
});
