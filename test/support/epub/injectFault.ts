import JSZip from 'jszip';

import { getEntryPath, HREFS } from '@/epub/package/packagePaths';

/** A deliberate defect, which shows that a check is able to fail. */
export interface Fault {
  href: string;
  pattern: string | RegExp;
  replacement: string;
}

/** Appends `rule` to the stylesheet of the text. */
export function createStyleFault(rule: string): Fault {
  return { href: HREFS.textStylesheet, pattern: /$/, replacement: rule };
}

/** Returns a copy of the EPUB with one text entry changed. Throws when the pattern is absent. */
export async function injectFault(epubBytes: Uint8Array, { href, pattern, replacement }: Fault) {
  const zip = await JSZip.loadAsync(epubBytes);
  const text = (await zip.file(getEntryPath(href))?.async('string')) ?? '';
  const faultyText = text.replace(pattern, replacement);
  if (faultyText === text) throw new Error(`pattern ${pattern} does not occur in ${href}`);
  zip.file(getEntryPath(href), faultyText, { createFolders: false });
  return zip.generateAsync({ type: 'uint8array' });
}
