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
  const readBytes = bindTransaction('readonly', content.readBytes);
  const writeBytes = bindTransaction('readwrite', content.writeBytes);
  const decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });

  return {
    documentDirectory: `/${containerName}/documents`,
    cacheDirectory: `/${containerName}/cache`,
    createDirectory: bindTransaction('readwrite', paths.createDirectory),
    listDirectory: bindTransaction('readonly', paths.listDirectory),
    hasPath: bindTransaction('readonly', paths.hasPath),
    getByteLength: bindTransaction('readonly', content.getByteLength),
    getFreeByteCount,
    readBytes,
    readRange: bindTransaction('readonly', content.readRange),
    readText: async (path) => decoder.decode(await readBytes(path)),
    writeBytes,
    writeRange: bindTransaction('readwrite', content.writeRange),
    writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
    appendBytes: bindTransaction('readwrite', content.appendBytes),
    moveFile: bindTransaction('readwrite', paths.moveFile),
    copyFile: bindTransaction('readwrite', content.copyFile),
    removePath: bindTransaction('readwrite', paths.removePath),
    getFileUrl,
  };
}

export const createFilesAtomically = bindTransaction('readwrite', content.createFiles);

export function removeContainer(containerName: string): Promise<void> {
  return bindTransaction('readwrite', paths.removePath)(`/${containerName}`);
}
