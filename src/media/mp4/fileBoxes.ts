import { hasSignature } from '@/media/bytes';
import { MediaFormatError } from '@/media/MediaFormatError';
import type { FileSystem } from '@/services/FileSystem';

import {
  BOX_HEADER_BYTE_LENGTH,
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
  fileBoxes: FileBox[];
  /** The payload of `moov`, and its offset in the file. */
  moviePayload: Uint8Array;
  moviePayloadOffset: number;
}

export function hasMp4Signature(firstBytes: Uint8Array): boolean {
  return hasSignature(firstBytes, 'ftyp', 4);
}

/** Reads the top-level box headers and `moov`, wherever it is. Never reads media data. */
export async function readMp4Layout(
  fileSystem: FileSystem,
  path: string,
  fileByteLength: number,
): Promise<Mp4Layout> {
  const fileBoxes = await readFileBoxes(fileSystem, path, fileByteLength);
  const movie = fileBoxes.find((box) => box.type === 'moov');
  if (!movie || movie.byteLength === movie.headerByteLength) {
    throw new MediaFormatError('malformed', 'required box moov is missing or empty');
  }
  if (movie.byteLength > MAX_MOVIE_BYTE_LENGTH) {
    throw new MediaFormatError(
      'unsupported',
      `moov byteLength ${movie.byteLength} exceeds ${MAX_MOVIE_BYTE_LENGTH}`,
    );
  }
  const moviePayloadOffset = movie.offset + movie.headerByteLength;
  const payloadByteLength = movie.byteLength - movie.headerByteLength;
  const moviePayload = await fileSystem.readRange(path, moviePayloadOffset, payloadByteLength);
  return { fileBoxes, moviePayload, moviePayloadOffset };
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
    const header = parseBoxHeader(bytes, 0, remainingByteLength);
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
