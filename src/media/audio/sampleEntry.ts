/** The `mp4a` sample entry and its elementary stream descriptor: ISO/IEC 14496-1, 7.2.6. */
import type { AudioFormat } from '@/domain/book';
import { concatBytes, encodeUint16s, readUint, sliceBytes } from '@/media/bytes';
import { MediaFormatError } from '@/media/MediaFormatError';
import { type Box, findPayload, parseBoxes, requirePayload } from '@/media/mp4/boxes';
import { encodeBox, encodeFullBox } from '@/media/mp4/encodeBox';
import { VERSION_AND_FLAGS_BYTE_LENGTH } from '@/media/mp4/tracks';

import { encodeAudioSpecificConfig, parseAudioSpecificConfig } from './aac';

const STREAM_TAG = 3;
const DECODER_CONFIG_TAG = 4;
const DECODER_SPECIFIC_INFO_TAG = 5;
const SYNC_LAYER_CONFIG_TAG = 6;

/** The stream id and flags. MP4 files use none of the optional fields that the flags enable. */
const STREAM_FIELDS_BYTE_LENGTH = 3;
const DECODER_CONFIG_FIELDS_BYTE_LENGTH = 13;
/** The fields before the child boxes, by entry version. Versions 1 and 2 are QuickTime's. */
const ENTRY_FIELDS_BYTE_LENGTHS = [28, 44, 64];

const MPEG4_AUDIO_OBJECT_TYPE = 0x40;
const AUDIO_STREAM_TYPE = 0x15;
const MP4_SYNC_LAYER_PRESET = 2;

/** Ignores the entry's own channel count and sample rate: Apple's mono files claim two channels. */
export function parseAudioSampleEntry(entry: Box): AudioFormat {
  const version = readUint(entry.payload, 8, 2);
  const fieldsByteLength = ENTRY_FIELDS_BYTE_LENGTHS[version];
  if (entry.type !== 'mp4a' || fieldsByteLength === undefined) {
    throw new MediaFormatError(
      'unsupported',
      `sample entry ${JSON.stringify(entry.type)} version ${version} is not AAC`,
    );
  }
  const children = parseBoxes(entry.payload.subarray(fieldsByteLength));
  const quickTimeWrapper = findPayload(children, 'wave');
  const esds = requirePayload(quickTimeWrapper ? parseBoxes(quickTimeWrapper) : children, 'esds');
  const stream = parseDescriptor(esds, VERSION_AND_FLAGS_BYTE_LENGTH, STREAM_TAG);
  const decoderConfig = parseDescriptor(stream, STREAM_FIELDS_BYTE_LENGTH, DECODER_CONFIG_TAG);
  return parseAudioSpecificConfig(
    parseDescriptor(decoderConfig, DECODER_CONFIG_FIELDS_BYTE_LENGTH, DECODER_SPECIFIC_INFO_TAG),
  );
}

export function encodeAudioSampleEntry(format: AudioFormat): Uint8Array {
  const decoderConfig = encodeDescriptor(DECODER_CONFIG_TAG, [
    Uint8Array.of(MPEG4_AUDIO_OBJECT_TYPE, AUDIO_STREAM_TYPE),
    new Uint8Array(DECODER_CONFIG_FIELDS_BYTE_LENGTH - 2), // buffer size and bit rates: unknown
    encodeDescriptor(DECODER_SPECIFIC_INFO_TAG, [encodeAudioSpecificConfig(format)]),
  ]);
  const stream = encodeDescriptor(STREAM_TAG, [
    new Uint8Array(STREAM_FIELDS_BYTE_LENGTH),
    decoderConfig,
    encodeDescriptor(SYNC_LAYER_CONFIG_TAG, [Uint8Array.of(MP4_SYNC_LAYER_PRESET)]),
  ]);
  return encodeBox('mp4a', [
    encodeUint16s([0, 0, 0, 1, 0, 0, 0, 0]), // data reference index 1, between reserved fields
    encodeUint16s([format.channelCount, 16, 0, 0]), // 16 bits per sample
    encodeUint16s([format.sampleRate <= 0xffff ? format.sampleRate : 0, 0]), // 16.16 fixed point
    encodeFullBox('esds', [stream]),
  ]);
}

/** Returns the descriptor's content. Its length is stored 7 bits a byte, in up to four bytes. */
function parseDescriptor(bytes: Uint8Array, offset: number, expectedTag: number): Uint8Array {
  const tag = readUint(bytes, offset, 1);
  if (tag !== expectedTag) {
    throw new MediaFormatError('unsupported', `descriptor tag is ${tag}, expected ${expectedTag}`);
  }
  let byteLength = 0;
  for (let index = offset + 1; index <= offset + 4; index++) {
    const byte = readUint(bytes, index, 1);
    byteLength = (byteLength << 7) | (byte & 0x7f);
    if (byte < 0x80) {
      return sliceBytes(bytes, index + 1, byteLength);
    }
  }
  throw new MediaFormatError('malformed', `length of descriptor tag ${tag} exceeds four bytes`);
}

/** The content must be shorter than 128 bytes. */
function encodeDescriptor(tag: number, parts: readonly Uint8Array[]): Uint8Array {
  const content = concatBytes(parts);
  return concatBytes([Uint8Array.of(tag, content.length), content]);
}
