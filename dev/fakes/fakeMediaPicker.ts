import { createUuid } from '@/domain/createUuid';
import type { FileSystem } from '@/services/FileSystem';
import type { MediaPicker, MediaPickResult } from '@/services/system';

/** The content of the picked file, or the outcome of a pick without one. */
type QueuedPick = Uint8Array | Exclude<MediaPickResult['outcome'], 'picked'>;

interface FakeMediaPicker extends MediaPicker {
  /** Each pickMedia call takes one queued pick, and is cancelled when there is none. */
  queuePick(pick: QueuedPick): void;
}

export function createFakeMediaPicker(fileSystem: FileSystem): FakeMediaPicker {
  const queuedPicks: QueuedPick[] = [];

  return {
    queuePick(pick) {
      queuedPicks.push(pick);
    },
    async pickMedia() {
      const pick = queuedPicks.shift() ?? 'cancelled';
      if (typeof pick === 'string') return { outcome: pick };
      const path = `${fileSystem.cacheDirectory}/${createUuid()}.tmp`;
      try {
        await fileSystem.writeBytes(path, pick);
        return { outcome: 'picked', path };
      } catch {
        return { outcome: 'failed' };
      }
    },
  };
}
