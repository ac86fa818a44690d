import { syncPhrases } from '@/domain/phrases/syncPhrases';
import type { MediaRole } from '@/state/library/libraryState';
import { getBookFilePath } from '@/storage/fileLayout';

import { createDraftDocument, setBookFields } from '../books/bookDocuments';
import { createPictureBytes, getVideoBytes, writePickedFile } from '../books/pickedFiles';
import { saveRecordedBook } from '../books/savedBooks';
import { openDocument } from '../books/testLibrary';
import type { AppProcess } from './appProcess';
import { BOOK_ID, type Scenario } from './runScenario';

const HASH = expect.any(String);
const SHORTENED_BODY = '今日は晴れ。';

async function saveBuiltBookWithCover({ fileSystem, library, build }: AppProcess) {
  await saveRecordedBook(fileSystem, { id: BOOK_ID });
  const pickedPath = await writePickedFile(fileSystem, createPictureBytes());
  await library.importMedia(BOOK_ID, pickedPath, 'cover');
  await build.buildBook(BOOK_ID);
}

async function prepareImport(app: AppProcess, bytes: Uint8Array, role: MediaRole) {
  await app.library.openBook(BOOK_ID);
  const path = await writePickedFile(app.fileSystem, bytes);
  return async () => (await app.library.importMedia(BOOK_ID, path, role)).outcome === 'imported';
}

export const EDITING_SCENARIOS: Scenario[] = [
  {
    name: 'create',
    saveLibrary: async () => {},
    async prepareAction({ library }) {
      await library.loadLibrary();
      const document = createDraftDocument({ id: BOOK_ID });
      return async () => (await library.createBook(document)).outcome === 'saved';
    },
    expectedBooks: [{ status: 'draft' }],
  },
  {
    name: 'edit',
    saveLibrary: saveBuiltBookWithCover,
    async prepareAction({ library }) {
      await library.loadLibrary();
      const change = setBookFields({ bodyRaw: SHORTENED_BODY });
      return async () => (await library.updateBook(BOOK_ID, change)).outcome === 'saved';
    },
    expectedBooks: [{ status: 'stale', bodyRaw: SHORTENED_BODY, detachedClipHashes: [HASH] }],
  },
  {
    name: 'import a cover over another',
    saveLibrary: saveBuiltBookWithCover,
    prepareAction: (app) => prepareImport(app, createPictureBytes(8), 'cover'),
    expectedBooks: [{ status: 'stale', mediaHashes: [HASH] }],
  },
  {
    name: 'import a video',
    saveLibrary: saveBuiltBookWithCover,
    prepareAction: (app) => prepareImport(app, getVideoBytes(), 'body'),
    expectedBooks: [{ status: 'stale', mediaHashes: [HASH, HASH] }],
  },
  {
    name: 'remove a picture',
    saveLibrary: saveBuiltBookWithCover,
    async prepareAction({ library, libraryStore }) {
      const mediaId = (await openDocument(libraryStore, BOOK_ID)).book.coverMediaId ?? '';
      return async () => (await library.removeMedia(BOOK_ID, mediaId)).outcome === 'saved';
    },
    expectedBooks: [{ status: 'stale', mediaHashes: [] }],
  },
  {
    name: 'rebuild',
    async saveLibrary(app) {
      await saveBuiltBookWithCover(app);
      await (
        await prepareImport(app, getVideoBytes(), 'body')
      )();
      await app.library.updateBook(BOOK_ID, setBookFields({ bodyRaw: SHORTENED_BODY }));
      await app.library.updateBook(BOOK_ID, syncPhrases);
    },
    async prepareAction({ library, build }) {
      await library.openBook(BOOK_ID);
      return async () => (await build.buildBook(BOOK_ID)).outcome === 'built';
    },
    expectedBooks: [{ status: 'built', mediaHashes: [HASH, HASH], detachedClipHashes: [] }],
  },
  {
    name: 'delete',
    saveLibrary: saveBuiltBookWithCover,
    async prepareAction({ library }) {
      await library.loadLibrary();
      return async () => (await library.deleteBook(BOOK_ID)).outcome === 'deleted';
    },
    expectedBooks: [],
  },
  {
    name: 'start and edit with a damaged newest revision',
    async saveLibrary(app) {
      await saveBuiltBookWithCover(app);
      await app.fileSystem.writeText(getBookFilePath(app.fileSystem, BOOK_ID, 'book.9.json'), '');
    },
    async prepareAction({ library }) {
      const change = setBookFields({ bodyRaw: SHORTENED_BODY });
      return async () => (await library.updateBook(BOOK_ID, change)).outcome === 'saved';
    },
    expectedBooks: [{ status: 'stale', bodyRaw: SHORTENED_BODY, mediaHashes: [HASH] }],
  },
];
