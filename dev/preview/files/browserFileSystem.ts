import type { FileSystem } from '@/services/FileSystem';

import * as content from './contentOperations';
import { bindTransaction } from './fileDatabase';
import { getFileUrl } from './fileUrl';
import * as paths from './pathOperations';

async function getFreeByteCount(): Promise<number> {
  const { quota = 0, usage = 0 } = await navigator.storage.estimate();
  return quota - usage;
}

/** A file system in IndexedDB. Each `containerName` is a separate installation of the app. */
export function createBrowserFileSystem(containerName: string): FileSystem {
  const readBytes = bindTransaction(content.readBytes);
  const writeBytes = bindTransaction(content.writeBytes);
  const decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });

  return {
    documentDirectory: `/${containerName}/documents`,
    cacheDirectory: `/${containerName}/cache`,
    createDirectory: bindTransaction(paths.createDirectory),
    listDirectory: bindTransaction(paths.listDirectory),
    hasPath: bindTransaction(paths.hasPath),
    getByteLength: bindTransaction(content.getByteLength),
    getFreeByteCount,
    readBytes,
    readRange: bindTransaction(content.readRange),
    readText: async (path) => decoder.decode(await readBytes(path)),
    writeBytes,
    writeRange: bindTransaction(content.writeRange),
    writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
    appendBytes: bindTransaction(content.appendBytes),
    moveFile: bindTransaction(paths.moveFile),
    copyFile: bindTransaction(content.copyFile),
    removePath: bindTransaction(paths.removePath),
    getFileUrl,
  };
}

export function removeContainer(containerName: string): Promise<void> {
  return bindTransaction(paths.removePath)(`/${containerName}`);
}
