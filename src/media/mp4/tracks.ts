import { readAscii, readUint } from '@/media/bytes';
import { MediaFormatError } from '@/media/MediaFormatError';

import { type Box, parseBox, parseBoxes, requireChildren, requirePayload } from './boxes';

export const AUDIO_HANDLER_TYPE = 'soun';
export const VIDEO_HANDLER_TYPE = 'vide';

/** The version and flags that start the payload of a "full box". */
export const VERSION_AND_FLAGS_BYTE_LENGTH = 4;

export interface Track {
  handlerType: string;
  trackBox: Box;
  /** Children of `trak`. */
  trackBoxes: Box[];
  /** Children of `mdia`. */
  mediaBoxes: Box[];
}

interface Timing {
  /** Units per second. */
  timescale: number;
  duration: number;
}

export function parseTracks(movieBoxes: readonly Box[]): Track[] {
  return movieBoxes
    .filter((box) => box.type === 'trak')
    .map((trackBox) => {
      const trackBoxes = parseBoxes(trackBox.payload);
      const mediaBoxes = requireChildren(trackBoxes, 'mdia');
      const handlerType = readAscii(requirePayload(mediaBoxes, 'hdlr'), 8, 4);
      return { handlerType, trackBox, trackBoxes, mediaBoxes };
    });
}

export function requireTrack(movieBoxes: readonly Box[], handlerType: string): Track {
  const track = parseTracks(movieBoxes).find((item) => item.handlerType === handlerType);
  if (!track) {
    throw new MediaFormatError('unsupported', `no track has handlerType ${handlerType}`);
  }
  return track;
}

/** Returns the children of the track's `stbl`. */
export function parseSampleTableBoxes(track: Track): Box[] {
  return requireChildren(requireChildren(track.mediaBoxes, 'minf'), 'stbl');
}

/** Returns the first entry of `stsd`. Its type names the codec. */
export function parseSampleEntry(sampleTableBoxes: readonly Box[]): Box {
  const entryOffset = VERSION_AND_FLAGS_BYTE_LENGTH + 4;
  return parseBox(requirePayload(sampleTableBoxes, 'stsd'), entryOffset);
}

/** Dates and durations take 8 bytes in version 1 of a box, and 4 in version 0. */
export function getTimeFieldByteLength(payload: Uint8Array): number {
  return readUint(payload, 0, 1) === 1 ? 8 : 4;
}

/** Parses the payload of `mvhd` or `mdhd`, where the timescale follows two dates. */
export function parseTiming(payload: Uint8Array): Timing {
  const timeByteLength = getTimeFieldByteLength(payload);
  const timescaleOffset = VERSION_AND_FLAGS_BYTE_LENGTH + 2 * timeByteLength;
  const timescale = readUint(payload, timescaleOffset, 4);
  if (timescale === 0) {
    throw new MediaFormatError('malformed', 'timescale is 0');
  }
  return { timescale, duration: readUint(payload, timescaleOffset + 4, timeByteLength) };
}
