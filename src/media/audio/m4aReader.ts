import { readUint } from '@/media/bytes';
import {
  type Box,
  findPayload,
  parseBoxes,
  parseTableEntries,
  requirePayload,
} from '@/media/mp4/boxes';
import { parseSampleTable } from '@/media/mp4/sampleTable';
import {
  AUDIO_HANDLER_TYPE,
  getTimeFieldByteLength,
  parseSampleEntry,
  parseSampleTableBoxes,
  parseTiming,
  requireTrack,
  type Track,
} from '@/media/mp4/tracks';

import { getPacketIndex } from './aac';
import { type PacketTable, slicePacketTable } from './packetTable';
import { parseAudioSampleEntry } from './sampleEntry';

/**
 * Packets kept on each side of an edit. A decoder needs the preceding packet, and an edit that only
 * hides encoder priming (at most 2,112 samples) then removes nothing.
 */
const EDIT_MARGIN_PACKET_COUNT = 2;

interface Edit {
  startMs: number;
  endMs: number;
}

/** Indexes the first audio track, without the packets that its edit list trims from either end. */
export function parseMoviePacketTable(
  moviePayload: Uint8Array,
  fileByteLength: number,
): PacketTable {
  const movieBoxes = parseBoxes(moviePayload);
  const track = requireTrack(movieBoxes, AUDIO_HANDLER_TYPE);
  const sampleTableBoxes = parseSampleTableBoxes(track);
  const format = parseAudioSampleEntry(parseSampleEntry(sampleTableBoxes));
  const { offsets, sizes } = parseSampleTable(sampleTableBoxes, fileByteLength);
  const table = { format, packetOffsets: offsets, packetSizes: sizes };

  const edits = parseEdits(movieBoxes, track);
  const firstEdit = edits[0];
  const lastEdit = edits.at(-1);
  if (!firstEdit || !lastEdit) {
    return table;
  }
  return slicePacketTable(table, {
    startIndex: Math.max(0, getPacketIndex(format, firstEdit.startMs) - EDIT_MARGIN_PACKET_COUNT),
    endIndex: getPacketIndex(format, lastEdit.endMs) + EDIT_MARGIN_PACKET_COUNT,
  });
}

/** Indexes an M4A file that is in memory. */
export function parseM4aPacketTable(bytes: Uint8Array): PacketTable {
  return parseMoviePacketTable(requirePayload(parseBoxes(bytes), 'moov'), bytes.length);
}

/** Returns the media time ranges that the track's `elst` presents. */
function parseEdits(movieBoxes: readonly Box[], track: Track): Edit[] {
  const container = findPayload(track.trackBoxes, 'edts');
  const editList = container && findPayload(parseBoxes(container), 'elst');
  if (!editList) {
    return [];
  }
  const movieTimescale = parseTiming(requirePayload(movieBoxes, 'mvhd')).timescale;
  const mediaTimescale = parseTiming(requirePayload(track.mediaBoxes, 'mdhd')).timescale;
  const fieldByteLength = getTimeFieldByteLength(editList);

  return parseTableEntries(editList, 2 * fieldByteLength + 4, (_table, durationOffset) => {
    const startOffset = durationOffset + fieldByteLength;
    // A media time of -1 marks a delay, which presents no packets.
    const isDelay = readUint(editList, startOffset, 1) === 0xff;
    const startMs = (readUint(editList, startOffset, fieldByteLength) * 1000) / mediaTimescale;
    const durationMs =
      (readUint(editList, durationOffset, fieldByteLength) * 1000) / movieTimescale;
    // A duration of 0 extends the edit to the end of the media.
    return isDelay ? [] : [{ startMs, endMs: durationMs === 0 ? Infinity : startMs + durationMs }];
  }).flat();
}
