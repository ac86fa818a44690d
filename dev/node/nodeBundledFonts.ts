import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import type { BundledFonts } from '@/services/system';

/** Reads assets/fonts/ under the working directory, which npm sets to the project root. */
export function createNodeBundledFonts(): BundledFonts {
  return {
    readFont: async (fileName) => new Uint8Array(await readFile(resolve('assets/fonts', fileName))),
  };
}
