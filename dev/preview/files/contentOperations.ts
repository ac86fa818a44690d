import { appendChunks, copyOverlap, getChunks, removeChunks } from './chunks';
import type { FileEntry, FileTransaction } from './fileDatabase';
import {
  createDirectory,
  createFileEntry,
  getFile,
  getParentPath,
  hasPath,
} from './pathOperations';

async function getOrCreateFile(transaction: FileTransaction, path: string): Promise<FileEntry> {
  const isExisting = await hasPath(transaction, path);
  return isExisting ? getFile(transaction, path) : createFileEntry(transaction, path);
}

export async function getByteLength(transaction: FileTransaction, path: string): Promise<number> {
  return (await getFile(transaction, path)).byteLength;
}

export async function readRange(
  transaction: FileTransaction,
  path: string,
  offset: number,
  byteLength: number,
): Promise<Uint8Array<ArrayBuffer>> {
  const file = await getFile(transaction, path);
  const chunks = await getChunks(transaction, file, offset, byteLength);
  const bytes = new Uint8Array(byteLength);
  for (const chunk of chunks) copyOverlap(chunk, { offset, bytes });
  return bytes;
}

export async function readBytes(transaction: FileTransaction, path: string): Promise<Uint8Array> {
  return readRange(transaction, path, 0, await getByteLength(transaction, path));
}

export async function writeBytes(
  transaction: FileTransaction,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  const file = await getOrCreateFile(transaction, path);
  await removeChunks(transaction, file);
  await appendChunks(transaction, { ...file, byteLength: 0 }, bytes);
}

export async function writeRange(
  transaction: FileTransaction,
  path: string,
  offset: number,
  bytes: Uint8Array,
): Promise<void> {
  const file = await getFile(transaction, path);
  for (const chunk of await getChunks(transaction, file, offset, bytes.length)) {
    copyOverlap({ offset, bytes }, chunk);
    await transaction.objectStore('chunks').put(chunk);
  }
}

export async function appendBytes(
  transaction: FileTransaction,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  await appendChunks(transaction, await getOrCreateFile(transaction, path), bytes);
}

export async function copyFile(
  transaction: FileTransaction,
  sourcePath: string,
  targetPath: string,
): Promise<void> {
  const bytes = await readBytes(transaction, sourcePath);
  await appendChunks(transaction, await createFileEntry(transaction, targetPath), bytes);
}

/** Creates new files together with their directories. */
export async function createFiles(
  transaction: FileTransaction,
  files: { path: string; bytes: Uint8Array }[],
): Promise<void> {
  const directories = new Set(files.map(({ path }) => getParentPath(path)));
  await Promise.all([...directories].map((path) => createDirectory(transaction, path)));
  await Promise.all(
    files.map(async ({ path, bytes }) =>
      appendChunks(transaction, await createFileEntry(transaction, path), bytes),
    ),
  );
}
