import { getUnrecordedPhrases } from '@/domain/phrases/spokenPhrases';

import { setBookFields } from '../../../support/books/bookDocuments';
import { startBuildHarness } from '../../../support/books/buildHarness';
import { createPictureBytes, writePickedFile } from '../../../support/books/pickedFiles';

type Harness = Awaited<ReturnType<typeof startBuildHarness>>;

describe.each<[string, (harness: Harness) => void, object]>([
  [
    'runs out of space',
    ({ runDuringBuild, fileSystem }) => runDuringBuild(() => fileSystem.setCapacity(0)),
    { outcome: 'failed', reason: 'storage' },
  ],
  [
    'is cancelled',
    ({ runDuringBuild, cancelBuild }) => runDuringBuild(() => cancelBuild('book')),
    { outcome: 'cancelled', reason: 'requested' },
  ],
  [
    'overlaps an edit',
    ({ runDuringBuild, updateBook }) =>
      runDuringBuild(() => updateBook('book', setBookFields({ author: '先生' }))),
    { outcome: 'cancelled', reason: 'edited' },
  ],
])('a build that %s', (_name, interruptBuild, expectedResult) => {
  test('reports the cause', async () => {
    const harness = await startBuildHarness();
    interruptBuild(harness);

    expect(await harness.buildBook('book')).toEqual(expectedResult);
  });

  test('leaves the previous build and no new file', async () => {
    const harness = await startBuildHarness();
    const listPaths = () =>
      harness.fileSystem.listFilePaths().filter((path) => !/json$/.test(path));
    const expectedPaths = listPaths();
    interruptBuild(harness);

    await harness.buildBook('book');

    expect((await harness.readDocument()).build).toEqual(harness.initialDocument.build);
    expect(listPaths()).toEqual(expectedPaths);
  });
});

test('a build is discarded when an edit is queued just before its commit', async () => {
  const { buildBook, updateBook, fileSystem } = await startBuildHarness();
  jest.spyOn(fileSystem, 'createDirectory').mockImplementationOnce(async () => {
    void updateBook('book', setBookFields({ author: '先生' }));
  });

  expect(await buildBook('book')).toEqual({ outcome: 'cancelled', reason: 'edited' });
});

test('a build succeeds after a cancelled one', async () => {
  const { buildBook, cancelBuild } = await startBuildHarness();
  const [firstResult] = await Promise.all([buildBook('book'), cancelBuild('book')]);

  const secondResult = await buildBook('book');

  expect([firstResult.outcome, secondResult.outcome]).toEqual(['cancelled', 'built']);
});

test('deleting the book while the Packer writes leaves no file', async () => {
  const { buildBook, deleteBook, runDuringBuild, fileSystem } = await startBuildHarness();
  runDuringBuild(() => deleteBook('book'));

  expect(await buildBook('book')).toEqual({ outcome: 'cancelled', reason: 'deleted' });
  expect(await fileSystem.listDirectory('/documents/books')).toEqual([]);
});

test('deleting the book after the Packer has finished leaves no file', async () => {
  const { buildBook, deleteBook, fileSystem } = await startBuildHarness();
  jest.spyOn(fileSystem, 'createDirectory').mockImplementationOnce(async (path) => {
    await deleteBook('book');
    await fileSystem.createDirectory(path);
  });

  expect(await buildBook('book')).toEqual({ outcome: 'cancelled', reason: 'deleted' });
  expect(await fileSystem.listDirectory('/documents/books')).toEqual([]);
});

test('turns every phrase with a missing or corrupt clip to unrecorded', async () => {
  const { buildBook, fileSystem, initialDocument, readDocument, resolvePath } =
    await startBuildHarness();
  const [missingClip, , corruptClip] = initialDocument.clips;
  await fileSystem.removePath(resolvePath(missingClip?.localPath));
  await fileSystem.writeText(resolvePath(corruptClip?.localPath), 'not an M4A file');

  const result = await buildBook('book');

  const phraseIds = [missingClip?.phraseId, corruptClip?.phraseId];
  expect(result).toEqual({ outcome: 'failed', reason: 'unreadableClip', phraseIds });
  expect(getUnrecordedPhrases(await readDocument()).map(({ id }) => id)).toEqual(phraseIds);
});

describe('with a picture', () => {
  async function startWithPicture() {
    const harness = await startBuildHarness();
    const pickedPath = await writePickedFile(harness.fileSystem, createPictureBytes());
    await harness.importMedia('book', pickedPath, 'body');
    return { ...harness, picture: (await harness.readDocument()).mediaItems[0] };
  }

  test('names the picture when its file is missing', async () => {
    const { buildBook, fileSystem, resolvePath, picture } = await startWithPicture();
    await fileSystem.removePath(resolvePath(picture?.localPath));

    expect(await buildBook('book')).toMatchObject({ reason: 'missingMedia', mediaId: picture?.id });
  });

  test('refuses a book of 2 GiB', async () => {
    const { buildBook, updateBook, fileSystem } = await startWithPicture();
    const byteLength = 2 ** 31;
    await updateBook('book', (document) => ({
      ...document,
      mediaItems: document.mediaItems.map((item) => ({ ...item, byteLength })),
    }));
    jest.spyOn(fileSystem, 'getByteLength').mockResolvedValue(byteLength);

    expect(await buildBook('book')).toEqual({ outcome: 'failed', reason: 'tooLarge' });
  });
});
