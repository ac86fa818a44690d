import type { Book } from '@/domain/book';
import { createPacker } from '@/epub/createPacker';
import type { FileSystem } from '@/services/FileSystem';
import type { ShareSheet } from '@/services/system';
import { createBuildStore } from '@/state/buildStore';
import type { LibraryStore } from '@/state/libraryStore';

import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createNodeBundledFonts } from '../../../dev/node/nodeBundledFonts';
import { saveRecordedBook } from './savedBooks';
import { openDocument, startLibrary } from './testLibrary';

/** Returns a build store with the production Packer. */
export function createTestBuildStore(
  fileSystem: FileSystem,
  libraryStore: LibraryStore,
  shareSheet: ShareSheet = { shareEpub: async () => {} },
) {
  const bundledFonts = createNodeBundledFonts();
  const packer = createPacker({ fileSystem, bundledFonts, clock: createFakeClock() });
  return createBuildStore({ fileSystem, packer, shareSheet }, libraryStore);
}

export async function saveBuiltBook(fileSystem: FileSystem, fields?: Partial<Book>) {
  const bookId = (await saveRecordedBook(fileSystem, fields)).book.id;
  const libraryStore = await startLibrary({ fileSystem });
  const result = await createTestBuildStore(fileSystem, libraryStore).getState().buildBook(bookId);
  if (result.outcome !== 'built') throw new Error(`build gave ${JSON.stringify(result)}`);
  return openDocument(libraryStore, bookId);
}
