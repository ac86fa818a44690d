import type { ByteRange } from '@/domain/book';
import { hasSignature } from '@/media/bytes';
import { MediaFormatError } from '@/media/MediaFormatError';
import type { FileSystem } from '@/services/FileSystem';

import {
  BOX_HEADER_BYTE_LENGTH,
  BOX_TYPE_OFFSET,
  type BoxHeader,
  LARGE_BOX_HEADER_BYTE_LENGTH,
  parseBoxHeader,
} from './boxes';

/** An hour of video has a `moov` of about 3 MB. */
const MAX_MOVIE_BYTE_LENGTH = 64 * 1024 * 1024;
/** Each top-level box costs a native call. An unfragmented file has fewer than ten. */
const MAX_FILE_BOX_COUNT = 1024;

/** A top-level box, located without reading its payload. */
export interface FileBox extends BoxHeader {
  offset: number;
}

export interface Mp4Layout {
  fileByteLength: number;
  fileBoxes: FileBox[];
  /** The `moov` among `fileBoxes`. */
  movieBox: FileBox;
  moviePayload: Uint8Array;
}

export function getPayloadRange({ offset, headerByteLength, byteLength }: FileBox): ByteRange {
  return { offset: offset + headerByteLength, byteLength: byteLength - headerByteLength };
}

export function hasMp4Signature(firstBytes: Uint8Array): boolean {
  return hasSignature(firstBytes, 'ftyp', BOX_TYPE_OFFSET);
}

/** Reads the top-level box headers and `moov`, wherever it is. Never reads media data. */
export async function readMp4Layout(
  fileSystem: FileSystem,
  path: string,
  fileByteLength: number,
): Promise<Mp4Layout> {
  const fileBoxes = await readFileBoxes(fileSystem, path, fileByteLength);
  const movieBox = fileBoxes.find((box) => box.type === 'moov');
  if (!movieBox) {
    throw new MediaFormatError('malformed', 'required box moov is missing');
  }
  if (movieBox.byteLength > MAX_MOVIE_BYTE_LENGTH) {
    throw new MediaFormatError(
      'unsupported',
      `moov byteLength ${movieBox.byteLength} exceeds ${MAX_MOVIE_BYTE_LENGTH}`,
    );
  }
  const { offset, byteLength } = getPayloadRange(movieBox);
  const moviePayload = await fileSystem.readRange(path, offset, byteLength);
  return { fileByteLength, fileBoxes, movieBox, moviePayload };
}

async function readFileBoxes(
  fileSystem: FileSystem,
  path: string,
  fileByteLength: number,
): Promise<FileBox[]> {
  const boxes: FileBox[] = [];
  let offset = 0;
  while (offset + BOX_HEADER_BYTE_LENGTH <= fileByteLength) {
    const remainingByteLength = fileByteLength - offset;
    const readByteLength = Math.min(LARGE_BOX_HEADER_BYTE_LENGTH, remainingByteLength);
    const bytes = await fileSystem.readRange(path, offset, readByteLength);
    const header = parseFileBoxHeader(bytes, remainingByteLength, boxes);
    if (header.type === 'moof') {
      throw new MediaFormatError('unsupported', 'fragmented MP4 (box moof) is not supported');
    }
    if (boxes.length === MAX_FILE_BOX_COUNT) {
      throw new MediaFormatError('unsupported', `top-level box count exceeds ${boxes.length}`);
    }
    boxes.push({ ...header, offset });
    offset += header.byteLength;
  }
  return boxes;
}

/** Some cameras append a trailer that is not a box. After a complete movie it counts as `free`. */
function parseFileBoxHeader(
  bytes: Uint8Array,
  remainingByteLength: number,
  previousBoxes: readonly FileBox[],
): BoxHeader {
  try {
    return parseBoxHeader(bytes, 0, remainingByteLength);
  } catch (error) {
    const previousTypes = previousBoxes.map((box) => box.type);
    if (!previousTypes.includes('moov') || !previousTypes.includes('mdat')) {
      throw error;
    }
    return {
      type: 'free',
      headerByteLength: BOX_HEADER_BYTE_LENGTH,
      byteLength: remainingByteLength,
    };
  }
}
