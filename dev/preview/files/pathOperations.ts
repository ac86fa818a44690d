import type { DirectoryEntry } from '@/services/FileSystem';

import { removeChunks } from './chunks';
import type { FileEntry, FileTransaction } from './fileDatabase';

const ROOT_PATH = '';

export function getParentPath(path: string): string {
  if (!path.startsWith('/')) throw new Error(`path ${path} is not absolute`);
  return path.slice(0, path.lastIndexOf('/'));
}

async function assertDirectory(transaction: FileTransaction, path: string): Promise<void> {
  const entry = await transaction.objectStore('entries').get(path);
  if (!entry?.isDirectory) throw new Error(`ENOENT: no directory at path ${path}`);
}

export async function hasPath(transaction: FileTransaction, path: string): Promise<boolean> {
  return (await transaction.objectStore('entries').count(path)) > 0;
}

export async function getFile(transaction: FileTransaction, path: string): Promise<FileEntry> {
  const entry = await transaction.objectStore('entries').get(path);
  if (!entry || entry.isDirectory) throw new Error(`ENOENT: no file at path ${path}`);
  return entry;
}

/** Returns an unsaved entry for an empty file. Throws unless `path` is free and has a parent. */
export async function createFileEntry(
  transaction: FileTransaction,
  path: string,
): Promise<FileEntry> {
  const parentPath = getParentPath(path);
  await assertDirectory(transaction, parentPath);
  if (await hasPath(transaction, path)) throw new Error(`EEXIST: path ${path} exists`);
  return { path, parentPath, isDirectory: false, contentId: crypto.randomUUID(), byteLength: 0 };
}

export async function createDirectory(transaction: FileTransaction, path: string): Promise<void> {
  const entries = transaction.objectStore('entries');
  const entry = await entries.get(path);
  if (path === ROOT_PATH || entry?.isDirectory) return;
  if (entry) throw new Error(`EEXIST: path ${path} is a file`);
  const parentPath = getParentPath(path);
  await createDirectory(transaction, parentPath);
  await entries.put({ path, parentPath, isDirectory: true });
}

export async function listDirectory(
  transaction: FileTransaction,
  path: string,
): Promise<DirectoryEntry[]> {
  const [children] = await Promise.all([
    transaction.objectStore('entries').index('parentPath').getAll(path),
    assertDirectory(transaction, path),
  ]);
  return children.map((child) => ({
    name: child.path.slice(path.length + 1),
    isDirectory: child.isDirectory,
  }));
}

export async function moveFile(
  transaction: FileTransaction,
  sourcePath: string,
  targetPath: string,
): Promise<void> {
  const { contentId, byteLength } = await getFile(transaction, sourcePath);
  const target = await createFileEntry(transaction, targetPath);
  await transaction.objectStore('entries').put({ ...target, contentId, byteLength });
  await transaction.objectStore('entries').delete(sourcePath);
}

export async function removePath(transaction: FileTransaction, path: string): Promise<void> {
  const entries = transaction.objectStore('entries');
  const entry = await entries.get(path);
  if (!entry) return;
  if (entry.isDirectory) {
    const childPaths = await entries.index('parentPath').getAllKeys(path);
    await Promise.all(childPaths.map((childPath) => removePath(transaction, childPath)));
  } else {
    await removeChunks(transaction, entry);
  }
  await entries.delete(path);
}
