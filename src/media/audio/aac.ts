/** AAC-LC formats and packet timing: ISO/IEC 14496-3. */
import type { AudioFormat } from '@/domain/book';
import { encodeUint16s, readUint } from '@/media/bytes';
import { MediaFormatError } from '@/media/MediaFormatError';

export const SAMPLES_PER_PACKET = 1024;
export const AAC_LC_OBJECT_TYPE = 2;

/** In Hz, by samplingFrequencyIndex. */
const SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350,
];

const FORMAT_FIELDS = ['objectType', 'sampleRate', 'channelCount'] as const;

const SILENT_MONO_PACKET = Uint8Array.of(0x00, 0xd0, 0x00, 0x07);
const SILENT_STEREO_PACKET = Uint8Array.of(0x21, 0x00, 0x03, 0x40, 0x68, 0x1c);

/** Validates the fields that an ADTS header and an AudioSpecificConfig have in common. */
export function createAudioFormat(
  objectType: number,
  sampleRateIndex: number,
  channelCount: number,
): AudioFormat {
  const sampleRate = SAMPLE_RATES[sampleRateIndex];
  const isMonoOrStereo = channelCount === 1 || channelCount === 2;
  if (objectType !== AAC_LC_OBJECT_TYPE || sampleRate === undefined || !isMonoOrStereo) {
    throw new MediaFormatError(
      'unsupported',
      `objectType ${objectType}, sampleRateIndex ${sampleRateIndex} and ` +
        `channelCount ${channelCount} are not mono or stereo AAC-LC`,
    );
  }
  return { objectType, sampleRate, channelCount };
}

export function getSampleRateIndex(format: AudioFormat): number {
  return SAMPLE_RATES.indexOf(format.sampleRate);
}

/** Bits: objectType (5), sampleRateIndex (4), channels (4), frameLengthFlag (1), other flags (2). */
export function parseAudioSpecificConfig(bytes: Uint8Array): AudioFormat {
  const bits = readUint(bytes, 0, 2);
  const format = createAudioFormat(bits >> 11, (bits >> 7) & 0xf, (bits >> 3) & 0xf);
  if ((bits >> 2) & 1) {
    throw new MediaFormatError('unsupported', 'frameLengthFlag selects 960 samples per packet');
  }
  return format;
}

export function encodeAudioSpecificConfig(format: AudioFormat): Uint8Array {
  return encodeUint16s([
    (format.objectType << 11) | (getSampleRateIndex(format) << 7) | (format.channelCount << 3),
  ]);
}

/** The result is not rounded: a sum of rounded durations drifts from the audio. */
export function getDurationMs(format: AudioFormat, packetCount: number): number {
  return (packetCount * SAMPLES_PER_PACKET * 1000) / format.sampleRate;
}

/** Returns the index of the packet whose start is nearest to `timeMs`. */
export function getPacketIndex(format: AudioFormat, timeMs: number): number {
  return Math.round(timeMs / getDurationMs(format, 1));
}

export function createSilentPackets(format: AudioFormat, packetCount: number): Uint8Array[] {
  const packet = format.channelCount === 1 ? SILENT_MONO_PACKET : SILENT_STEREO_PACKET;
  return new Array<Uint8Array>(packetCount).fill(packet);
}

/** Describes the first field that differs, or returns null when the formats can be concatenated. */
export function findFormatMismatch(
  clipFormat: AudioFormat,
  bookFormat: AudioFormat,
): string | null {
  const field = FORMAT_FIELDS.find((name) => clipFormat[name] !== bookFormat[name]);
  return field
    ? `clip ${field} ${clipFormat[field]} differs from book ${field} ${bookFormat[field]}`
    : null;
}
