import JSZip from 'jszip';

const MIMETYPE_ENTRY = { path: 'mimetype', text: 'application/epub+zip' };

/**
 * Returns a complete zip of `mimetype` followed by `textEntries`. Nothing is deflated: text is about
 * 1% of a narrated book, and JSZip would compress it without yielding to the event loop.
 */
export function createTextArchive(
  textEntries: readonly { path: string; text: string }[],
  modifiedAt: Date,
): Promise<Uint8Array> {
  const zip = new JSZip();
  // Hermes encodes natively; given a string, JSZip would encode it in JavaScript.
  const encoder = new TextEncoder();
  for (const { path, text } of [MIMETYPE_ENTRY, ...textEntries]) {
    zip.file(path, encoder.encode(text), { createFolders: false, date: modifiedAt });
  }
  return zip.generateAsync({ type: 'uint8array', compression: 'STORE' });
}
