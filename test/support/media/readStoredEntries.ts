import assert from 'node:assert/strict';

import CRC32 from 'crc-32';

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const DATA_DESCRIPTOR_FLAG = 0b1000;

/**
 * Reads a zip of STORED entries as Java's ZipInputStream does: from the local headers alone,
 * rejecting data descriptors and any size or CRC that differs from the content.
 */
export function readStoredEntries(archive: Uint8Array) {
  const bytes = Buffer.from(archive);
  const entries = new Map<string, Buffer>();
  let offset = 0;
  while (bytes.readUint32LE(offset) !== CENTRAL_HEADER_SIGNATURE) {
    const header = bytes.subarray(offset);
    const byteLength = header.readUint32LE(22);
    const pathEnd = 30 + header.readUint16LE(26);
    const path = header.toString('utf8', 30, pathEnd);
    const content = header.subarray(pathEnd, pathEnd + byteLength);

    assert.equal(header.readUint32LE(0), LOCAL_HEADER_SIGNATURE, `no header at offset ${offset}`);
    assert.equal(header.readUint16LE(6) & DATA_DESCRIPTOR_FLAG, 0, `${path} has a data descriptor`);
    assert.equal(header.readUint16LE(8), 0, `${path} is not STORED`);
    assert.equal(header.readUint16LE(28), 0, `${path} has an extra field`);
    assert.equal(header.readUint32LE(18), byteLength, `${path} has two different sizes`);
    assert.equal(header.readInt32LE(14), CRC32.buf(content), `${path} has a wrong CRC`);
    entries.set(path, content);
    offset += pathEnd + byteLength;
  }
  return entries;
}

/** Returns the content of the first entry whose path ends with `suffix`. */
export function readStoredEntry(archive: Uint8Array, suffix: string) {
  const entry = [...readStoredEntries(archive)].find(([path]) => path.endsWith(suffix));
  assert.ok(entry, `no entry path ends with ${suffix}`);
  return entry[1];
}
