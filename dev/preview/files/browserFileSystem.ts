import { wrap } from 'comlink';

import type { FileSystem } from '@/services/FileSystem';

import * as content from './contentOperations';
import { bindTransaction } from './fileDatabase';
import { getFileUrl } from './fileUrl';
import type { FileOperations } from './fileWorker';
import FileWorker from './fileWorker?worker';
import * as paths from './pathOperations';

/** A file system in IndexedDB. Each `containerName` is a separate installation of the app. */
export function createBrowserFileSystem(containerName: string): FileSystem {
  const worker = wrap<FileOperations>(new FileWorker());

  return {
    documentDirectory: `/${containerName}/documents`,
    cacheDirectory: `/${containerName}/cache`,
    createDirectory: worker.createDirectory,
    listDirectory: worker.listDirectory,
    hasPath: worker.hasPath,
    getByteLength: worker.getByteLength,
    getFreeByteCount: worker.getFreeByteCount,
    readBytes: worker.readBytes,
    readRange: worker.readRange,
    readText: worker.readText,
    writeBytes: worker.writeBytes,
    writeRange: worker.writeRange,
    writeText: worker.writeText,
    appendBytes: worker.appendBytes,
    moveFile: worker.moveFile,
    copyFile: worker.copyFile,
    removePath: worker.removePath,
    getFileUrl,
  };
}

export const createFilesAtomically = bindTransaction('readwrite', content.createFiles);

export function removeContainer(containerName: string): Promise<void> {
  return bindTransaction('readwrite', paths.removePath)(`/${containerName}`);
}
