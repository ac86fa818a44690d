import type { MediaItem } from '@/domain/book';
import { createBufferedFile } from '@/media/bufferedFile';
import { computeCrc32 } from '@/media/crc32';
import { readFileChunks } from '@/media/fileChunks';
import { type ImageMediaType, removeImageMetadata } from '@/media/image/removeImageMetadata';
import { readMp4Layout } from '@/media/mp4/fileBoxes';
import { inspectVideo } from '@/media/video/inspectVideo';
import { createMetadataPatches } from '@/media/video/metadataPatches';
import { yieldToEventLoop } from '@/media/yieldToEventLoop';
import type { FileSystem } from '@/services/FileSystem';

/** The part of a picture's progress that reading takes. */
const IMAGE_READ_FRACTION = 0.5;

interface SourceFile {
  fileSystem: FileSystem;
  path: string;
  byteLength: number;
  onProgress?: (fraction: number) => void;
}

/** A source that has been read and validated. Nothing has been written yet. */
export interface PreparedMedia {
  properties: Pick<
    MediaItem,
    'byteLength' | 'crc32' | 'width' | 'height' | 'durationMs' | 'videoCodec'
  >;
  /** Stores the file, without its metadata. */
  saveFile(targetPath: string): Promise<void>;
}

export async function prepareImage(
  { fileSystem, path, byteLength, onProgress }: SourceFile,
  mediaType: ImageMediaType,
): Promise<PreparedMedia> {
  const sourceBytes = new Uint8Array(byteLength);
  await readFileChunks(fileSystem, path, { offset: 0, byteLength }, (chunk, endOffset) => {
    sourceBytes.set(chunk, endOffset - chunk.length);
    onProgress?.((IMAGE_READ_FRACTION * endOffset) / byteLength);
  });
  const { bytes, width, height } = removeImageMetadata(sourceBytes, mediaType);
  await yieldToEventLoop();
  const crc32 = await computeCrc32(bytes);

  return {
    properties: {
      byteLength: bytes.length,
      crc32,
      width,
      height,
      durationMs: null,
      videoCodec: null,
    },
    async saveFile(targetPath) {
      const file = createBufferedFile(fileSystem, targetPath);
      await file.appendBytes(bytes);
      await file.closeFile();
    },
  };
}

/** Reads only box headers and `moov`. The CRC is left to the first build, which reads every byte. */
export async function prepareVideo(source: SourceFile): Promise<PreparedMedia> {
  const { fileSystem, path, byteLength, onProgress } = source;
  const layout = await readMp4Layout(fileSystem, path, byteLength);
  const properties = { ...inspectVideo(layout), byteLength, crc32: null };
  const patches = createMetadataPatches(layout);

  return {
    properties,
    async saveFile(targetPath) {
      // Patched before the move, so that an interruption leaves no location in the book directory.
      for (const [index, patch] of patches.entries()) {
        await fileSystem.writeRange(path, patch.offset, patch.bytes);
        onProgress?.(index / patches.length);
      }
      await fileSystem.moveFile(path, targetPath);
    },
  };
}
