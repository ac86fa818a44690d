// Performs file operations outside the app's thread, as a phone's file module does.
import { expose } from 'comlink';

import type { FileSystem } from '@/services/FileSystem';

import * as content from './contentOperations';
import { bindTransaction } from './fileDatabase';
import * as paths from './pathOperations';

export type FileOperations = Omit<
  FileSystem,
  'documentDirectory' | 'cacheDirectory' | 'getFileUrl'
>;

const readBytes = bindTransaction('readonly', content.readBytes);
const writeBytes = bindTransaction('readwrite', content.writeBytes);
const decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });

async function getFreeByteCount(): Promise<number> {
  const { quota = 0, usage = 0 } = await navigator.storage.estimate();
  return quota - usage;
}

expose({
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
} satisfies FileOperations);
