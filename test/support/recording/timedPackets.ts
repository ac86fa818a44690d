import { getDurationMs } from '@/media/audio/aac';
import { readAudioFile } from '@/media/audio/audioFile';
import { encodeUint32s, readUint } from '@/media/bytes';
import type { FileSystem } from '@/services/FileSystem';

import { CAPTURE_FORMAT } from '../../../dev/audio/silentAudio';

export const PACKET_DURATION_MS = getDurationMs(CAPTURE_FORMAT, 1);

/** Returns a packet that holds the clock time at which it was recorded, in place of audio. */
export function createTimedPacket(timeMs: number) {
  return encodeUint32s([Math.round(timeMs)]);
}

export async function readPacketTimesMs(fileSystem: FileSystem, path: string) {
  const { packetOffsets } = await readAudioFile(fileSystem, path);
  const bytes = await fileSystem.readBytes(path);
  return packetOffsets.map((offset) => readUint(bytes, offset, 4));
}
