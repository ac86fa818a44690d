import fs from 'node:fs/promises';

import { type BundleLibrary, createDeviceBundledFonts } from '@/device/createDeviceBundledFonts';

import { nodeBase64Library } from '../../../bench/deviceFileSystem/nodeBase64Library';
import { PLATFORMS } from '../../support/nativeLibraries/platforms';

/** Xcode copies each font to the root of the bundle; Gradle packages assets/ as it is. */
const BUNDLES = {
  ios: {
    MainBundlePath: 'assets/fonts',
    readFile: fs.readFile,
    readFileAssets: () => Promise.reject(new Error('not implemented')),
  },
  android: {
    readFile: fs.readFile,
    readFileAssets: (path, encoding) => fs.readFile(`assets/${path}`, encoding),
  },
} satisfies Record<string, BundleLibrary>;

test.each(PLATFORMS)('reads a font from the %s app bundle', async (platform) => {
  const fonts = createDeviceBundledFonts(BUNDLES[platform], nodeBase64Library, platform);

  const bytes = await fonts.readFont('Andika.ttf');

  expect((await fs.readFile('assets/fonts/Andika.ttf')).equals(bytes)).toBe(true);
});
