import type { AudioFormat } from '@/domain/book';
import { createSilentPackets } from '@/media/audio/aac';
import { encodeM4aHeader, getM4aHeaderByteLength } from '@/media/audio/m4aWriter';
import { concatBytes, encodeUint32s } from '@/media/bytes';
import { combineCrc32, computeCrc32 } from '@/media/crc32';

import type { BuildContext } from './buildContext';
import { getClipWork } from './buildProgress';
import { type ClipPackets, readClip } from './clipFiles';
import { countPackets, type TimedClip } from './clipTimings';

// A batch is read concurrently, to overlap the latency of native calls, and is about one chunk long.
const MAX_BATCH_CLIP_COUNT = 32;
const MAX_BATCH_PACKET_COUNT = 4096;

/**
 * Appends the clips to the output as one M4A file, and returns its CRC-32.
 *
 * `moov` comes first but lists every packet's size. To read each clip only once and hold only one
 * batch in memory, its space is reserved and it is written last.
 */
export async function appendNarration(
  context: BuildContext,
  format: AudioFormat,
  timedClips: readonly TimedClip[],
): Promise<number> {
  const { output } = context;
  const headerOffset = output.getByteLength();
  await output.appendBytes(new Uint8Array(getM4aHeaderByteLength(countPackets(timedClips))));

  const packetSizeTables: Uint8Array[] = [];
  let payloadByteLength = 0;
  let payloadCrc32 = 0;
  for (const batch of splitBatches(timedClips)) {
    const clips = await Promise.all(batch.map((timedClip) => readPaddedClip(context, timedClip)));
    const payload = concatBytes(clips.flatMap((clip) => clip.payloadParts));
    packetSizeTables.push(...clips.map((clip) => encodeUint32s(clip.packetSizes)));
    payloadByteLength += payload.length;
    payloadCrc32 = await computeCrc32(payload, payloadCrc32);
    await output.appendBytes(payload);
    context.reportWork(getClipWork(batch));
  }

  const packetSizeTable = concatBytes(packetSizeTables);
  const header = encodeM4aHeader({ format, packetSizeTable, payloadByteLength });
  await output.overwriteBytes(headerOffset, header);
  return combineCrc32(await computeCrc32(header), payloadCrc32, payloadByteLength);
}

function splitBatches(timedClips: readonly TimedClip[]): TimedClip[][] {
  const batches: TimedClip[][] = [];
  for (const timedClip of timedClips) {
    const batch = batches.at(-1);
    if (
      batch &&
      batch.length < MAX_BATCH_CLIP_COUNT &&
      countPackets(batch) + timedClip.clip.packetCount <= MAX_BATCH_PACKET_COUNT
    ) {
      batch.push(timedClip);
    } else {
      batches.push([timedClip]);
    }
  }
  return batches;
}

async function readPaddedClip(
  context: BuildContext,
  { clip, paddingPacketCount }: TimedClip,
): Promise<ClipPackets> {
  const { packetSizes, payloadParts } = await readClip(context, clip);
  const padding = createSilentPackets(clip.format, paddingPacketCount);
  return {
    packetSizes: packetSizes.concat(padding.map((packet) => packet.length)),
    payloadParts: payloadParts.concat(padding),
  };
}
