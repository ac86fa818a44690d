import type { FileSystem } from '@/services/FileSystem';
import type { ShareSheet } from '@/services/system';

interface FakeShareSheet extends ShareSheet {
  /** Each file's content at the time it was shared. */
  readonly sharedFiles: { title: string; bytes: Uint8Array }[];
  failNextShare(): void;
}

export function createFakeShareSheet(fileSystem: FileSystem): FakeShareSheet {
  const sharedFiles: FakeShareSheet['sharedFiles'] = [];
  let shouldFail = false;

  return {
    sharedFiles,
    failNextShare() {
      shouldFail = true;
    },
    async shareEpub(path, title) {
      if (shouldFail) {
        shouldFail = false;
        throw new Error(`the share sheet refused path ${path}`);
      }
      sharedFiles.push({ title, bytes: await fileSystem.readBytes(path) });
    },
  };
}
