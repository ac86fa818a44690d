/** PNG chunks: a length, a type, the data and a CRC. */
import {
  concatBytes,
  encodeAscii,
  encodeUint32s,
  readAscii,
  readUint,
  sliceBytes,
} from '@/media/bytes';
import { updateCrc32 } from '@/media/crc32';
import { MediaFormatError } from '@/media/MediaFormatError';

import { type CleanImage, createCleanImage } from './cleanImage';
import { encodeOrientation, parseOrientation, UPRIGHT_ORIENTATION } from './exif';

export const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';

const CHUNK_OVERHEAD_BYTE_LENGTH = 12;

const PIXEL_CHUNK_TYPES = ['PLTE', 'tRNS', 'IDAT', 'IEND'];
const COLOR_CHUNK_TYPES = ['cHRM', 'cICP', 'gAMA', 'iCCP', 'sBIT', 'sRGB'];
const ANIMATION_CHUNK_TYPES = ['acTL', 'fcTL', 'fdAT'];
const COPIED_CHUNK_TYPES = [...PIXEL_CHUNK_TYPES, ...COLOR_CHUNK_TYPES, ...ANIMATION_CHUNK_TYPES];

interface Chunk {
  type: string;
  data: Uint8Array;
  bytes: Uint8Array;
}

/** Keeps only pixels, colour information, animation and the orientation, without re-encoding. */
export function removePngMetadata(bytes: Uint8Array): CleanImage {
  const [header, ...chunks] = parseChunks(bytes);
  if (header?.type !== 'IHDR' || !chunks.some((chunk) => chunk.type === 'IDAT')) {
    throw new MediaFormatError('malformed', 'PNG lacks a leading IHDR or an IDAT chunk');
  }
  const exif = chunks.find((chunk) => chunk.type === 'eXIf');
  const orientation = exif ? parseOrientation(exif.data) : UPRIGHT_ORIENTATION;

  const parts = [
    encodeAscii(PNG_SIGNATURE),
    header.bytes,
    ...(orientation === UPRIGHT_ORIENTATION ? [] : [encodeExifChunk(orientation)]),
    ...chunks.filter(({ type }) => COPIED_CHUNK_TYPES.includes(type)).map((chunk) => chunk.bytes),
  ];
  const size = { width: readUint(header.data, 0, 4), height: readUint(header.data, 4, 4) };
  return createCleanImage(parts, size, orientation);
}

/** Returns the chunks up to and including IEND. */
function parseChunks(bytes: Uint8Array): Chunk[] {
  const chunks: Chunk[] = [];
  let offset = PNG_SIGNATURE.length;
  while (chunks.at(-1)?.type !== 'IEND') {
    const byteLength = readUint(bytes, offset, 4) + CHUNK_OVERHEAD_BYTE_LENGTH;
    const chunk = sliceBytes(bytes, offset, byteLength);
    chunks.push({ type: readAscii(chunk, 4, 4), data: chunk.subarray(8, -4), bytes: chunk });
    offset += byteLength;
  }
  return chunks;
}

function encodeExifChunk(orientation: number): Uint8Array {
  const data = encodeOrientation(orientation);
  const typeAndData = concatBytes([encodeAscii('eXIf'), data]);
  const crc32 = updateCrc32(typeAndData);
  return concatBytes([encodeUint32s([data.length]), typeAndData, encodeUint32s([crc32])]);
}
