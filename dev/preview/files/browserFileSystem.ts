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

  // React's development build throws on a Comlink proxy in a prop, so each method is a plain function.
  return {
    documentDirectory: `/${containerName}/documents`,
    cacheDirectory: `/${containerName}/cache`,
    createDirectory: (...rest) => worker.createDirectory(...rest),
    listDirectory: (...rest) => worker.listDirectory(...rest),
    hasPath: (...rest) => worker.hasPath(...rest),
    getByteLength: (...rest) => worker.getByteLength(...rest),
    getFreeByteCount: () => worker.getFreeByteCount(),
    readBytes: (...rest) => worker.readBytes(...rest),
    readRange: (...rest) => worker.readRange(...rest),
    readText: (...rest) => worker.readText(...rest),
    writeBytes: (...rest) => worker.writeBytes(...rest),
    writeRange: (...rest) => worker.writeRange(...rest),
    writeText: (...rest) => worker.writeText(...rest),
    appendBytes: (...rest) => worker.appendBytes(...rest),
    moveFile: (...rest) => worker.moveFile(...rest),
    copyFile: (...rest) => worker.copyFile(...rest),
    removePath: (...rest) => worker.removePath(...rest),
    getFileUrl,
  };
}

export const createFilesAtomically = bindTransaction('readwrite', content.createFiles);

export function removeContainer(containerName: string): Promise<void> {
  return bindTransaction('readwrite', paths.removePath)(`/${containerName}`);
}
