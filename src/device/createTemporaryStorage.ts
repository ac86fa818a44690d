import { createUuid } from '@/domain/createUuid';
import type { FileSystem } from '@/services/FileSystem';

export interface TemporaryStorage {
  /** Returns an unused path in an existing cache directory. It is removed at the next launch. */
  allocatePath(): Promise<string>;
}

export function createTemporaryStorage(fileSystem: FileSystem): TemporaryStorage {
  const directory = `${fileSystem.cacheDirectory}/temporary`;
  // Remaining files only occupy cache space, and the next launch retries their removal.
  const cleanup = fileSystem.removePath(directory).catch(console.warn);

  return {
    async allocatePath() {
      await cleanup;
      await fileSystem.createDirectory(directory);
      return `${directory}/${createUuid()}`;
    },
  };
}
