import { buf as computeReferenceCrc32 } from 'crc-32';

import { getBookStatus } from '@/domain/bookStatus';

import { setBookFields } from '../../../support/books/bookDocuments';
import { startBuildHarness } from '../../../support/books/buildHarness';
import { getVideoBytes, writePickedFile } from '../../../support/books/pickedFiles';
import { saveDraftBook, saveRecordedBook } from '../../../support/books/savedBooks';

test('turns a recorded book into a built one', async () => {
  const { buildBook, readDocument } = await startBuildHarness(saveRecordedBook);

  await buildBook('book');

  expect(getBookStatus(await readDocument())).toBe('built');
});

test('does not change updatedAt', async () => {
  const { buildBook, readDocument, initialDocument } = await startBuildHarness(saveRecordedBook);

  await buildBook('book');

  expect((await readDocument()).book.updatedAt).toBe(initialDocument.book.updatedAt);
});

test('publishes progress from 0 to 1, and none afterwards', async () => {
  const { buildBook, buildStore } = await startBuildHarness();
  const fractions: (number | undefined)[] = [];
  buildStore.subscribe((state) => fractions.push(state.progressByBookId.book));

  await buildBook('book');

  expect([fractions[0], ...fractions.slice(-2)]).toEqual([0, 1, undefined]);
});

test('says how many phrases are unrecorded', async () => {
  const { buildBook } = await startBuildHarness(saveDraftBook);

  expect(await buildBook('book')).toEqual({
    outcome: 'incomplete',
    unrecordedPhraseCount: 3,
    hasBody: true,
  });
});

test('says that the body is missing', async () => {
  const { buildBook, updateBook } = await startBuildHarness();
  await updateBook('book', setBookFields({ bodyRaw: '' }));

  expect(await buildBook('book')).toMatchObject({ outcome: 'incomplete', hasBody: false });
});

test('keeps only the newest EPUB', async () => {
  const { buildBook, fileSystem, readDocument, resolvePath } = await startBuildHarness();

  await buildBook('book');

  const { build } = await readDocument();
  expect(fileSystem.listFilePaths(resolvePath('build'))).toEqual([resolvePath(build?.epubPath)]);
});

test('removes detached clips and their files', async () => {
  const { buildBook, updateBook, fileSystem, readDocument, resolvePath } =
    await startBuildHarness();
  await updateBook('book', setBookFields({ bodyRaw: '今日は晴れ。' }));

  await buildBook('book');

  expect((await readDocument()).detachedClips).toEqual([]);
  expect(fileSystem.listFilePaths(resolvePath('clips'))).toHaveLength(2);
});

test('stores the CRC of a video', async () => {
  const { buildBook, importMedia, fileSystem, readDocument, resolvePath } =
    await startBuildHarness();
  await importMedia('book', await writePickedFile(fileSystem, getVideoBytes()), 'body');

  await buildBook('book');

  const [video] = (await readDocument()).mediaItems;
  const videoBytes = await fileSystem.readBytes(resolvePath(video?.localPath));
  expect(video?.crc32).toBe(computeReferenceCrc32(videoBytes) >>> 0);
});

test('a double tap builds once', async () => {
  const { buildBook } = await startBuildHarness();

  const results = await Promise.all([buildBook('book'), buildBook('book')]);

  expect(results.map((result) => result.outcome)).toEqual(['built', 'busy']);
});
