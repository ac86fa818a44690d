import type { AudioFormat } from '@/domain/book';
import { getSampleRateIndex } from '@/media/audio/aac';
import { ADTS_HEADER_BYTE_LENGTH } from '@/media/audio/adtsReader';
import { encodeM4aHeader } from '@/media/audio/m4aWriter';
import { concatBytes, encodeUint32s } from '@/media/bytes';

/** Frames raw AAC packets as a phone's recorder does. Results can be appended to one another. */
export function encodeAdts(format: AudioFormat, packets: readonly Uint8Array[]): Uint8Array {
  return concatBytes(packets.flatMap((packet) => [encodeAdtsHeader(format, packet), packet]));
}

export function encodeM4a(format: AudioFormat, packets: readonly Uint8Array[]): Uint8Array {
  const payload = concatBytes(packets);
  const packetSizeTable = encodeUint32s(packets.map((packet) => packet.length));
  const header = encodeM4aHeader({ format, packetSizeTable, payloadByteLength: payload.length });
  return concatBytes([header, payload]);
}

/** MPEG-4, no CRC, variable bit rate. src/media/audio/adtsReader.ts lists the fields. */
function encodeAdtsHeader(format: AudioFormat, packet: Uint8Array): Uint8Array {
  const frameByteLength = ADTS_HEADER_BYTE_LENGTH + packet.length;
  return Uint8Array.of(
    0xff,
    0xf1,
    ((format.objectType - 1) << 6) | (getSampleRateIndex(format) << 2) | (format.channelCount >> 2),
    ((format.channelCount & 0b11) << 6) | (frameByteLength >> 11),
    (frameByteLength >> 3) & 0xff,
    ((frameByteLength & 0b111) << 5) | 0x1f,
    0xfc,
  );
}
