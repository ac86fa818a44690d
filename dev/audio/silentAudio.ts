import type { AudioFormat } from '@/domain/book';
import { AAC_LC_OBJECT_TYPE, createSilentPackets } from '@/media/audio/aac';

import { encodeAdts, encodeM4a } from './encodeContainers';

/** The format that the device recorder is configured for. */
export const CAPTURE_FORMAT: AudioFormat = {
  objectType: AAC_LC_OBJECT_TYPE,
  sampleRate: 44100,
  channelCount: 1,
};

export function createSilentAdts(
  packetCount: number,
  format: AudioFormat = CAPTURE_FORMAT,
): Uint8Array {
  return encodeAdts(format, createSilentPackets(format, packetCount));
}

export function createSilentM4a(
  packetCount: number,
  format: AudioFormat = CAPTURE_FORMAT,
): Uint8Array {
  return encodeM4a(format, createSilentPackets(format, packetCount));
}
