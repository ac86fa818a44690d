/** Bounds-checked access to untrusted bytes. Integers are big-endian. */
import { MediaFormatError } from './MediaFormatError';

function checkRange(bytes: Uint8Array, offset: number, byteLength: number): void {
  if (offset < 0 || byteLength < 0 || offset + byteLength > bytes.length) {
    throw new MediaFormatError(
      'malformed',
      `offset ${offset} with byteLength ${byteLength} is outside ${bytes.length} bytes`,
    );
  }
}

/** Returns a view of the range, without copying. */
export function sliceBytes(bytes: Uint8Array, offset: number, byteLength: number): Uint8Array {
  checkRange(bytes, offset, byteLength);
  return bytes.subarray(offset, offset + byteLength);
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Reads an unsigned integer of 1 to 8 bytes. A value above 2^53 is rounded. */
export function readUint(bytes: Uint8Array, offset: number, byteLength: number): number {
  checkRange(bytes, offset, byteLength);
  let value = 0;
  for (let index = offset; index < offset + byteLength; index++) {
    value = value * 256 + (bytes[index] ?? 0);
  }
  return value;
}

/** Reads a short identifier, such as a box or chunk type. */
export function readAscii(bytes: Uint8Array, offset: number, byteLength: number): string {
  checkRange(bytes, offset, byteLength);
  let text = '';
  for (let index = offset; index < offset + byteLength; index++) {
    text += String.fromCharCode(bytes[index] ?? 0);
  }
  return text;
}

/** Each character of `signature` stands for one byte. False when `bytes` is too short. */
export function hasSignature(bytes: Uint8Array, signature: string, offset = 0): boolean {
  return (
    offset + signature.length <= bytes.length &&
    readAscii(bytes, offset, signature.length) === signature
  );
}

export function encodeAscii(text: string): Uint8Array {
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) {
    bytes[index] = text.charCodeAt(index);
  }
  return bytes;
}

export function encodeUint16s(values: readonly number[]): Uint8Array {
  const bytes = new Uint8Array(values.length * 2);
  const view = createDataView(bytes);
  values.forEach((value, index) => view.setUint16(index * 2, value));
  return bytes;
}

export function encodeUint32s(values: readonly number[]): Uint8Array {
  const bytes = new Uint8Array(values.length * 4);
  const view = createDataView(bytes);
  values.forEach((value, index) => view.setUint32(index * 4, value));
  return bytes;
}

export function sumByteLengths(parts: readonly Uint8Array[]): number {
  return parts.reduce((total, part) => total + part.length, 0);
}

export function concatBytes(parts: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumByteLengths(parts));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
