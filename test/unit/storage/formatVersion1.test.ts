// The fixture stands for the books on authors' devices. When a test here fails, change the app and
// not the fixture.
import { readFileSync } from 'node:fs';

import { getClipsByPhraseId, getSpokenPhrases } from '@/domain/phrases/spokenPhrases';
import { getBooksDirectory } from '@/storage/fileLayout';

import { createNodeFileSystem } from '../../../dev/node/nodeFileSystem';
import { copyDirectory } from '../../support/books/copyDirectory';
import { openDocument } from '../../support/books/testLibrary';
import { withTemporaryDirectory } from '../../support/epub/withTemporaryDirectory';
import { createAppProcess } from '../../support/faults/appProcess';
import { createDisk } from '../../support/faults/disk';

const FIXTURE_PATH = `${__dirname}/../../fixtures/formatVersion1`;
const BOOK_ID = '3f0c6d52-8a41-4b7e-9c15-2d6e7a90b1c4';
const NEWEST_REVISION_PATH = `${FIXTURE_PATH}/${BOOK_ID}/book.13.json`;

async function openFixtureBook() {
  const disk = createDisk();
  await withTemporaryDirectory((directory) =>
    copyDirectory(
      { fileSystem: createNodeFileSystem(directory), path: FIXTURE_PATH },
      { fileSystem: disk.fileSystem, path: getBooksDirectory(disk.fileSystem) },
    ),
  );
  const fixturePaths = disk.fileSystem.listFilePaths();
  const app = createAppProcess(disk);
  return { app, disk, fixturePaths, document: await openDocument(app.libraryStore, BOOK_ID) };
}

test('loads every stored field unchanged', async () => {
  const { document } = await openFixtureBook();

  const storedFields = JSON.parse(readFileSync(NEWEST_REVISION_PATH, 'utf8'));
  expect({ formatVersion: 1, ...document }).toMatchObject(storedFields);
});

test('finds the clip of each spoken phrase', async () => {
  const { document } = await openFixtureBook();

  const clips = getClipsByPhraseId(document);
  const phrases = getSpokenPhrases(document);
  expect(phrases.map(({ id, text }) => [text, clips.get(id)?.speechPresence])).toEqual([
    ['朝の散歩', 'speech'],
    ['第一話', 'speech'],
    ['今日は晴れ。', 'speech'],
    ['公園へ', 'speech'],
    ['行った。', 'unknown'],
    ['はと、すずめ。', 'silent'],
  ]);
});

test('still counts the book as built', async () => {
  const { app } = await openFixtureBook();

  expect(app.libraryStore.getState().entries).toMatchObject([{ summary: { status: 'built' } }]);
});

test('adds and removes no file when it opens the book', async () => {
  const { disk, fixturePaths } = await openFixtureBook();

  expect(disk.fileSystem.listFilePaths()).toEqual(fixturePaths);
});

test('builds the book again from its clips and media', async () => {
  const { app } = await openFixtureBook();

  expect(await app.build.buildBook(BOOK_ID)).toMatchObject({ outcome: 'built' });
});

test('recovers the finished phrase of the remaining capture', async () => {
  const { app, document } = await openFixtureBook();

  await app.runStartup();

  const { clips } = await openDocument(app.libraryStore, BOOK_ID);
  const newClips = clips.filter((clip) => !document.clips.includes(clip));
  expect(newClips).toMatchObject([{ phraseId: document.phrases[0]?.id }]);
});
