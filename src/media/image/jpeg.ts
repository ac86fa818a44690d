/** JPEG marker segments: ITU-T T.81, annex B. */
import {
  concatBytes,
  encodeAscii,
  encodeUint16s,
  hasSignature,
  readUint,
  sliceBytes,
  sumByteLengths,
} from '@/media/bytes';
import { MediaFormatError } from '@/media/MediaFormatError';

import { type CleanImage, createCleanImage } from './cleanImage';
import { encodeOrientation, parseOrientation, UPRIGHT_ORIENTATION } from './exif';

const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const FIRST_RESTART = 0xd0;
const LAST_RESTART = 0xd7;
/** Baseline, extended and progressive. Reading systems decode no other process. */
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
/** Huffman tables, quantisation tables and the restart interval. */
const TABLE_MARKERS = [0xc4, 0xdb, 0xdd];
const IMAGE_DATA_MARKERS = [...FRAME_MARKERS, ...TABLE_MARKERS, START_OF_SCAN];

const JFIF = { marker: 0xe0, identifier: 'JFIF\0' };
const EXIF = { marker: 0xe1, identifier: 'Exif\0\0' };
const ICC_PROFILE = { marker: 0xe2, identifier: 'ICC_PROFILE\0' };
const ADOBE_COLOR_TRANSFORM = { marker: 0xee, identifier: 'Adobe' };

/** The identifier, version and pixel density. A thumbnail's size and pixels follow. */
const JFIF_FIELDS_BYTE_LENGTH = 12;

interface Segment {
  marker: number;
  payload: Uint8Array;
  /** From the marker on. A scan includes its entropy-coded data. */
  bytes: Uint8Array;
}

/**
 * Keeps only image data, colour information and the orientation, without re-encoding. That removes
 * Exif, XMP, IPTC, comments, thumbnails and whatever follows the image (MPF images, motion photos).
 */
export function removeJpegMetadata(bytes: Uint8Array): CleanImage {
  const segments = parseSegments(bytes);
  const frame = segments.find((segment) => FRAME_MARKERS.includes(segment.marker));
  if (!frame || !segments.some((segment) => segment.marker === START_OF_SCAN)) {
    throw new MediaFormatError('unsupported', 'JPEG has no baseline or progressive image data');
  }
  const jfif = segments.find((segment) => isApplicationSegment(segment, JFIF));
  const exif = segments.find((segment) => isApplicationSegment(segment, EXIF));
  const orientation = exif
    ? parseOrientation(exif.payload.subarray(EXIF.identifier.length))
    : UPRIGHT_ORIENTATION;

  const parts = [
    Uint8Array.of(MARKER_PREFIX, START_OF_IMAGE),
    ...(jfif ? [encodeJfifWithoutThumbnail(jfif)] : []),
    ...(orientation === UPRIGHT_ORIENTATION ? [] : [encodeExifSegment(orientation)]),
    ...segments.filter(isCopiedSegment).map((segment) => segment.bytes),
    Uint8Array.of(MARKER_PREFIX, END_OF_IMAGE),
  ];
  const size = { height: readUint(frame.payload, 1, 2), width: readUint(frame.payload, 3, 2) };
  return createCleanImage(parts, size, orientation);
}

/** Returns the segments between the start and the end of the first image. */
function parseSegments(bytes: Uint8Array): Segment[] {
  const segments: Segment[] = [];
  let offset = findMarkerOffset(bytes, 2);
  while (bytes[offset + 1] !== END_OF_IMAGE) {
    const marker = readUint(bytes, offset + 1, 1);
    // The length counts its own two bytes.
    const payload = sliceBytes(bytes, offset + 4, readUint(bytes, offset + 2, 2) - 2);
    const payloadEnd = offset + 4 + payload.length;
    const nextOffset = findMarkerOffset(bytes, payloadEnd);
    const segmentEnd = marker === START_OF_SCAN ? nextOffset : payloadEnd;
    segments.push({ marker, payload, bytes: bytes.subarray(offset, segmentEnd) });
    offset = nextOffset;
  }
  return segments;
}

/** Skips fill bytes, and the stuffed zeros and restart markers of entropy-coded data. */
function findMarkerOffset(bytes: Uint8Array, startOffset: number): number {
  let offset = bytes.indexOf(MARKER_PREFIX, startOffset);
  while (offset !== -1) {
    const code = bytes[offset + 1] ?? 0;
    const isRestart = code >= FIRST_RESTART && code <= LAST_RESTART;
    if (code !== 0 && code !== MARKER_PREFIX && !isRestart) {
      return offset;
    }
    offset = bytes.indexOf(MARKER_PREFIX, offset + 1);
  }
  throw new MediaFormatError('malformed', `JPEG has no marker after offset ${startOffset}`);
}

function isApplicationSegment(segment: Segment, kind: typeof JFIF): boolean {
  return segment.marker === kind.marker && hasSignature(segment.payload, kind.identifier);
}

function isCopiedSegment(segment: Segment): boolean {
  return (
    IMAGE_DATA_MARKERS.includes(segment.marker) ||
    isApplicationSegment(segment, ICC_PROFILE) ||
    isApplicationSegment(segment, ADOBE_COLOR_TRANSFORM)
  );
}

function encodeJfifWithoutThumbnail(jfif: Segment): Uint8Array {
  const fields = sliceBytes(jfif.payload, 0, JFIF_FIELDS_BYTE_LENGTH);
  return encodeSegment(JFIF.marker, [fields, Uint8Array.of(0, 0)]);
}

function encodeExifSegment(orientation: number): Uint8Array {
  return encodeSegment(EXIF.marker, [encodeAscii(EXIF.identifier), encodeOrientation(orientation)]);
}

function encodeSegment(marker: number, parts: readonly Uint8Array[]): Uint8Array {
  const length = encodeUint16s([2 + sumByteLengths(parts)]);
  return concatBytes([Uint8Array.of(MARKER_PREFIX, marker), length, ...parts]);
}
