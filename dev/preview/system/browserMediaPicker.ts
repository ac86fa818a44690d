import type { MediaKind } from '@/domain/book';
import type { FileSystem } from '@/services/FileSystem';
import type { MediaPicker } from '@/services/system';

import type { FaultStore } from '../../faults/faults';
import { encodePicture, getPictureScale } from './encodePicture';

const COPY_CHUNK_BYTE_LENGTH = 4 * 1024 * 1024;

function chooseFile(kinds: readonly MediaKind[]): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = kinds.map((kind) => `${kind}/*`).join();
  return new Promise((resolve) => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

/** Any other file passes through unchanged, metadata included, as it can on a phone. */
async function scaleLargePicture(file: File): Promise<Blob> {
  if (!file.type.startsWith('image/')) return file;
  const picture = await createImageBitmap(file).catch(() => null);
  if (!picture || getPictureScale(picture) === 1) return file;
  return encodePicture(picture, file.type === 'image/png' ? 'image/png' : 'image/jpeg');
}

/** Copies `blob` to a temporary file and returns its path. */
export async function savePickedFile(fileSystem: FileSystem, blob: Blob): Promise<string> {
  const path = `${fileSystem.cacheDirectory}/picked-${crypto.randomUUID()}.tmp`;
  await fileSystem.writeBytes(path, new Uint8Array());
  for (let offset = 0; offset < blob.size; offset += COPY_CHUNK_BYTE_LENGTH) {
    const chunk = await blob.slice(offset, offset + COPY_CHUNK_BYTE_LENGTH).arrayBuffer();
    await fileSystem.appendBytes(path, new Uint8Array(chunk));
  }
  return path;
}

export function createBrowserMediaPicker(fileSystem: FileSystem, faults: FaultStore): MediaPicker {
  return {
    async pickMedia(kinds) {
      if (faults.getState().isPhotoAccessDenied) return { outcome: 'permissionDenied' };
      const file = await chooseFile(kinds);
      if (!file) return { outcome: 'cancelled' };
      try {
        const path = await savePickedFile(fileSystem, await scaleLargePicture(file));
        return { outcome: 'picked', path };
      } catch {
        return { outcome: 'failed' };
      }
    },
  };
}
