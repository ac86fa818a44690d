import JSZip from 'jszip';

import { encodeAscii } from '@/media/bytes';

export interface MemoryEntry {
  path: string;
  bytes: Uint8Array;
}

const MIMETYPE_ENTRY = { path: 'mimetype', bytes: encodeAscii('application/epub+zip') };

/**
 * Returns a complete, uncompressed zip of `mimetype` followed by `entries`. Keep them small: JSZip
 * yields with `setImmediate`, a microtask in React Native, so it blocks the event loop throughout.
 */
export function createTextArchive(
  entries: readonly MemoryEntry[],
  modifiedAt: Date,
): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const { path, bytes } of [MIMETYPE_ENTRY, ...entries]) {
    zip.file(path, bytes, { createFolders: false, date: modifiedAt });
  }
  return zip.generateAsync({ type: 'uint8array', compression: 'STORE' });
}
