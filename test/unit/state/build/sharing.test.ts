import { setBookFields } from '../../../support/books/bookDocuments';
import { startBuildHarness } from '../../../support/books/buildHarness';
import { getOverlayClips, readEpub } from '../../../support/epub/readEpub';

type Harness = Awaited<ReturnType<typeof startBuildHarness>>;

async function readSharedPhrases({ fileSystem, shareEpub }: Harness) {
  const epub = await readEpub(await fileSystem.readBytes(`${shareEpub.mock.lastCall?.[0]}`));
  return getOverlayClips(epub).map((clip) => clip.text);
}

test('shares a built book without building again', async () => {
  const { shareBook, shareEpub, initialDocument, resolvePath } = await startBuildHarness();

  await shareBook('book');

  expect(shareEpub.mock.calls).toEqual([[resolvePath(initialDocument.build?.epubPath), 'さんぽ']]);
});

test('rebuilds first when an edit is still being saved', async () => {
  const harness = await startBuildHarness();
  void harness.updateBook('book', setBookFields({ bodyRaw: '公園へ行った。' }));

  await harness.shareBook('book');

  expect(await readSharedPhrases(harness)).toEqual(['さんぽ', '公園へ行った。']);
});

test.each<[string, (harness: Harness, path: string) => Promise<void>]>([
  ['missing', ({ fileSystem }, path) => fileSystem.removePath(path)],
  ['truncated', ({ fileSystem }, path) => fileSystem.writeText(path, 'PK')],
])('rebuilds first when the EPUB file is %s', async (_name, damageFile) => {
  const harness = await startBuildHarness();
  await damageFile(harness, harness.resolvePath(harness.initialDocument.build?.epubPath));

  await harness.shareBook('book');

  expect(await readSharedPhrases(harness)).toHaveLength(3);
});

test('says what a stale book is missing, and shares nothing', async () => {
  const { shareBook, shareEpub, updateBook } = await startBuildHarness();
  await updateBook('book', setBookFields({ bodyRaw: '今日は雨。公園へ行った。' }));

  expect(await shareBook('book')).toMatchObject({
    outcome: 'incomplete',
    unrecordedPhraseCount: 1,
  });
  expect(shareEpub).not.toHaveBeenCalled();
});

test('shares nothing when the book is edited just after the tap', async () => {
  const { shareBook, shareEpub, updateBook } = await startBuildHarness();

  await Promise.all([shareBook('book'), updateBook('book', setBookFields({ author: '先生' }))]);

  expect(shareEpub).not.toHaveBeenCalled();
});

test('a double tap opens one share sheet', async () => {
  const { shareBook, shareEpub } = await startBuildHarness();

  await Promise.all([shareBook('book'), shareBook('book')]);

  expect(shareEpub).toHaveBeenCalledTimes(1);
});

test('can share again after the share sheet has failed', async () => {
  const { shareBook, shareEpub } = await startBuildHarness();
  shareEpub.mockRejectedValueOnce(new Error('no activity'));

  expect(await shareBook('book')).toEqual({ outcome: 'failed', reason: 'shareSheet' });
  expect(await shareBook('book')).toEqual({ outcome: 'shared' });
});
