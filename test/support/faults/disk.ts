import { createUuid } from '@/domain/createUuid';

import { copyDirectory } from '../books/copyDirectory';
import { createFakeKeyValueStore } from '../fakeKeyValueStore';
import { createMemoryFileSystem } from '../memoryFileSystem';

/** Everything that outlives a process. */
export type Disk = ReturnType<typeof createDisk>;

/** Each disk has its own container path, as an iOS app has after an update. */
export function createDisk() {
  return {
    fileSystem: createMemoryFileSystem({ rootDirectory: `/${createUuid()}` }),
    keyValueStore: createFakeKeyValueStore(),
  };
}

/** Leaves out the cache directory, which the system may empty between launches. */
export async function copyDisk(source: Disk): Promise<Disk> {
  const target = createDisk();
  source.keyValueStore.items.forEach((value, key) => target.keyValueStore.items.set(key, value));
  await copyDirectory(
    { fileSystem: source.fileSystem, path: source.fileSystem.documentDirectory },
    { fileSystem: target.fileSystem, path: target.fileSystem.documentDirectory },
  );
  return target;
}
