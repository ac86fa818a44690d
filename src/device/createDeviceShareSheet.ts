import type { ShareOptions } from 'react-native-share';

import type { FileSystem } from '@/services/FileSystem';
import type { ShareSheet } from '@/services/system';

import type { TemporaryStorage } from './createTemporaryStorage';
import { getEpubFileName } from './getEpubFileName';

interface ShareLibrary {
  open(options: ShareOptions): Promise<unknown>;
}

/**
 * Shares a copy in the cache directory, the only one that Android's file provider exposes. The copy
 * stays until the next launch, because the receiving app may read it after the sheet has closed.
 */
export function createDeviceShareSheet(
  share: ShareLibrary,
  fileSystem: FileSystem,
  temporaryStorage: TemporaryStorage,
): ShareSheet {
  return {
    async shareEpub(path, title) {
      const directory = await temporaryStorage.allocatePath();
      const copyPath = `${directory}/${getEpubFileName(title)}`;
      try {
        await fileSystem.createDirectory(directory);
        await fileSystem.copyFile(path, copyPath);
        await share.open({
          url: fileSystem.getFileUrl(copyPath),
          type: 'application/epub+zip',
          failOnCancel: false,
          // Android also lists reading apps that open an EPUB but are not share targets.
          showAppsToView: true,
        });
      } catch (error) {
        await fileSystem.removePath(directory);
        throw error;
      }
    },
  };
}
