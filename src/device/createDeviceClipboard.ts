import type { Clipboard, PlatformName } from '@/services/system';

interface ClipboardLibrary {
  getString(): Promise<string>;
}

export function createDeviceClipboard(
  clipboard: ClipboardLibrary,
  platform: PlatformName,
): Clipboard {
  return {
    async readText() {
      const text = await clipboard.getString();
      // Android stringifies the missing text of a copied picture or file.
      return platform === 'android' && text === 'null' ? '' : text;
    },
  };
}
