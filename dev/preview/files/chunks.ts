import type { Chunk, FileEntry, FileTransaction } from './fileDatabase';

/** Bounds the data that a small ranged read of a large file has to load. */
const MAX_CHUNK_BYTE_LENGTH = 256 * 1024;

function getKeyRange(file: FileEntry, firstOffset: number, lastOffset: number): IDBKeyRange {
  return IDBKeyRange.bound([file.contentId, firstOffset], [file.contentId, lastOffset]);
}

/** Returns the chunks that cover a byte range, and throws unless the range is inside `file`. */
export async function getChunks(
  transaction: FileTransaction,
  file: FileEntry,
  offset: number,
  byteLength: number,
): Promise<Chunk[]> {
  if (offset < 0 || byteLength < 0 || offset + byteLength > file.byteLength) {
    throw new RangeError(
      `offset ${offset} with byteLength ${byteLength} is outside ${file.path} (${file.byteLength} bytes)`,
    );
  }
  const chunks = transaction.objectStore('chunks');
  const firstCursor = await chunks.openKeyCursor(getKeyRange(file, 0, offset), 'prev');
  return chunks.getAll(getKeyRange(file, firstCursor?.key[1] ?? 0, offset + byteLength));
}

/** Copies the bytes at the file offsets that `source` and `target` have in common. */
export function copyOverlap(
  source: Omit<Chunk, 'contentId'>,
  target: Omit<Chunk, 'contentId'>,
): void {
  const start = Math.max(source.offset, target.offset);
  const end = target.offset + target.bytes.length;
  const overlap = source.bytes.subarray(start - source.offset, end - source.offset);
  target.bytes.set(overlap, start - target.offset);
}

/** Stores `bytes` after the last chunk of `file`, and saves its entry with the new length. */
export async function appendChunks(
  transaction: FileTransaction,
  file: FileEntry,
  bytes: Uint8Array,
): Promise<void> {
  for (let start = 0; start < bytes.length; start += MAX_CHUNK_BYTE_LENGTH) {
    await transaction.objectStore('chunks').put({
      contentId: file.contentId,
      offset: file.byteLength + start,
      // IndexedDB would store the whole underlying buffer of a subarray.
      bytes: bytes.slice(start, start + MAX_CHUNK_BYTE_LENGTH),
    });
  }
  const byteLength = file.byteLength + bytes.length;
  await transaction.objectStore('entries').put({ ...file, byteLength });
}

export function removeChunks(transaction: FileTransaction, file: FileEntry): Promise<void> {
  return transaction.objectStore('chunks').delete(getKeyRange(file, 0, Infinity));
}
