import type { BundledFonts, PlatformName } from '@/services/system';

import type { Base64Library, FileLibrary } from './createDeviceFileSystem';

export interface BundleLibrary extends Pick<FileLibrary, 'readFile'> {
  /** iOS only. */
  MainBundlePath?: string;
  /** Android only. */
  readFileAssets(path: string, encoding: 'base64'): Promise<string>;
}

export function createDeviceBundledFonts(
  bundle: BundleLibrary,
  base64: Base64Library,
  platform: PlatformName,
): BundledFonts {
  return {
    async readFont(fileName) {
      const content =
        platform === 'ios'
          ? await bundle.readFile(`${bundle.MainBundlePath}/${fileName}`, 'base64')
          : await bundle.readFileAssets(`fonts/${fileName}`, 'base64');
      return base64.toByteArray(content);
    },
  };
}
