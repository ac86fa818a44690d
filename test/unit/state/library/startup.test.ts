import type { FileSystem } from '@/services/FileSystem';
import { BOOK_INDEX_KEY } from '@/storage/bookIndex';

import { setBookFields } from '../../../support/books/bookDocuments';
import { saveDraftBook, saveRecordedBook } from '../../../support/books/savedBooks';
import { startLibrary } from '../../../support/books/testLibrary';
import { createFakeKeyValueStore } from '../../../support/fakeKeyValueStore';
import { createMemoryFileSystem } from '../../../support/memoryFileSystem';

async function startWithIndexedBooks() {
  const fileSystem = createMemoryFileSystem();
  const keyValueStore = createFakeKeyValueStore();
  await saveRecordedBook(fileSystem, { id: 'first', updatedAt: '2026-03-02T00:00:00.000Z' });
  await saveDraftBook(fileSystem, { id: 'second' });
  const store = await startLibrary({ fileSystem, keyValueStore });
  const readPaths: string[] = [];
  const readText = (path: string) => {
    readPaths.push(path);
    return fileSystem.readText(path);
  };
  const restartLibrary = async () =>
    (await startLibrary({ fileSystem: { ...fileSystem, readText }, keyValueStore })).getState();
  return { fileSystem, keyValueStore, readPaths, restartLibrary, ...store.getState() };
}

test('summarizes each book', async () => {
  const { entries } = await startWithIndexedBooks();

  expect(entries[0]).toEqual({
    id: 'first',
    isReadable: true,
    summary: {
      title: 'さんぽ',
      author: '',
      coverPath: null,
      language: 'ja',
      direction: 'horizontal',
      status: 'recorded',
      spokenPhraseCount: 3,
      recordedPhraseCount: 3,
      durationMs: expect.closeTo(2995, 0),
      updatedAt: '2026-03-02T00:00:00.000Z',
    },
  });
});

test('reads no book file while the index is current', async () => {
  const { updateBook, restartLibrary, readPaths } = await startWithIndexedBooks();
  await updateBook('first', setBookFields({ author: '先生' }));

  const { entries } = await restartLibrary();

  expect(entries).toMatchObject([{ summary: { author: '先生' } }, { id: 'second' }]);
  expect(readPaths).toEqual([]);
});

test('reads only the book whose index entry is stale', async () => {
  const { updateBook, keyValueStore, restartLibrary, readPaths } = await startWithIndexedBooks();
  keyValueStore.setWriteFailure(true);
  await updateBook('first', setBookFields({ author: '先生' }));

  const { entries } = await restartLibrary();

  expect(entries[0]).toMatchObject({ summary: { author: '先生' } });
  expect(readPaths).toEqual(['/documents/books/first/book.2.json']);
});

test('summarizes the edited text when the app ended during an edit', async () => {
  const { updateBook, restartLibrary } = await startWithIndexedBooks();
  await updateBook('first', setBookFields({ bodyRaw: '今日は雨。公園へ行った。' }));

  const { entries } = await restartLibrary();

  expect(entries[0]).toMatchObject({ summary: { status: 'draft', recordedPhraseCount: 2 } });
});

test('lists every book after the index is lost', async () => {
  const { keyValueStore, restartLibrary, entries } = await startWithIndexedBooks();
  keyValueStore.items.clear();

  expect((await restartLibrary()).entries).toEqual(entries);
});

test.each(['{"formatVersion":1,"entr', 'null', '{"formatVersion":1,"entries":{"first":{}}}'])(
  'replaces the corrupt index %s',
  async (corruptIndex) => {
    const { keyValueStore, restartLibrary } = await startWithIndexedBooks();
    const expectedIndex = keyValueStore.items.get(BOOK_INDEX_KEY);
    keyValueStore.items.set(BOOK_INDEX_KEY, corruptIndex);

    await restartLibrary();

    expect(keyValueStore.items.get(BOOK_INDEX_KEY)).toBe(expectedIndex);
  },
);

test('drops an index entry that has no book directory', async () => {
  const { fileSystem, restartLibrary } = await startWithIndexedBooks();
  await fileSystem.removePath('/documents/books/first');

  expect((await restartLibrary()).entries).toMatchObject([{ id: 'second' }]);
});

test('reports the books with a remaining capture without reading them', async () => {
  const { fileSystem, restartLibrary, readPaths } = await startWithIndexedBooks();
  await fileSystem.createDirectory('/documents/books/first/capture');
  await fileSystem.createDirectory('/documents/books/second/capture');
  await fileSystem.writeText('/documents/books/second/capture/1.aac', '');

  expect((await restartLibrary()).captureBookIds).toEqual(['second']);
  expect(readPaths).toEqual([]);
});

test('empties the pages directory and keeps the fonts directory', async () => {
  const fileSystem = createMemoryFileSystem();
  await startLibrary({ fileSystem });
  await fileSystem.writeText('/documents/pages/page.html', '');
  await fileSystem.writeText('/documents/fonts/font.ttf', '');

  await startLibrary({ fileSystem });

  expect(fileSystem.listFilePaths()).toEqual(['/documents/fonts/font.ttf']);
});

test('loads on a second attempt after a failure', async () => {
  const fileSystem: FileSystem = createMemoryFileSystem();
  jest.spyOn(fileSystem, 'listDirectory').mockRejectedValueOnce(new Error('read failed'));
  const store = await startLibrary({ fileSystem });
  const firstStatus = store.getState().loadStatus;

  await store.getState().loadLibrary();

  expect([firstStatus, store.getState().loadStatus]).toEqual(['failed', 'loaded']);
});
