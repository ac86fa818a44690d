/** The CRC-32 of zip and PNG. All values are unsigned. */
import CRC32 from 'crc-32';

import { CHUNK_BYTE_LENGTH } from './fileChunks';
import { yieldToEventLoop } from './yieldToEventLoop';

// Polynomials over GF(2), with the coefficient of x^0 in the highest bit.
const GENERATOR = 0xedb88320;
const X_POWER_0 = 0x80000000;
const X_POWER_8 = X_POWER_0 >>> 8;

/** Continues `previousCrc32` over `bytes`, and lets the event loop run between chunks. */
export async function computeCrc32(bytes: Uint8Array, previousCrc32 = 0): Promise<number> {
  let crc32 = previousCrc32;
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_LENGTH) {
    if (offset > 0) {
      await yieldToEventLoop();
    }
    crc32 = CRC32.buf(bytes.subarray(offset, offset + CHUNK_BYTE_LENGTH), crc32);
  }
  return crc32 >>> 0;
}

/**
 * Returns the CRC of a prefix followed by a suffix, without reading either again:
 * crc(prefix + suffix) = crc(prefix) * x^(8 * suffixByteLength) + crc(suffix), modulo the generator.
 */
export function combineCrc32(
  prefixCrc32: number,
  suffixCrc32: number,
  suffixByteLength: number,
): number {
  let product = prefixCrc32;
  let factor = X_POWER_8;
  for (let exponent = suffixByteLength; exponent > 0; exponent = Math.floor(exponent / 2)) {
    if (exponent % 2 === 1) {
      product = multiplyPolynomials(product, factor);
    }
    factor = multiplyPolynomials(factor, factor);
  }
  return (product ^ suffixCrc32) >>> 0;
}

function multiplyPolynomials(left: number, right: number): number {
  let product = 0;
  let term = right;
  for (let mask = X_POWER_0; mask !== 0; mask >>>= 1) {
    if (left & mask) {
      product ^= term;
    }
    term = term & 1 ? (term >>> 1) ^ GENERATOR : term >>> 1;
  }
  return product;
}
