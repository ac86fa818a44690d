import type { FileSystem } from '@/services/FileSystem';
import type { KeyValueStore } from '@/services/system';

import type { Disk } from './disk';

interface FaultKind {
  name: string;
  /** The operation does half of its work first. Only an operation that is not atomic can. */
  isPartial: boolean;
  effect: 'reject' | 'rejectAll' | 'endProcess';
}

export const FAULT_KINDS: FaultKind[] = [
  { name: 'fails', isPartial: false, effect: 'reject' },
  { name: 'fails with all later ones', isPartial: false, effect: 'rejectAll' },
  { name: 'ends the process', isPartial: false, effect: 'endProcess' },
  { name: 'is partial and fails', isPartial: true, effect: 'reject' },
  { name: 'is partial and ends the process', isPartial: true, effect: 'endProcess' },
];

export interface Fault {
  kind: FaultKind;
  operationIndex: number;
}

interface LoggedOperation {
  description: string;
  isAtomic: boolean;
}

function getFirstHalf(bytes: Uint8Array) {
  return bytes.subarray(0, Math.floor(bytes.length / 2));
}

function createPartialOperations({ fileSystem, keyValueStore }: Disk) {
  return {
    writeBytes: (path, bytes) => fileSystem.writeBytes(path, getFirstHalf(bytes)),
    writeText: (path, text) => fileSystem.writeBytes(path, getFirstHalf(Buffer.from(text))),
    writeRange: (path, offset, bytes) => fileSystem.writeRange(path, offset, getFirstHalf(bytes)),
    appendBytes: (path, bytes) => fileSystem.appendBytes(path, getFirstHalf(bytes)),
    setItem: (key, value) => keyValueStore.setItem(key, value.slice(0, value.length / 2)),
    async copyFile(sourcePath, targetPath) {
      await fileSystem.writeBytes(targetPath, getFirstHalf(await fileSystem.readBytes(sourcePath)));
    },
    async removePath(path) {
      const filePaths = fileSystem.listFilePaths(path).filter((_path, index) => index % 2 === 1);
      await Promise.all(filePaths.map((filePath) => fileSystem.removePath(filePath)));
    },
  } satisfies Partial<FileSystem & KeyValueStore>;
}

/** Wraps the storage services. Operations are counted, and can fail, only after `armFault`. */
export function createFaultInjector(disk: Disk) {
  const partialOperations = new Map(Object.entries(createPartialOperations(disk) as object));
  const operations: LoggedOperation[] = [];
  let armedState: { fault?: Fault; onProcessEnd(): void } | undefined;

  function wrapOperation(name: string, operation: (...parameters: unknown[]) => unknown) {
    return async (...parameters: unknown[]) => {
      if (!armedState) return operation(...parameters);
      const { fault, onProcessEnd } = armedState;
      const operationIndex = operations.length;
      const description = `${name} ${parameters[0]}`;
      operations.push({ description, isAtomic: !partialOperations.has(name) });
      if (!fault || operationIndex < fault.operationIndex) return operation(...parameters);

      const { isPartial, effect } = fault.kind;
      const isTarget = operationIndex === fault.operationIndex;
      if (!isTarget && effect === 'reject') return operation(...parameters);
      if (isTarget && isPartial) await partialOperations.get(name)(...parameters);
      if (effect !== 'endProcess') throw new Error(`injected fault in ${description}`);
      if (isTarget) onProcessEnd();
      // An ended process runs no catch or finally block, so the operation never settles.
      return new Promise(() => {});
    };
  }

  function wrapService<Service extends object>(service: Service): Service {
    const wrappedEntries = Object.entries(service)
      .filter(([name, member]) => typeof member === 'function' && name !== 'getFileUrl')
      .map(([name, operation]) => [name, wrapOperation(name, operation)]);
    return { ...service, ...Object.fromEntries(wrappedEntries) };
  }

  return {
    fileSystem: wrapService<FileSystem>(disk.fileSystem),
    keyValueStore: wrapService<KeyValueStore>(disk.keyValueStore),
    operations,
    /** Without `fault`, operations are only logged. The result resolves when the process ends. */
    armFault: (fault?: Fault) =>
      new Promise<void>((onProcessEnd) => {
        armedState = { fault, onProcessEnd };
      }),
  };
}
