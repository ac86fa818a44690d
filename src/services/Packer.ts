import type { BookDocument, ByteRange } from '@/domain/book';

export interface BookSource {
  /** Every spoken phrase must have a clip. */
  document: BookDocument;
  /** The directory that the document's localPath values are relative to. */
  bookDirectory: string;
}

export interface PackedEpub {
  byteLength: number;
  durationMs: number;
  /** The stored narration M4A inside the EPUB file. */
  audioRange: ByteRange;
  /** Stored by the caller, so that a rebuild only copies the media. */
  crc32ByMediaId: Record<string, number>;
}

export interface Packer {
  /**
   * Writes the EPUB to `outputPath`, and leaves no file there after a failure or an abort.
   * `onProgress` receives a non-decreasing fraction from 0 to 1.
   */
  buildEpub(
    source: BookSource,
    outputPath: string,
    onProgress: (fraction: number) => void,
    abortSignal: AbortSignal,
  ): Promise<PackedEpub>;
}
