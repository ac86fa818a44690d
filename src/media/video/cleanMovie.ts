import { encodeAscii } from '@/media/bytes';
import { type Box, BOX_TYPE_OFFSET, parseBoxes } from '@/media/mp4/boxes';
import {
  AUDIO_HANDLER_TYPE,
  getTimeFieldByteLength,
  parseSampleEntry,
  parseSampleTableBoxes,
  parseTracks,
  type Track,
  VERSION_AND_FLAGS_BYTE_LENGTH,
  VIDEO_HANDLER_TYPE,
} from '@/media/mp4/tracks';

/** The children that playback needs. All others are erased, among them `udta`, `meta` and `uuid`. */
const KEPT_TYPES_BY_CONTAINER = new Map([
  ['moov', ['mvhd', 'trak']],
  ['trak', ['tkhd', 'tapt', 'edts', 'mdia']],
  ['mdia', ['mdhd', 'hdlr', 'minf']],
  ['minf', ['vmhd', 'smhd', 'hdlr', 'dinf', 'stbl']],
]);

/** Their payloads start with a creation date and a modification date. */
const DATED_BOX_TYPES = ['mvhd', 'tkhd', 'mdhd'];

/** In `hdlr`, the manufacturer and a free-text name follow the handler type. */
const HANDLER_MANUFACTURER_OFFSET = 12;

// Fields of a visual sample entry in which cameras name their maker.
const VENDOR_RANGE = { start: 12, end: 16 };
const COMPRESSOR_NAME_RANGE = { start: 42, end: 74 };

/** Any other track, such as timed metadata, subtitles or a timecode, can hold a location or date. */
export function isAudioOrVideo(track: Track): boolean {
  return track.handlerType === AUDIO_HANDLER_TYPE || track.handlerType === VIDEO_HANDLER_TYPE;
}

/** Returns a copy of the payload of `moov` without metadata. No box moves or changes its size. */
export function cleanMoviePayload(moviePayload: Uint8Array): Uint8Array {
  const cleanPayload = new Uint8Array(moviePayload);
  for (const track of parseTracks(parseBoxes(cleanPayload))) {
    if (!isAudioOrVideo(track)) {
      eraseBox(track.trackBox);
    } else if (track.handlerType === VIDEO_HANDLER_TYPE) {
      const { payload } = parseSampleEntry(parseSampleTableBoxes(track));
      payload.fill(0, VENDOR_RANGE.start, VENDOR_RANGE.end);
      payload.fill(0, COMPRESSOR_NAME_RANGE.start, COMPRESSOR_NAME_RANGE.end);
    }
  }
  cleanPayloadInPlace('moov', cleanPayload);
  return cleanPayload;
}

function cleanPayloadInPlace(type: string, payload: Uint8Array): void {
  const keptTypes = KEPT_TYPES_BY_CONTAINER.get(type);
  if (keptTypes) {
    for (const child of parseBoxes(payload)) {
      if (keptTypes.includes(child.type)) {
        cleanPayloadInPlace(child.type, child.payload);
      } else {
        eraseBox(child);
      }
    }
  } else if (DATED_BOX_TYPES.includes(type)) {
    const datesEnd = VERSION_AND_FLAGS_BYTE_LENGTH + 2 * getTimeFieldByteLength(payload);
    payload.fill(0, VERSION_AND_FLAGS_BYTE_LENGTH, datesEnd);
  } else if (type === 'hdlr') {
    payload.fill(0, HANDLER_MANUFACTURER_OFFSET);
  }
}

function eraseBox(box: Box): void {
  box.header.set(encodeAscii('free'), BOX_TYPE_OFFSET);
  box.payload.fill(0);
}
