import type { ByteRange } from '@/domain/book';
import type { FileSystem } from '@/services/FileSystem';

import { yieldToEventLoop } from './yieldToEventLoop';

/** Large enough to amortise a native call, small enough to checksum within a few frames. */
export const CHUNK_BYTE_LENGTH = 768 * 1024;

/** Passes `range` to `onChunk` in order, and lets the event loop run between chunks. */
export async function readFileChunks(
  fileSystem: FileSystem,
  path: string,
  range: ByteRange,
  onChunk: (bytes: Uint8Array, endOffset: number) => Promise<void> | void,
): Promise<void> {
  const rangeEnd = range.offset + range.byteLength;
  for (let offset = range.offset; offset < rangeEnd; offset += CHUNK_BYTE_LENGTH) {
    const endOffset = Math.min(offset + CHUNK_BYTE_LENGTH, rangeEnd);
    // A timer can take a whole frame, so it elapses while the chunk is read and processed.
    const timer = endOffset < rangeEnd ? yieldToEventLoop() : undefined;
    await onChunk(await fileSystem.readRange(path, offset, endOffset - offset), endOffset);
    await timer;
  }
}

/** Call after appending to a file: on iOS an append can fail without an error. */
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
