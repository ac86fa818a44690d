import { constants, existsSync, mkdirSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { pathToFileURL } from 'node:url';

import type { FileSystem } from '@/services/FileSystem';

/** Opens `path`, checks that the range is inside it, and checks the byte count of `transfer`. */
async function transferRange(
  path: string,
  flags: 'r' | 'r+',
  offset: number,
  byteLength: number,
  transfer: (file: fs.FileHandle) => Promise<number>,
): Promise<void> {
  const file = await fs.open(path, flags);
  try {
    const { size } = await file.stat();
    if (offset < 0 || offset + byteLength > size) {
      throw new Error(`offset ${offset} with byteLength ${byteLength} is outside file ${path}`);
    }
    const byteCount = await transfer(file);
    if (byteCount !== byteLength) {
      throw new Error(`transferred ${byteCount} of ${byteLength} bytes of file ${path}`);
    }
  } finally {
    await file.close();
  }
}

/** Creates `documents/` and `cache/` in `rootDirectory`, which must be absolute. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const documentDirectory = `${rootDirectory}/documents`;
  const cacheDirectory = `${rootDirectory}/cache`;
  mkdirSync(documentDirectory, { recursive: true });
  mkdirSync(cacheDirectory, { recursive: true });

  return {
    documentDirectory,
    cacheDirectory,
    getFileUrl: (path) => pathToFileURL(path).href,
    hasPath: async (path) => existsSync(path),
    getByteLength: async (path) => (await fs.stat(path)).size,
    readText: (path) => fs.readFile(path, 'utf8'),
    writeBytes: (path, bytes) => fs.writeFile(path, bytes),
    writeText: (path, text) => fs.writeFile(path, text),
    appendBytes: (path, bytes) => fs.appendFile(path, bytes),
    copyFile: (sourcePath, targetPath) =>
      fs.copyFile(sourcePath, targetPath, constants.COPYFILE_EXCL),
    removePath: (path) => fs.rm(path, { recursive: true, force: true }),

    async createDirectory(path) {
      await fs.mkdir(path, { recursive: true });
    },
    async listDirectory(path) {
      const entries = await fs.readdir(path, { withFileTypes: true });
      return entries.map((entry) => ({ name: entry.name, isDirectory: entry.isDirectory() }));
    },
    async getFreeByteCount() {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
    async readBytes(path) {
      // Buffer.slice shares memory where Uint8Array.slice copies, so no Buffer is returned.
      const { buffer, byteOffset, byteLength } = await fs.readFile(path);
      return new Uint8Array(buffer, byteOffset, byteLength);
    },
    async readRange(path, offset, byteLength) {
      const bytes = new Uint8Array(byteLength);
      await transferRange(path, 'r', offset, byteLength, async (file) => {
        return (await file.read(bytes, 0, byteLength, offset)).bytesRead;
      });
      return bytes;
    },
    async writeRange(path, offset, bytes) {
      await transferRange(path, 'r+', offset, bytes.length, async (file) => {
        return (await file.write(bytes, 0, bytes.length, offset)).bytesWritten;
      });
    },
    async moveFile(sourcePath, targetPath) {
      if (existsSync(targetPath)) throw new Error(`targetPath ${targetPath} exists`);
      await fs.rename(sourcePath, targetPath);
    },
  };
}
