/** The zip records of a STORED entry: PKWARE APPNOTE.TXT, 4.3. Integers are little-endian. */
import { createDataView, encodeAscii } from '@/media/bytes';

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const END_RECORD_SIGNATURE = 0x06054b50;

const LOCAL_HEADER_BYTE_LENGTH = 30;
const CENTRAL_HEADER_BYTE_LENGTH = 46;
const END_RECORD_BYTE_LENGTH = 22;

const STORED_ENTRY_VERSION = 10;
const WRITER_VERSION = 20;

interface EntryHeader {
  /** ASCII. */
  path: string;
  dosDateTime: number;
  crc32: number;
  byteLength: number;
}

interface EndRecord {
  entryCount: number;
  directoryOffset: number;
  directoryByteLength: number;
}

export function getLocalHeaderByteLength(path: string): number {
  return LOCAL_HEADER_BYTE_LENGTH + path.length;
}

/** Returns the bytes that an entry adds to an archive besides its content. */
export function getEntryOverheadByteLength(path: string): number {
  return getLocalHeaderByteLength(path) + CENTRAL_HEADER_BYTE_LENGTH + path.length;
}

export function encodeLocalHeader(header: EntryHeader): Uint8Array {
  const bytes = new Uint8Array(getLocalHeaderByteLength(header.path));
  createDataView(bytes).setUint32(0, LOCAL_HEADER_SIGNATURE, true);
  writeSharedFields(bytes.subarray(4), header);
  bytes.set(encodeAscii(header.path), LOCAL_HEADER_BYTE_LENGTH);
  return bytes;
}

export function encodeCentralHeader(header: EntryHeader, localHeaderOffset: number): Uint8Array {
  const bytes = new Uint8Array(CENTRAL_HEADER_BYTE_LENGTH + header.path.length);
  const view = createDataView(bytes);
  view.setUint32(0, CENTRAL_HEADER_SIGNATURE, true);
  view.setUint16(4, WRITER_VERSION, true);
  writeSharedFields(bytes.subarray(6), header);
  view.setUint32(42, localHeaderOffset, true);
  bytes.set(encodeAscii(header.path), CENTRAL_HEADER_BYTE_LENGTH);
  return bytes;
}

/** Leaves the flags, the compression method (STORED) and the extra field length at 0. */
function writeSharedFields(target: Uint8Array, header: EntryHeader): void {
  const view = createDataView(target);
  view.setUint16(0, STORED_ENTRY_VERSION, true);
  view.setUint32(6, header.dosDateTime, true);
  view.setUint32(10, header.crc32, true);
  view.setUint32(14, header.byteLength, true); // compressed
  view.setUint32(18, header.byteLength, true); // uncompressed
  view.setUint16(22, header.path.length, true);
}

export function encodeEndRecord(record: EndRecord): Uint8Array {
  const bytes = new Uint8Array(END_RECORD_BYTE_LENGTH);
  const view = createDataView(bytes);
  view.setUint32(0, END_RECORD_SIGNATURE, true);
  view.setUint16(8, record.entryCount, true); // on this disk
  view.setUint16(10, record.entryCount, true); // in total
  view.setUint32(12, record.directoryByteLength, true);
  view.setUint32(16, record.directoryOffset, true);
  return bytes;
}

/** `archive` must have no comment. */
export function parseEndRecord(archive: Uint8Array): EndRecord {
  const view = createDataView(archive.subarray(-END_RECORD_BYTE_LENGTH));
  return {
    entryCount: view.getUint16(10, true),
    directoryByteLength: view.getUint32(12, true),
    directoryOffset: view.getUint32(16, true),
  };
}

export function parseFirstDosDateTime(archive: Uint8Array): number {
  return createDataView(archive).getUint32(10, true);
}
