import { openDB, type DBSchema, type IDBPDatabase, type IDBPTransaction } from 'idb';

export interface FileEntry {
  path: string;
  parentPath: string;
  isDirectory: false;
  /** Key of the file's chunks. It is independent of `path`, so a move copies no data. */
  contentId: string;
  byteLength: number;
}

interface DirectoryRecord {
  path: string;
  parentPath: string;
  isDirectory: true;
}

/** A file is a contiguous series of chunks, so an append writes only the new bytes. */
export interface Chunk {
  contentId: string;
  offset: number;
  bytes: Uint8Array;
}

interface FileSchema extends DBSchema {
  entries: { key: string; value: FileEntry | DirectoryRecord; indexes: { parentPath: string } };
  chunks: { key: [string, number]; value: Chunk };
}

export type FileTransaction = IDBPTransaction<FileSchema, ['entries', 'chunks'], 'readwrite'>;

let connection: Promise<IDBPDatabase<FileSchema>> | undefined;

function getDatabase(): Promise<IDBPDatabase<FileSchema>> {
  connection ??= openDB<FileSchema>('nazori-files', 1, {
    upgrade(database) {
      const entries = database.createObjectStore('entries', { keyPath: 'path' });
      entries.createIndex('parentPath', 'parentPath');
      database.createObjectStore('chunks', { keyPath: ['contentId', 'offset'] });
    },
  });
  return connection;
}

/** Returns a function that runs `operation` in its own transaction and resolves after the commit. */
export function bindTransaction<Arguments extends unknown[], Result>(
  mode: 'readonly' | 'readwrite',
  operation: (transaction: FileTransaction, ...rest: Arguments) => Promise<Result>,
): (...rest: Arguments) => Promise<Result> {
  return async (...rest) => {
    const database = await getDatabase();
    const transaction = database.transaction(['entries', 'chunks'], mode) as FileTransaction;
    const [result] = await Promise.all([operation(transaction, ...rest), transaction.done]);
    return result;
  };
}
