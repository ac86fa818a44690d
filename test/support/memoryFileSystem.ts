import type { FileSystem } from '@/services/FileSystem';

const DEFAULT_CAPACITY_BYTES = 64 * 1024 ** 3;

export interface MemoryFileSystem extends FileSystem {
  /** Sets the total size. A write that exceeds it stores the bytes that fit, then rejects. */
  setCapacity(byteCount: number): void;
  getUsedByteCount(): number;
  /** Returns the sorted absolute paths of all files under `directory`. */
  listFilePaths(directory?: string): string[];
}

function getParentPath(path: string) {
  return path.slice(0, path.lastIndexOf('/'));
}

function assertAbsolutePath(path: string) {
  if (!/^(\/[^/]+)+$/.test(path) || /\/\.\.?(\/|$)/.test(path)) {
    throw new Error(`path ${path} is not a normalized absolute path`);
  }
}

/** Rejects everything that the FileSystem contract does not promise. */
export function createMemoryFileSystem({ rootDirectory = '' } = {}): MemoryFileSystem {
  const documentDirectory = `${rootDirectory}/documents`;
  const cacheDirectory = `${rootDirectory}/cache`;
  const files = new Map<string, Uint8Array>();
  const directories = new Set<string>();
  let capacityBytes = DEFAULT_CAPACITY_BYTES;
  let usedByteCount = 0;

  function addDirectory(path: string) {
    if (path === '') return;
    if (files.has(path)) throw new Error(`path ${path} is a file`);
    addDirectory(getParentPath(path));
    directories.add(path);
  }

  function getFile(path: string) {
    const content = files.get(path);
    if (!content) throw new Error(`file ${path} does not exist`);
    return content;
  }

  function getFileRange(path: string, offset: number, byteLength: number) {
    const content = getFile(path);
    const isValid = [offset, byteLength].every((value) => Number.isInteger(value) && value >= 0);
    if (!isValid || offset + byteLength > content.length) {
      throw new Error(`offset ${offset} with byteLength ${byteLength} is outside file ${path}`);
    }
    return content.subarray(offset, offset + byteLength);
  }

  function assertWritable(path: string) {
    assertAbsolutePath(path);
    if (directories.has(path)) throw new Error(`path ${path} is a directory`);
    if (!directories.has(getParentPath(path))) throw new Error(`parent of ${path} does not exist`);
  }

  function assertUnused(targetPath: string) {
    assertWritable(targetPath);
    if (files.has(targetPath)) throw new Error(`targetPath ${targetPath} exists`);
  }

  /** Replaces the content from `offset` onward. Buffers double, so that appending stays linear. */
  function writeTail(path: string, offset: number, bytes: Uint8Array) {
    assertWritable(path);
    const previous = files.get(path) ?? new Uint8Array();
    const freeByteCount = Math.max(0, capacityBytes - usedByteCount + previous.length - offset);
    const storedBytes = bytes.subarray(0, freeByteCount);
    const byteLength = offset + storedBytes.length;
    let storage = new Uint8Array(previous.buffer);
    if (byteLength > storage.length) {
      storage = new Uint8Array(Math.max(byteLength, 2 * offset));
      storage.set(previous.subarray(0, offset));
    }
    storage.set(storedBytes, offset);
    files.set(path, storage.subarray(0, byteLength));
    usedByteCount += byteLength - previous.length;
    if (storedBytes.length < bytes.length) throw new Error(`no space left for file ${path}`);
  }

  function listFilePaths(directory = '') {
    return [...files.keys()].filter((path) => path.startsWith(`${directory}/`)).sort();
  }

  function removeFile(path: string) {
    usedByteCount -= getFile(path).length;
    files.delete(path);
  }

  addDirectory(documentDirectory);
  addDirectory(cacheDirectory);

  return {
    documentDirectory,
    cacheDirectory,
    listFilePaths,
    getUsedByteCount: () => usedByteCount,
    getFileUrl: (path) => `file://${encodeURI(path)}`,
    getFreeByteCount: async () => Math.max(0, capacityBytes - usedByteCount),
    getByteLength: async (path) => getFile(path).length,
    readBytes: async (path) => getFile(path).slice(),
    readRange: async (path, offset, byteLength) => getFileRange(path, offset, byteLength).slice(),
    readText: async (path) =>
      new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(getFile(path)),
    writeBytes: async (path, bytes) => writeTail(path, 0, bytes),
    writeRange: async (path, offset, bytes) => getFileRange(path, offset, bytes.length).set(bytes),
    writeText: async (path, text) => writeTail(path, 0, new TextEncoder().encode(text)),
    appendBytes: async (path, bytes) => writeTail(path, files.get(path)?.length ?? 0, bytes),

    setCapacity(byteCount) {
      capacityBytes = byteCount;
    },
    async createDirectory(path) {
      assertAbsolutePath(path);
      addDirectory(path);
    },
    async listDirectory(path) {
      if (!directories.has(path)) throw new Error(`directory ${path} does not exist`);
      // The contract promises no order; reversing exposes callers that rely on creation order.
      return [...directories, ...files.keys()]
        .filter((childPath) => getParentPath(childPath) === path)
        .reverse()
        .map((childPath) => ({
          name: childPath.slice(path.length + 1),
          isDirectory: directories.has(childPath),
        }));
    },
    async hasPath(path) {
      assertAbsolutePath(path);
      return files.has(path) || directories.has(path);
    },
    async moveFile(sourcePath, targetPath) {
      assertUnused(targetPath);
      files.set(targetPath, getFile(sourcePath));
      files.delete(sourcePath);
    },
    async copyFile(sourcePath, targetPath) {
      assertUnused(targetPath);
      writeTail(targetPath, 0, getFile(sourcePath));
    },
    async removePath(path) {
      assertAbsolutePath(path);
      if (files.has(path)) return removeFile(path);
      listFilePaths(path).forEach(removeFile);
      for (const directory of directories) {
        if (`${directory}/`.startsWith(`${path}/`)) directories.delete(directory);
      }
    },
  };
}
