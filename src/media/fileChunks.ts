import type { ByteRange } from '@/domain/book';
import type { FileSystem } from '@/services/FileSystem';

import { yieldToEventLoop } from './yieldToEventLoop';

/** Large enough to amortise a native call, small enough to checksum within a few frames. */
export const CHUNK_BYTE_LENGTH = 768 * 1024;

export function splitIntoChunks({ offset, byteLength }: ByteRange): ByteRange[] {
  return Array.from({ length: Math.ceil(byteLength / CHUNK_BYTE_LENGTH) }, (_, index) => ({
    offset: offset + index * CHUNK_BYTE_LENGTH,
    byteLength: Math.min(CHUNK_BYTE_LENGTH, byteLength - index * CHUNK_BYTE_LENGTH),
  }));
}

/** Passes `range` to `onChunk` in order, and lets the event loop run between chunks. */
export async function readFileChunks(
  fileSystem: FileSystem,
  path: string,
  range: ByteRange,
  onChunk: (bytes: Uint8Array, endOffset: number) => Promise<void> | void,
): Promise<void> {
  for (const { offset, byteLength } of splitIntoChunks(range)) {
    // A timer can take a whole frame, so it elapses while the chunk is read and processed.
    const timer = yieldToEventLoop();
    await onChunk(await fileSystem.readRange(path, offset, byteLength), offset + byteLength);
    await timer;
  }
}

/** Detects a write that was truncated without an error. Call it before committing the file. */
export async function verifyByteLength(
  fileSystem: FileSystem,
  path: string,
  expectedByteLength: number,
): Promise<void> {
  const byteLength = await fileSystem.getByteLength(path);
  if (byteLength !== expectedByteLength) {
    throw new Error(`path ${path} has byteLength ${byteLength}, expected ${expectedByteLength}`);
  }
}
