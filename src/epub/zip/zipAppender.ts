import type { ByteRange } from '@/domain/book';
import type { BufferedFile } from '@/media/bufferedFile';
import { concatBytes, sliceBytes } from '@/media/bytes';

import {
  encodeCentralHeader,
  encodeEndRecord,
  encodeLocalHeader,
  getLocalHeaderByteLength,
  parseEndRecord,
  parseFirstDosDateTime,
} from './zipRecords';

interface StoredEntry {
  contentRange: ByteRange;
  crc32: number;
}

interface ZipAppender {
  /** `appendContent` appends the entry's content to the file, and resolves to its CRC-32. */
  addStoredEntry(path: string, appendContent: () => Promise<number>): Promise<StoredEntry>;
  /** Writes the central directory and closes the file. */
  closeArchive(): Promise<void>;
}

/**
 * Starts `file` with the entries of `archive`, so that entries too large for memory can follow.
 * Each local header is completed after its content, instead of using a data descriptor: Java's
 * ZipInputStream rejects those on STORED entries.
 */
export async function createZipAppender(
  file: BufferedFile,
  archive: Uint8Array,
): Promise<ZipAppender> {
  const { entryCount, directoryOffset, directoryByteLength } = parseEndRecord(archive);
  const initialDirectory = sliceBytes(archive, directoryOffset, directoryByteLength);
  const dosDateTime = parseFirstDosDateTime(archive);
  const centralHeaders: Uint8Array[] = [];
  await file.appendBytes(archive.subarray(0, directoryOffset));

  return {
    async addStoredEntry(path, appendContent) {
      const headerOffset = file.getByteLength();
      await file.appendBytes(new Uint8Array(getLocalHeaderByteLength(path)));
      const offset = file.getByteLength();
      const crc32 = await appendContent();
      const byteLength = file.getByteLength() - offset;

      const header = { path, dosDateTime, crc32, byteLength };
      await file.overwriteBytes(headerOffset, encodeLocalHeader(header));
      centralHeaders.push(encodeCentralHeader(header, headerOffset));
      return { contentRange: { offset, byteLength }, crc32 };
    },

    async closeArchive() {
      const directory = concatBytes([initialDirectory, ...centralHeaders]);
      const endRecord = encodeEndRecord({
        entryCount: entryCount + centralHeaders.length,
        directoryOffset: file.getByteLength(),
        directoryByteLength: directory.length,
      });
      await file.appendBytes(concatBytes([directory, endRecord]));
      await file.closeFile();
    },
  };
}
