import { createPacker } from '@/epub/createPacker';
import type { FileSystem } from '@/services/FileSystem';
import type { Clock, KeyValueStore } from '@/services/system';
import { createBuildStore } from '@/state/buildStore';
import { createLibraryStore } from '@/state/libraryStore';

import { createMemoryFileSystem } from '../../../test/support/memoryFileSystem';
import { createFakeClock } from '../../fakes/fakeClock';
import { createFakeShareSheet } from '../../fakes/fakeShareSheet';
import { createFilesAtomically } from '../files/browserFileSystem';
import type { LibraryName } from '../parameters';
import { createFileKeyValueStore } from '../system/fileKeyValueStore';
import { browserBundledFonts } from '../system/fonts';
import { BOOKS_BY_LIBRARY } from './libraries';
import { seedBook, type SeedContext } from './seedBook';

const BOOK_INTERVAL_MS = 1000;

/** Without a stored index, the app's first start reads every book and finds the damaged ones. */
const DISCARDING_STORE: KeyValueStore = { getItem: async () => null, setItem: async () => {} };

/** The hue of a cover comes from the id, so fixed ids keep screenshots reproducible. */
function getSampleBookId(index: number): string {
  return `${String(index).padStart(8, '0')}-0000-4000-8000-000000000000`;
}

async function createStores(
  fileSystem: FileSystem,
  clock: Clock,
  keyValueStore: KeyValueStore,
): Promise<Pick<SeedContext, 'library' | 'buildStore'>> {
  const libraryStore = createLibraryStore({ fileSystem, clock, keyValueStore });
  const packer = createPacker({ fileSystem, clock, bundledFonts: browserBundledFonts });
  const shareSheet = createFakeShareSheet(fileSystem);
  await libraryStore.getState().loadLibrary();
  return {
    library: libraryStore.getState(),
    buildStore: createBuildStore({ fileSystem, packer, shareSheet }, libraryStore),
  };
}

async function seedLibrary(libraryName: LibraryName, fileSystem: FileSystem): Promise<void> {
  const books = BOOKS_BY_LIBRARY[libraryName].toReversed();
  const clock = createFakeClock(new Date(Date.now() - books.length * BOOK_INTERVAL_MS));
  const hasDamage = books.some((book) => book.damageFiles);
  const keyValueStore = hasDamage ? DISCARDING_STORE : createFileKeyValueStore(fileSystem);
  const stores = await createStores(fileSystem, clock, keyValueStore);

  for (const [index, book] of books.entries()) {
    const bookId = getSampleBookId(index);
    await seedBook({ ...stores, bookId, clock, fileSystem }, book);
    await book.damageFiles?.(fileSystem, bookId);
    clock.advanceTime(BOOK_INTERVAL_MS);
  }
}

/** Seeds in memory and stores the result in one transaction, which is quick and never partial. */
export function seedLibraryOnce(libraryName: LibraryName, fileSystem: FileSystem): Promise<void> {
  return navigator.locks.request(`seed-${libraryName}`, async () => {
    if (await fileSystem.hasPath(fileSystem.documentDirectory)) return;
    const memory = createMemoryFileSystem({ rootDirectory: `/${libraryName}` });
    await seedLibrary(libraryName, memory);
    const files = await Promise.all(
      memory.listFilePaths().map(async (path) => ({ path, bytes: await memory.readBytes(path) })),
    );
    await fileSystem.createDirectory(fileSystem.cacheDirectory);
    await createFilesAtomically(files);
    // The empty library has no file that would create this directory.
    await fileSystem.createDirectory(fileSystem.documentDirectory);
  });
}
