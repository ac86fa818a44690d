import type { BookDocument } from '@/domain/book';

import { createFakeClock } from '../../../../dev/fakes/fakeClock';
import { createDraftDocument, setBookFields } from '../../../support/books/bookDocuments';
import { saveDraftBook, saveRecordedBook } from '../../../support/books/savedBooks';
import { openDocument, startLibrary } from '../../../support/books/testLibrary';
import { createMemoryFileSystem } from '../../../support/memoryFileSystem';

const EDIT_TIME = '2026-05-05T05:05:05.000Z';

async function startWithBook() {
  const fileSystem = createMemoryFileSystem();
  const document = await saveRecordedBook(fileSystem, { id: 'book' });
  const store = await startLibrary({ fileSystem, clock: createFakeClock(new Date(EDIT_TIME)) });
  const reopenDocument = async () => openDocument(await startLibrary({ fileSystem }), 'book');
  return { fileSystem, document, store, reopenDocument, ...store.getState() };
}

function appendToTitle(suffix: string) {
  return (document: BookDocument) =>
    setBookFields({ title: document.book.title + suffix })(document);
}

test('a created book is the same after a restart', async () => {
  const fileSystem = createMemoryFileSystem();
  const document = createDraftDocument({ bodyRaw: '𠮷田さん\u2028"\\\ud800' });

  await (await startLibrary({ fileSystem })).getState().createBook(document);

  expect(await openDocument(await startLibrary({ fileSystem }), document.book.id)).toEqual(
    document,
  );
});

test('creating a book again keeps the stored one', async () => {
  const { createBook, document } = await startWithBook();

  const result = await createBook(createDraftDocument({ id: 'book' }));

  expect(result).toEqual({ outcome: 'saved', document });
});

test('a double tap on create gives one book', async () => {
  const store = await startLibrary();
  const document = createDraftDocument();

  await Promise.all([store.getState().createBook(document), store.getState().createBook(document)]);

  expect(store.getState().entries).toHaveLength(1);
});

test('simultaneous updates apply in order', async () => {
  const { updateBook, reopenDocument } = await startWithBook();

  await Promise.all(['1', '2', '3'].map((suffix) => updateBook('book', appendToTitle(suffix))));

  expect((await reopenDocument()).book.title).toBe('さんぽ123');
});

test('an update runs after one whose change threw', async () => {
  const { updateBook } = await startWithBook();
  const throwError = () => {
    throw new Error('invalid change');
  };
  await expect(updateBook('book', throwError)).rejects.toThrow('invalid change');

  expect(await updateBook('book', appendToTitle('1'))).toMatchObject({ outcome: 'saved' });
});

test('keeps the two newest revisions', async () => {
  const { updateBook, fileSystem } = await startWithBook();

  for (let count = 0; count < 9; count += 1) await updateBook('book', appendToTitle('!'));

  expect(fileSystem.listFilePaths().filter((path) => path.endsWith('.json'))).toEqual([
    '/documents/books/book/book.10.json',
    '/documents/books/book/book.9.json',
  ]);
});

test('a change that returns its argument writes nothing', async () => {
  const { updateBook, fileSystem } = await startWithBook();
  const expectedPaths = fileSystem.listFilePaths();

  await updateBook('book', (document) => document);

  expect(fileSystem.listFilePaths()).toEqual(expectedPaths);
});

test('a save on a full disk fails and leaves the document in memory unchanged', async () => {
  const { updateBook, fileSystem, store, document } = await startWithBook();
  fileSystem.setCapacity(fileSystem.getUsedByteCount() + 10);

  const result = await updateBook('book', appendToTitle('!'));

  expect(result).toEqual({ outcome: 'failed', reason: 'storage' });
  expect(store.getState().documents.book).toEqual(document);
});

test('a save fails when the write is cut short without an error', async () => {
  const { updateBook, fileSystem } = await startWithBook();
  jest
    .spyOn(fileSystem, 'writeBytes')
    .mockImplementationOnce((path, bytes) => fileSystem.writeBytes(path, bytes.slice(0, -1)));

  expect(await updateBook('book', appendToTitle('!'))).toMatchObject({ outcome: 'failed' });
});

test('refuses to save a document that could not be loaded again', async () => {
  const { updateBook } = await startWithBook();

  const result = await updateBook('book', setBookFields({ imageLineIndex: NaN }));

  expect(result.outcome).toBe('failed');
});

test('an edit sets updatedAt', async () => {
  const { updateBook, reopenDocument } = await startWithBook();

  await updateBook('book', appendToTitle('!'));

  expect((await reopenDocument()).book.updatedAt).toBe(EDIT_TIME);
});

test('saving equal content keeps updatedAt', async () => {
  const { updateBook, reopenDocument, document } = await startWithBook();

  await updateBook('book', appendToTitle(''));

  expect((await reopenDocument()).book.updatedAt).toBe(document.book.updatedAt);
});

test('an edited book moves to the top of the library', async () => {
  const fileSystem = createMemoryFileSystem();
  await saveDraftBook(fileSystem, { id: 'oldest', updatedAt: '2026-01-01T00:00:00.000Z' });
  await saveDraftBook(fileSystem, { id: 'newest', updatedAt: '2026-01-03T00:00:00.000Z' });
  await saveDraftBook(fileSystem, { id: 'older', updatedAt: '2026-01-02T00:00:00.000Z' });
  const store = await startLibrary({ fileSystem });

  await store.getState().updateBook('oldest', appendToTitle('!'));

  expect(store.getState().entries.map(({ id }) => id)).toEqual(['oldest', 'newest', 'older']);
});

test('matches clips again when the app ended during an edit, also on a full disk', async () => {
  const { updateBook, reopenDocument, document, fileSystem } = await startWithBook();
  await updateBook('book', setBookFields({ bodyRaw: '今日は雨。公園へ行った。' }));
  fileSystem.setCapacity(0);

  const { clips, detachedClips } = await reopenDocument();

  expect(clips).toEqual([document.clips[0], document.clips[2]]);
  expect(detachedClips.map(({ clip }) => clip)).toEqual([document.clips[1]]);
});
