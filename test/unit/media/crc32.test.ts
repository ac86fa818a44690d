import CRC32 from 'crc-32';
import fc from 'fast-check';

import { concatBytes } from '@/media/bytes';
import { combineCrc32, computeCrc32, updateCrc32 } from '@/media/crc32';

const anyBytes = fc.uint8Array({ maxLength: 40, size: 'max' });
const parameters = { seed: 1, numRuns: 500 };

test('equals the bytewise CRC at any alignment, length and previous value', () => {
  const property = fc.property(anyBytes, fc.nat(3), fc.integer(), (bytes, offset, previous) => {
    const view = bytes.subarray(offset);

    expect(updateCrc32(view, previous >>> 0)).toBe(CRC32.buf(view, previous) >>> 0);
  });

  fc.assert(property, parameters);
});

test('continues across chunks', async () => {
  const bytes = new Uint8Array(2_000_001).map((_, index) => index % 251);

  expect(await computeCrc32(bytes)).toBe(CRC32.buf(bytes) >>> 0);
});

test('combines the CRCs of two parts into the CRC of their concatenation', () => {
  const property = fc.property(anyBytes, anyBytes, (prefix, suffix) => {
    const combined = combineCrc32(updateCrc32(prefix), updateCrc32(suffix), suffix.length);

    expect(combined).toBe(CRC32.buf(concatBytes([prefix, suffix])) >>> 0);
  });

  fc.assert(property, parameters);
});
