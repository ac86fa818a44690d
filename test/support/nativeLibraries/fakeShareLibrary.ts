import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import type { ShareOptions } from 'react-native-share';

import type { PlatformName } from '@/services/system';

/** Follows index.tsx, RNShare.mm and ShareFile.java of react-native-share. */
export function createFakeShareLibrary(platform: PlatformName, cacheDirectory: string) {
  const share = {
    outcome: 'shared' as 'shared' | 'cancelled' | 'failed',
    offeredFiles: [] as { path: string; type: string | undefined }[],

    async open({ url = '', type, failOnCancel = true }: ShareOptions) {
      const path = fileURLToPath(url);
      fs.accessSync(path);
      if (platform === 'android' && !path.startsWith(`${cacheDirectory}/`)) {
        throw new Error(`Failed to find configured root that contains ${path}`);
      }
      share.offeredFiles.push({ path, type });
      if (share.outcome === 'failed') throw new Error('activityError');
      if (share.outcome === 'cancelled' && failOnCancel) throw new Error('User did not share');
    },
  };
  return share;
}
