/** The CRC-32 of zip and PNG. All values are unsigned. */
import CRC32 from 'crc-32';

import { CHUNK_BYTE_LENGTH } from './fileChunks';
import { yieldToEventLoop } from './yieldToEventLoop';

// Polynomials over GF(2) modulo the generator, with the coefficient of x^0 in the highest bit.
const X_POWER_0 = 0x80000000;
const X_POWER_8 = X_POWER_0 >>> 8;
const X_POWER_32 = 0xedb88320;

const WORD_BYTE_LENGTH = 4;
/** About one frame of work without a JIT. Less would be slower: a timer waits for the next frame. */
const SLICE_BYTE_LENGTH = CHUNK_BYTE_LENGTH / 2;

/** The CRC register's contribution from each value of the low and the high half of a word. */
interface WordTables {
  lowTable: Int32Array;
  highTable: Int32Array;
}

/** Created on first use, to keep it out of the app's start-up. */
let wordTables: WordTables | undefined;

/** Like updateCrc32, but lets the event loop run between slices. */
export async function computeCrc32(bytes: Uint8Array, previousCrc32 = 0): Promise<number> {
  let crc32 = previousCrc32;
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTE_LENGTH) {
    if (offset > 0) {
      await yieldToEventLoop();
    }
    crc32 = updateCrc32(bytes.subarray(offset, offset + SLICE_BYTE_LENGTH), crc32);
  }
  return crc32;
}

/**
 * Continues `previousCrc32` over `bytes`. Checksums dominate a build, and without a JIT two lookups
 * a word are more than twice as fast as the library's one a byte. It handles the unaligned ends.
 */
export function updateCrc32(bytes: Uint8Array, previousCrc32 = 0): number {
  const wordsStart = -bytes.byteOffset & (WORD_BYTE_LENGTH - 1);
  const wordCount = Math.floor((bytes.length - wordsStart) / WORD_BYTE_LENGTH);
  if (wordCount <= 0) {
    return CRC32.buf(bytes, previousCrc32) >>> 0;
  }
  const words = new Int32Array(bytes.buffer, bytes.byteOffset + wordsStart, wordCount);
  const crc32 = updateWithWords(words, CRC32.buf(bytes.subarray(0, wordsStart), previousCrc32));
  return CRC32.buf(bytes.subarray(wordsStart + words.byteLength), crc32) >>> 0;
}

/** `words` must be little-endian, as they are on every iOS and Android processor. */
function updateWithWords(words: Int32Array, previousCrc32: number): number {
  wordTables ??= { lowTable: createWordTable(0), highTable: createWordTable(16) };
  const { lowTable, highTable } = wordTables;
  const wordCount = words.length;
  let register = ~previousCrc32;
  // Every index is in range. Assertions are used because `?? 0` costs a third of the speed.
  for (let index = 0; index < wordCount; index++) {
    register ^= words[index] as number;
    register = (lowTable[register & 0xffff] as number) ^ (highTable[register >>> 16] as number);
  }
  return ~register;
}

/** Maps each 16-bit value at `bitOffset` in the register to its product with x^32. */
function createWordTable(bitOffset: number): Int32Array {
  const table = new Int32Array(0x10000);
  // The product is linear, so each entry is its highest bit's product plus an earlier entry.
  for (let bit = 1; bit < table.length; bit *= 2) {
    const product = multiplyPolynomials(bit << bitOffset, X_POWER_32);
    for (let index = 0; index < bit; index++) {
      table[bit + index] = product ^ (table[index] ?? 0);
    }
  }
  return table;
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
    term = term & 1 ? (term >>> 1) ^ X_POWER_32 : term >>> 1;
  }
  return product;
}
