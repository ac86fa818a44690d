import type { MediaRole } from '@/state/library/libraryState';

import {
  createPictureBytes,
  getVideoBytes,
  writePickedFile,
} from '../../../support/books/pickedFiles';
import { saveDraftBook } from '../../../support/books/savedBooks';
import { openDocument, startLibrary } from '../../../support/books/testLibrary';
import { createMemoryFileSystem } from '../../../support/memoryFileSystem';

const PICTURE = createPictureBytes();

async function startWithBook() {
  const fileSystem = createMemoryFileSystem();
  await saveDraftBook(fileSystem, { id: 'book' });
  const store = await startLibrary({ fileSystem });
  return {
    ...store.getState(),
    fileSystem,
    importBytes: async (bytes: Uint8Array, role: MediaRole = 'body') =>
      store.getState().importMedia('book', await writePickedFile(fileSystem, bytes), role),
    readItems: async () => (await openDocument(store, 'book')).mediaItems,
    /** Includes picked files that were left in the cache. */
    listMediaPaths: () => fileSystem.listFilePaths().filter((path) => !path.endsWith('.json')),
  };
}

test('moves a picked picture into the book', async () => {
  const { importBytes, readItems, listMediaPaths } = await startWithBook();

  await importBytes(PICTURE);

  const [item] = await readItems();
  expect(listMediaPaths()).toEqual([`/documents/books/book/${item?.localPath}`]);
});

test('a new cover replaces the old one and its file', async () => {
  const { importBytes, readItems, listMediaPaths } = await startWithBook();
  await importBytes(PICTURE, 'cover');

  await importBytes(createPictureBytes(8), 'cover');

  expect(await readItems()).toMatchObject([{ isCover: true, width: 8 }]);
  expect(listMediaPaths()).toHaveLength(1);
});

test('of six simultaneous imports, refuses one and removes its file', async () => {
  const { importBytes, listMediaPaths } = await startWithBook();

  const results = await Promise.all(Array.from({ length: 6 }, () => importBytes(PICTURE)));

  expect(results).toContainEqual({ outcome: 'refused', reason: 'limitReached' });
  expect(listMediaPaths()).toHaveLength(5);
});

test('a double import of one picked file adds one item', async () => {
  const { importMedia, fileSystem, readItems } = await startWithBook();
  const path = await writePickedFile(fileSystem, PICTURE);

  await Promise.all([importMedia('book', path, 'body'), importMedia('book', path, 'body')]);

  expect(await readItems()).toHaveLength(1);
});

test('refuses a second video', async () => {
  const { importBytes } = await startWithBook();
  await importBytes(getVideoBytes());

  expect(await importBytes(getVideoBytes())).toEqual({ outcome: 'refused', reason: 'secondVideo' });
});

test('refuses a video as the cover', async () => {
  const { importBytes } = await startWithBook();

  expect(await importBytes(getVideoBytes(), 'cover')).toMatchObject({ reason: 'kindNotAllowed' });
});

test('a truncated picture leaves no file', async () => {
  const { importBytes, listMediaPaths } = await startWithBook();

  expect(await importBytes(PICTURE.slice(0, 40))).toMatchObject({ reason: 'unreadable' });
  expect(listMediaPaths()).toEqual([]);
});

test('a double tap on remove removes that item and its file only', async () => {
  const { importBytes, removeMedia, readItems, listMediaPaths } = await startWithBook();
  await importBytes(PICTURE);
  await importBytes(createPictureBytes(8));
  const mediaId = `${(await readItems())[0]?.id}`;

  await Promise.all([removeMedia('book', mediaId), removeMedia('book', mediaId)]);

  expect(await readItems()).toMatchObject([{ width: 8, order: 0 }]);
  expect(listMediaPaths()).toHaveLength(1);
});

test('deleting the book during an import leaves no file', async () => {
  const { importBytes, deleteBook, fileSystem } = await startWithBook();
  jest.spyOn(fileSystem, 'createDirectory').mockImplementationOnce(async (path) => {
    await deleteBook('book');
    await fileSystem.createDirectory(path);
  });

  expect(await importBytes(PICTURE)).toEqual({ outcome: 'failed', reason: 'missing' });
  expect(await fileSystem.listDirectory('/documents/books')).toEqual([]);
});
