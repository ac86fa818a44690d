import { createSilentPackets } from '@/media/audio/aac';
import { getM4aHeaderByteLength } from '@/media/audio/m4aWriter';
import { sumByteLengths } from '@/media/bytes';

import type { BookFiles } from './buildContext';
import { BuildError } from './BuildError';
import { accessClipFile } from './clipFiles';
import { countPackets, type TimedClip } from './clipTimings';

/** An EPUB must be smaller than this: file offsets are signed 32-bit integers on Android. */
const MAX_EPUB_BYTE_LENGTH = 2 ** 31;

/** AAC limits a packet to 6,144 bits per channel. */
const MAX_PACKET_BYTES_PER_CHANNEL = 768;

/**
 * Rejects when the EPUB would reach MAX_EPUB_BYTE_LENGTH or exceed the free space.
 *
 * @param otherByteLength The size of the EPUB without the content of the narration entry.
 */
export async function checkCapacity(
  files: BookFiles,
  timedClips: readonly TimedClip[],
  otherByteLength: number,
): Promise<void> {
  const freeByteCount = await files.fileSystem.getFreeByteCount();
  let byteLength = otherByteLength + getM4aHeaderByteLength(countPackets(timedClips));
  let maxPayloadByteLength = 0;
  for (const { clip, paddingPacketCount } of timedClips) {
    byteLength += sumByteLengths(createSilentPackets(clip.format, paddingPacketCount));
    maxPayloadByteLength +=
      clip.packetCount * clip.format.channelCount * MAX_PACKET_BYTES_PER_CHANNEL;
  }
  // Measuring costs a native call for each clip, so it is done only near a limit.
  if (byteLength + maxPayloadByteLength < Math.min(freeByteCount, MAX_EPUB_BYTE_LENGTH)) {
    return;
  }
  byteLength += await measurePayloadByteLength(files, timedClips);

  if (byteLength >= MAX_EPUB_BYTE_LENGTH) {
    const message = `EPUB byteLength ${byteLength} reaches the limit of ${MAX_EPUB_BYTE_LENGTH}`;
    throw new BuildError({ reason: 'tooLarge', byteLength }, message);
  }
  if (byteLength > freeByteCount) {
    const message = `EPUB byteLength ${byteLength} exceeds freeByteCount ${freeByteCount}`;
    throw new BuildError({ reason: 'insufficientSpace', byteLength }, message);
  }
}

async function measurePayloadByteLength(
  files: BookFiles,
  timedClips: readonly TimedClip[],
): Promise<number> {
  let byteLength = 0;
  for (const { clip } of timedClips) {
    const fileByteLength = await accessClipFile(files, clip, (path) =>
      files.fileSystem.getByteLength(path),
    );
    byteLength += fileByteLength - getM4aHeaderByteLength(clip.packetCount);
  }
  return byteLength;
}
