import {
  concatBytes,
  createDataView,
  encodeAscii,
  encodeUint32s,
  sumByteLengths,
} from '@/media/bytes';

import { BOX_HEADER_BYTE_LENGTH, BOX_TYPE_OFFSET } from './boxes';

export function encodeBoxHeader(type: string, payloadByteLength: number): Uint8Array {
  const header = new Uint8Array(BOX_HEADER_BYTE_LENGTH);
  createDataView(header).setUint32(0, BOX_HEADER_BYTE_LENGTH + payloadByteLength);
  header.set(encodeAscii(type), BOX_TYPE_OFFSET);
  return header;
}

export function encodeBox(type: string, parts: readonly Uint8Array[]): Uint8Array {
  return concatBytes([encodeBoxHeader(type, sumByteLengths(parts)), ...parts]);
}

/** Encodes a box whose payload starts with version 0 and 24 bits of flags. */
export function encodeFullBox(type: string, parts: readonly Uint8Array[], flags = 0): Uint8Array {
  return encodeBox(type, [encodeUint32s([flags]), ...parts]);
}
