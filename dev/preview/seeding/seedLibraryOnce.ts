import { createPacker } from '@/epub/createPacker';
import type { FileSystem } from '@/services/FileSystem';
import type { Clock, KeyValueStore } from '@/services/system';
import { createBuildStore } from '@/state/buildStore';
import { createLibraryStore } from '@/state/libraryStore';

import { createFakeClock } from '../../fakes/fakeClock';
import { createFakeShareSheet } from '../../fakes/fakeShareSheet';
import { removeContainer } from '../files/browserFileSystem';
import type { LibraryName } from '../parameters';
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
): Promise<Pick<SeedContext, 'library' | 'buildStore'>> {
  const libraryStore = createLibraryStore({ fileSystem, clock, keyValueStore: DISCARDING_STORE });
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
  const stores = await createStores(fileSystem, clock);

  for (const [index, book] of books.entries()) {
    const bookId = getSampleBookId(index);
    await seedBook({ ...stores, bookId, clock, fileSystem }, book);
    await book.damageFiles?.(fileSystem, bookId);
    clock.advanceTime(BOOK_INTERVAL_MS);
  }
}

/** Seeds the library unless an earlier page load finished doing so. */
export function seedLibraryOnce(libraryName: LibraryName, fileSystem: FileSystem): Promise<void> {
  const markerPath = `${fileSystem.documentDirectory}/seeded`;

  return navigator.locks.request(markerPath, async () => {
    if (await fileSystem.hasPath(markerPath)) return;
    await removeContainer(libraryName);
    await fileSystem.createDirectory(fileSystem.documentDirectory);
    await fileSystem.createDirectory(fileSystem.cacheDirectory);
    await seedLibrary(libraryName, fileSystem);
    await fileSystem.writeText(markerPath, '');
  });
}
