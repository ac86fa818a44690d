import type { FileSystem } from '@/services/FileSystem';

import type { FaultStore } from './faults';
import type { OperationGate } from './operationGate';
import { waitForDelay } from './waitForDelay';

const SLOW_STORAGE_DELAY_MS = 120;

type Operation<Arguments extends unknown[], Result> = (
  path: string,
  ...rest: Arguments
) => Promise<Result>;

/** Returns a view of `fileSystem` that applies the storage faults and the operation gate. */
export function addStorageFaults(
  fileSystem: FileSystem,
  faults: FaultStore,
  gate: OperationGate,
): FileSystem {
  async function waitForStorage(name: 'readFile' | 'writeFile'): Promise<void> {
    await gate.waitUntilReleased(name);
    if (faults.getState().isStorageSlow) await waitForDelay(SLOW_STORAGE_DELAY_MS);
  }

  function wrapRead<Arguments extends unknown[], Result>(
    operation: Operation<Arguments, Result>,
  ): Operation<Arguments, Result> {
    return async (path, ...rest) => {
      await waitForStorage('readFile');
      return operation(path, ...rest);
    };
  }

  function wrapWrite<Arguments extends unknown[]>(
    operation: Operation<Arguments, void>,
  ): Operation<Arguments, void> {
    return async (path, ...rest) => {
      await waitForStorage('writeFile');
      if (faults.getState().shouldFailWrites) throw new Error(`EIO: cannot write path ${path}`);
      return operation(path, ...rest);
    };
  }

  function wrapAllocatingWrite<Arguments extends unknown[]>(
    operation: Operation<Arguments, void>,
  ): Operation<Arguments, void> {
    return wrapWrite(async (path, ...rest) => {
      if (faults.getState().isDiskFull) throw new Error(`ENOSPC: no space for path ${path}`);
      return operation(path, ...rest);
    });
  }

  return {
    documentDirectory: fileSystem.documentDirectory,
    cacheDirectory: fileSystem.cacheDirectory,
    getFileUrl: fileSystem.getFileUrl,
    getFreeByteCount: async () =>
      faults.getState().isDiskFull ? 0 : fileSystem.getFreeByteCount(),
    listDirectory: wrapRead(fileSystem.listDirectory),
    hasPath: wrapRead(fileSystem.hasPath),
    getByteLength: wrapRead(fileSystem.getByteLength),
    readBytes: wrapRead(fileSystem.readBytes),
    readRange: wrapRead(fileSystem.readRange),
    readText: wrapRead(fileSystem.readText),
    createDirectory: wrapWrite(fileSystem.createDirectory),
    writeRange: wrapWrite(fileSystem.writeRange),
    moveFile: wrapWrite(fileSystem.moveFile),
    removePath: wrapWrite(fileSystem.removePath),
    writeBytes: wrapAllocatingWrite(fileSystem.writeBytes),
    writeText: wrapAllocatingWrite(fileSystem.writeText),
    appendBytes: wrapAllocatingWrite(fileSystem.appendBytes),
    copyFile: wrapAllocatingWrite(fileSystem.copyFile),
  };
}
