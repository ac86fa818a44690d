import { getBookFilePath } from '@/storage/fileLayout';

import { createMemoryFileSystem } from '../memoryFileSystem';
import { createTestBuildStore, saveBuiltBook } from './builtBooks';
import { openDocument, startLibrary } from './testLibrary';

/** Starts the library and build stores on one opened book with the id `book`. */
export async function startBuildHarness(saveBook = saveBuiltBook) {
  const fileSystem = createMemoryFileSystem();
  await saveBook(fileSystem, { id: 'book' });
  const libraryStore = await startLibrary({ fileSystem });
  const shareEpub = jest.fn<Promise<void>, [string, string]>().mockResolvedValue();
  const buildStore = createTestBuildStore(fileSystem, libraryStore, { shareEpub });
  return {
    ...libraryStore.getState(),
    ...buildStore.getState(),
    fileSystem,
    buildStore,
    shareEpub,
    initialDocument: await openDocument(libraryStore, 'book'),
    readDocument: () => openDocument(libraryStore, 'book'),
    resolvePath: (localPath?: string) => getBookFilePath(fileSystem, 'book', `${localPath}`),

    /** Runs `action` when the Packer reads its first clip; the Packer waits for it. */
    runDuringBuild(action: () => unknown) {
      jest.spyOn(fileSystem, 'readBytes').mockImplementationOnce(async (path) => {
        await action();
        return fileSystem.readBytes(path);
      });
    },
  };
}
