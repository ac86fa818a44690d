/** Writes one AAC track with `moov` first, all packets in one chunk, and no dates or edit list. */
import type { AudioFormat } from '@/domain/book';
import { concatBytes, encodeAscii, encodeUint16s, encodeUint32s } from '@/media/bytes';
import { encodeBox, encodeBoxHeader, encodeFullBox } from '@/media/mp4/encodeBox';
import { AUDIO_HANDLER_TYPE } from '@/media/mp4/tracks';

import { AAC_LC_OBJECT_TYPE, SAMPLES_PER_PACKET } from './aac';
import { encodeAudioSampleEntry } from './sampleEntry';

const SIZE_ENTRY_BYTE_LENGTH = 4;
const TRACK_ID = 1;
const TRACK_ENABLED_IN_MOVIE_FLAGS = 0b11;
const SELF_CONTAINED_FLAG = 1;
const NORMAL_RATE = 0x10000;
const FULL_VOLUME = 0x100;
const UNDETERMINED_LANGUAGE = 0x55c4;

const UNSET_DATES = new Uint8Array(8);
const IDENTITY_MATRIX = encodeUint32s([0x10000, 0, 0, 0, 0x10000, 0, 0, 0, 0x40000000]);
const FILE_TYPE_BOX = encodeBox('ftyp', [encodeAscii('M4A \0\0\0\0M4A mp42isom')]);
const HANDLER_BOX = encodeFullBox('hdlr', [
  new Uint8Array(4),
  encodeAscii(AUDIO_HANDLER_TYPE),
  new Uint8Array(13), // reserved, then an empty name
]);
const SOUND_HEADER_BOX = encodeFullBox('smhd', [new Uint8Array(4)]);
const DATA_INFORMATION_BOX = encodeBox('dinf', [
  encodeFullBox('dref', [encodeUint32s([1]), encodeFullBox('url ', [], SELF_CONTAINED_FLAG)]),
]);

interface M4aContent {
  format: AudioFormat;
  /** The size of each packet, from encodeUint32s. A long table can be encoded in parts. */
  packetSizeTable: Uint8Array;
  /** The sum of the packet sizes. */
  payloadByteLength: number;
}

const EMPTY_CONTENT: M4aContent = {
  format: { objectType: AAC_LC_OBJECT_TYPE, sampleRate: 44100, channelCount: 1 },
  packetSizeTable: new Uint8Array(0),
  payloadByteLength: 0,
};
const EMPTY_HEADER_BYTE_LENGTH = encodeHeaderBoxes(EMPTY_CONTENT, 0).length;

/** The header's length depends only on `packetCount`, so it is known before any packet is read. */
export function getM4aHeaderByteLength(packetCount: number): number {
  return EMPTY_HEADER_BYTE_LENGTH + packetCount * SIZE_ENTRY_BYTE_LENGTH;
}

/** Returns everything before the first packet. The concatenated packets complete the file. */
export function encodeM4aHeader(content: M4aContent): Uint8Array {
  return encodeHeaderBoxes(content, getM4aHeaderByteLength(getPacketCount(content)));
}

function getPacketCount(content: M4aContent): number {
  return content.packetSizeTable.length / SIZE_ENTRY_BYTE_LENGTH;
}

function encodeHeaderBoxes(content: M4aContent, payloadOffset: number): Uint8Array {
  // The sample rate is the timescale of both movie and media, so the duration is exact.
  const timescale = content.format.sampleRate;
  const duration = getPacketCount(content) * SAMPLES_PER_PACKET;
  const sampleTable = encodeSampleTable(content, payloadOffset);
  const media = encodeBox('mdia', [
    encodeMediaHeader(timescale, duration),
    HANDLER_BOX,
    encodeBox('minf', [SOUND_HEADER_BOX, DATA_INFORMATION_BOX, sampleTable]),
  ]);
  const track = encodeBox('trak', [encodeTrackHeader(duration), media]);
  return concatBytes([
    FILE_TYPE_BOX,
    encodeBox('moov', [encodeMovieHeader(timescale, duration), track]),
    encodeBoxHeader('mdat', content.payloadByteLength),
  ]);
}

function encodeMovieHeader(timescale: number, duration: number): Uint8Array {
  return encodeFullBox('mvhd', [
    UNSET_DATES,
    encodeUint32s([timescale, duration, NORMAL_RATE]),
    encodeUint16s([FULL_VOLUME, 0, 0, 0, 0, 0]),
    IDENTITY_MATRIX,
    encodeUint32s([0, 0, 0, 0, 0, 0, TRACK_ID + 1]), // reserved, then the next track id
  ]);
}

function encodeTrackHeader(duration: number): Uint8Array {
  const fields = [
    UNSET_DATES,
    encodeUint32s([TRACK_ID, 0, duration, 0, 0]),
    encodeUint16s([0, 0, FULL_VOLUME, 0]), // layer, alternate group, volume, reserved
    IDENTITY_MATRIX,
    encodeUint32s([0, 0]), // width, height
  ];
  return encodeFullBox('tkhd', fields, TRACK_ENABLED_IN_MOVIE_FLAGS);
}

function encodeMediaHeader(timescale: number, duration: number): Uint8Array {
  return encodeFullBox('mdhd', [
    UNSET_DATES,
    encodeUint32s([timescale, duration]),
    encodeUint16s([UNDETERMINED_LANGUAGE, 0]),
  ]);
}

function encodeSampleTable(content: M4aContent, payloadOffset: number): Uint8Array {
  const packetCount = getPacketCount(content);
  const entryCount = 1;
  return encodeBox('stbl', [
    encodeFullBox('stsd', [encodeUint32s([entryCount]), encodeAudioSampleEntry(content.format)]),
    encodeFullBox('stts', [encodeUint32s([entryCount, packetCount, SAMPLES_PER_PACKET])]),
    // Chunk 1 holds every packet and uses sample entry 1.
    encodeFullBox('stsc', [encodeUint32s([entryCount, 1, packetCount, 1])]),
    encodeFullBox('stsz', [encodeUint32s([0, packetCount]), content.packetSizeTable]),
    encodeFullBox('stco', [encodeUint32s([entryCount, payloadOffset])]),
  ]);
}
