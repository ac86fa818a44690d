import { createLibraryStore, type LibraryStore } from '@/state/libraryStore';

import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeKeyValueStore } from '../fakeKeyValueStore';
import { createMemoryFileSystem } from '../memoryFileSystem';

/** Returns a loaded library store. A second call on the same file system acts as a restart. */
export async function startLibrary({
  fileSystem = createMemoryFileSystem(),
  keyValueStore = createFakeKeyValueStore(),
  clock = createFakeClock(),
}: Partial<Parameters<typeof createLibraryStore>[0]> = {}): Promise<LibraryStore> {
  const libraryStore = createLibraryStore({ fileSystem, keyValueStore, clock });
  await libraryStore.getState().loadLibrary();
  return libraryStore;
}

export async function openDocument(libraryStore: LibraryStore, bookId: string) {
  const result = await libraryStore.getState().openBook(bookId);
  if (result.outcome === 'failed') throw new Error(`bookId ${bookId} failed: ${result.reason}`);
  return result.document;
}
