import type { FileSystem } from '@/services/FileSystem';
import type { ShareSheet } from '@/services/system';

import type { OperationGate } from '../../faults/operationGate';

/** Shares by downloading. The browser replaces characters that a file name cannot contain. */
export function createBrowserShareSheet(fileSystem: FileSystem, gate: OperationGate): ShareSheet {
  const link = document.createElement('a');

  return {
    async shareEpub(path, title) {
      await gate.waitUntilReleased('shareEpub');
      const bytes = await fileSystem.readBytes(path);
      URL.revokeObjectURL(link.href);
      link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: 'application/epub+zip' }));
      link.download = `${title}.epub`;
      link.click();
    },
  };
}
