import type { MediaItem } from '@/domain/book';
import { computeCrc32 } from '@/media/crc32';
import { readFileChunks } from '@/media/fileChunks';

import { type BookFiles, type BuildContext, getFilePath } from './buildContext';
import { BuildError } from './BuildError';

export async function checkMediaFile(files: BookFiles, item: MediaItem): Promise<void> {
  const { fileSystem } = files;
  const path = getFilePath(files, item);
  const byteLength = (await fileSystem.hasPath(path)) ? await fileSystem.getByteLength(path) : 0;
  if (byteLength !== item.byteLength) {
    throw new BuildError(
      { reason: 'unreadableMedia', mediaId: item.id },
      `mediaId ${item.id} has ${byteLength} bytes at ${item.localPath}, expected ${item.byteLength}`,
    );
  }
}

/** Appends the item's file to the output and returns its CRC-32, computed only when not stored. */
export async function appendMediaFile(context: BuildContext, item: MediaItem): Promise<number> {
  const range = { offset: 0, byteLength: item.byteLength };
  let computedCrc32 = 0;
  await readFileChunks(context.fileSystem, getFilePath(context, item), range, async (chunk) => {
    if (item.crc32 === null) {
      computedCrc32 = await computeCrc32(chunk, computedCrc32);
    }
    await context.output.appendBytes(chunk);
    context.reportWork(chunk.length);
  });
  return item.crc32 ?? computedCrc32;
}
