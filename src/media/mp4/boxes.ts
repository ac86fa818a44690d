/** Box structure of ISO base media (MP4, M4A) and QuickTime files: ISO/IEC 14496-12, 4.2. */
import { createDataView, readAscii, readUint, sliceBytes } from '@/media/bytes';
import { MediaFormatError } from '@/media/MediaFormatError';

export const BOX_TYPE_OFFSET = 4;
export const BOX_HEADER_BYTE_LENGTH = 8;
export const LARGE_BOX_HEADER_BYTE_LENGTH = 16;

const SIZE_TO_PARENT_END = 0;
const SIZE_IN_64_BITS = 1;
const TABLE_ENTRIES_OFFSET = 8;

export interface BoxHeader {
  type: string;
  headerByteLength: number;
  /** Includes the header. */
  byteLength: number;
}

/** `header` and `payload` are views, so writing to them changes the parsed bytes. */
export interface Box {
  type: string;
  header: Uint8Array;
  payload: Uint8Array;
}

/** `maxByteLength` is the distance from the start of the box to the end of its parent or file. */
export function parseBoxHeader(
  bytes: Uint8Array,
  offset: number,
  maxByteLength: number,
): BoxHeader {
  const type = readAscii(bytes, offset + BOX_TYPE_OFFSET, 4);
  let byteLength = readUint(bytes, offset, 4);
  let headerByteLength = BOX_HEADER_BYTE_LENGTH;
  if (byteLength === SIZE_IN_64_BITS) {
    byteLength = readUint(bytes, offset + BOX_HEADER_BYTE_LENGTH, 8);
    headerByteLength = LARGE_BOX_HEADER_BYTE_LENGTH;
  } else if (byteLength === SIZE_TO_PARENT_END) {
    byteLength = maxByteLength;
  }
  if (byteLength < headerByteLength || byteLength > maxByteLength) {
    throw new MediaFormatError(
      'malformed',
      `box ${JSON.stringify(type)} has byteLength ${byteLength}, ` +
        `expected ${headerByteLength} to ${maxByteLength}`,
    );
  }
  return { type, headerByteLength, byteLength };
}

export function parseBox(bytes: Uint8Array, offset = 0): Box {
  const { type, headerByteLength, byteLength } = parseBoxHeader(
    bytes,
    offset,
    bytes.length - offset,
  );
  return {
    type,
    header: bytes.subarray(offset, offset + headerByteLength),
    payload: bytes.subarray(offset + headerByteLength, offset + byteLength),
  };
}

/** Parses sibling boxes. Ignores a remainder shorter than a header: QuickTime's list terminator. */
export function parseBoxes(bytes: Uint8Array): Box[] {
  const boxes: Box[] = [];
  let offset = 0;
  while (offset + BOX_HEADER_BYTE_LENGTH <= bytes.length) {
    const box = parseBox(bytes, offset);
    boxes.push(box);
    offset += box.header.length + box.payload.length;
  }
  return boxes;
}

export function findPayload(boxes: readonly Box[], type: string): Uint8Array | undefined {
  return boxes.find((box) => box.type === type)?.payload;
}

export function requirePayload(boxes: readonly Box[], type: string): Uint8Array {
  const payload = findPayload(boxes, type);
  if (!payload) {
    throw new MediaFormatError('malformed', `required box ${type} is missing`);
  }
  return payload;
}

/** Returns the children of the first box of `type`. */
export function requireChildren(boxes: readonly Box[], type: string): Box[] {
  return parseBoxes(requirePayload(boxes, type));
}

/**
 * Parses a payload of version and flags, an entry count, and entries of one size. `parseEntry`
 * receives a view of `payload` and the entry's offset in it.
 */
export function parseTableEntries<Entry>(
  payload: Uint8Array,
  entryByteLength: number,
  parseEntry: (table: DataView, offset: number) => Entry,
): Entry[] {
  const endOffset = TABLE_ENTRIES_OFFSET + readUint(payload, 4, 4) * entryByteLength;
  const table = createDataView(sliceBytes(payload, 0, endOffset));
  const entries: Entry[] = [];
  for (let offset = TABLE_ENTRIES_OFFSET; offset < endOffset; offset += entryByteLength) {
    entries.push(parseEntry(table, offset));
  }
  return entries;
}
