import type { FileSystem } from '@/services/FileSystem';

import { CHUNK_BYTE_LENGTH, verifyByteLength } from './fileChunks';
import { yieldToEventLoop } from './yieldToEventLoop';

/** A new file that is written in whole chunks. Await each call before making the next. */
export interface BufferedFile {
  /** Includes the bytes that are still buffered. */
  getByteLength(): number;
  appendBytes(bytes: Uint8Array): Promise<void>;
  /** Replaces bytes that were appended before. */
  overwriteBytes(offset: number, bytes: Uint8Array): Promise<void>;
  /** Writes the remainder and verifies the size of the file. */
  closeFile(): Promise<void>;
}

export function createBufferedFile(fileSystem: FileSystem, path: string): BufferedFile {
  let buffer = new Uint8Array(CHUNK_BYTE_LENGTH);
  let bufferedByteLength = 0;
  let flushedByteLength = 0;

  async function flushBuffer(): Promise<void> {
    const chunk = buffer.subarray(0, bufferedByteLength);
    const write =
      flushedByteLength === 0
        ? fileSystem.writeBytes(path, chunk)
        : fileSystem.appendBytes(path, chunk);
    await Promise.all([write, yieldToEventLoop()]);
    flushedByteLength += bufferedByteLength;
    buffer = new Uint8Array(CHUNK_BYTE_LENGTH);
    bufferedByteLength = 0;
  }

  return {
    getByteLength: () => flushedByteLength + bufferedByteLength,

    async appendBytes(bytes) {
      let offset = 0;
      while (offset < bytes.length) {
        if (bufferedByteLength === buffer.length) {
          await flushBuffer();
        }
        const part = bytes.subarray(offset, offset + buffer.length - bufferedByteLength);
        buffer.set(part, bufferedByteLength);
        bufferedByteLength += part.length;
        offset += part.length;
      }
    },

    async overwriteBytes(offset, bytes) {
      const flushedPart = bytes.subarray(0, Math.max(0, flushedByteLength - offset));
      if (flushedPart.length > 0) {
        await fileSystem.writeRange(path, offset, flushedPart);
      }
      buffer.set(bytes.subarray(flushedPart.length), Math.max(0, offset - flushedByteLength));
    },

    async closeFile() {
      await flushBuffer();
      await verifyByteLength(fileSystem, path, flushedByteLength);
    },
  };
}
