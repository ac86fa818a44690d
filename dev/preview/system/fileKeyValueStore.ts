import type { FileSystem } from '@/services/FileSystem';
import type { KeyValueStore } from '@/services/system';

/** Stores one file a key, so that the storage faults and a reset apply to the values too. */
export function createFileKeyValueStore(fileSystem: FileSystem): KeyValueStore {
  function getValuePath(key: string): string {
    return `${fileSystem.documentDirectory}/${encodeURIComponent(key)}.value`;
  }

  return {
    async getItem(key) {
      const path = getValuePath(key);
      return (await fileSystem.hasPath(path)) ? fileSystem.readText(path) : null;
    },
    setItem: (key, value) => fileSystem.writeText(getValuePath(key), value),
  };
}
