import type { FileSystem } from '@/services/FileSystem';

/** The part of @dr.pogodin/react-native-fs that the adapter calls. */
export interface FileLibrary {
  CachesDirectoryPath: string;
  DocumentDirectoryPath: string;
  appendFile(path: string, content: string, encoding: 'base64'): Promise<void>;
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  exists(path: string): Promise<boolean>;
  getFSInfo(): Promise<{ freeSpace: number }>;
  mkdir(path: string): Promise<void>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  read(path: string, length: number, position: number, encoding: 'base64'): Promise<string>;
  readDir(path: string): Promise<{ name: string; isDirectory(): boolean }[]>;
  readFile(path: string, encoding: 'base64'): Promise<string>;
  stat(path: string): Promise<{ size: number }>;
  unlink(path: string): Promise<void>;
  write(path: string, content: string, position: number, encoding: 'base64'): Promise<void>;
  writeFile(path: string, content: string, encoding: 'base64'): Promise<void>;
}

/** The part of react-native-quick-base64 that the adapter calls. */
export interface Base64Library {
  fromByteArray(bytes: Uint8Array): string;
  toByteArray(content: string): Uint8Array;
}

/** Android converts the read offset to a 32-bit integer, and would return other bytes. */
const MAX_READ_OFFSET = 2 ** 31 - 1;

export function createDeviceFileSystem(files: FileLibrary, base64: Base64Library): FileSystem {
  async function getByteLength(path: string): Promise<number> {
    return (await files.stat(path)).size;
  }

  function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    return files.writeFile(path, base64.fromByteArray(bytes), 'base64');
  }

  /** iOS rejects an existing target; Android would replace it. */
  async function assertTargetMissing(targetPath: string): Promise<void> {
    if (await files.exists(targetPath)) throw new Error(`targetPath ${targetPath} exists`);
  }

  return {
    documentDirectory: files.DocumentDirectoryPath,
    cacheDirectory: files.CachesDirectoryPath,
    createDirectory: (path) => files.mkdir(path),
    hasPath: (path) => files.exists(path),
    getByteLength,
    getFreeByteCount: async () => (await files.getFSInfo()).freeSpace,
    getFileUrl: (path) => `file://${path.split('/').map(encodeURIComponent).join('/')}`,
    readBytes: async (path) => base64.toByteArray(await files.readFile(path, 'base64')),
    readText: async (path) => decodeBase64Text(await files.readFile(path, 'base64')),
    writeBytes,
    writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),

    async listDirectory(path) {
      const entries = await files.readDir(path);
      return entries.map((entry) => ({ name: entry.name, isDirectory: entry.isDirectory() }));
    },

    async readRange(path, offset, byteLength) {
      if (offset < 0 || offset > MAX_READ_OFFSET || byteLength < 0) {
        throw createRangeError(path, offset, byteLength);
      }
      // With length 0, iOS reads to the end of the file.
      if (byteLength === 0) {
        if (offset > (await getByteLength(path))) throw createRangeError(path, offset, byteLength);
        return new Uint8Array();
      }
      const bytes = base64.toByteArray(await files.read(path, byteLength, offset, 'base64'));
      if (bytes.length !== byteLength) throw createRangeError(path, offset, byteLength);
      return bytes;
    },

    async writeRange(path, offset, bytes) {
      if (offset < 0 || offset + bytes.length > (await getByteLength(path))) {
        throw createRangeError(path, offset, bytes.length);
      }
      if (bytes.length === 0) return;
      const content = base64.fromByteArray(bytes);
      await files.write(path, content, offset, 'base64');
      // iOS resolves without writing when it cannot open the file for updating.
      if ((await files.read(path, bytes.length, offset, 'base64')) !== content) {
        throw new Error(`write of ${bytes.length} bytes at offset ${offset} of ${path} was lost`);
      }
    },

    async appendBytes(path, bytes) {
      const previousByteLength = (await files.exists(path)) ? await getByteLength(path) : 0;
      await files.appendFile(path, base64.fromByteArray(bytes), 'base64');
      // iOS resolves without writing when it cannot open the file for updating.
      if ((await getByteLength(path)) < previousByteLength + bytes.length) {
        throw new Error(`append of ${bytes.length} bytes to ${path} was lost`);
      }
    },

    async moveFile(sourcePath, targetPath) {
      await assertTargetMissing(targetPath);
      await files.moveFile(sourcePath, targetPath);
    },

    async copyFile(sourcePath, targetPath) {
      await assertTargetMissing(targetPath);
      await files.copyFile(sourcePath, targetPath);
    },

    async removePath(path) {
      // unlink rejects a missing path, and on Android resolves after a failed deletion.
      const cause = await files.unlink(path).catch((error: unknown) => error);
      if (await files.exists(path)) throw new Error(`path ${path} was not removed`, { cause });
    },
  };
}

function createRangeError(path: string, offset: number, byteLength: number): RangeError {
  return new RangeError(
    `range at offset ${offset} with byteLength ${byteLength} is outside ${path}`,
  );
}

/** Uses three engine built-ins, because the library's own UTF-8 decoder is a JavaScript loop. */
function decodeBase64Text(content: string): string {
  return decodeURIComponent(escape(atob(content)));
}
