import { readUint } from '@/media/bytes';
import { MediaFormatError } from '@/media/MediaFormatError';
import { parseBoxes, requirePayload } from '@/media/mp4/boxes';
import type { Mp4Layout } from '@/media/mp4/fileBoxes';
import { parseSampleTable } from '@/media/mp4/sampleTable';
import {
  getTimeFieldByteLength,
  parseSampleEntry,
  parseSampleTableBoxes,
  parseTiming,
  requireTrack,
  VIDEO_HANDLER_TYPE,
} from '@/media/mp4/tracks';

/** The fields of `tkhd` before the matrix, without its two dates and its duration. */
const TRACK_HEADER_FIELDS_BYTE_LENGTH = 28;
const MATRIX_BYTE_LENGTH = 36;

interface VideoProperties {
  /** As displayed, after rotation is applied. */
  width: number;
  height: number;
  durationMs: number;
  videoCodec: string;
}

/** Describes the first video track, and verifies that all its frames are inside the file. */
export function inspectVideo(layout: Mp4Layout): VideoProperties {
  const movieBoxes = parseBoxes(layout.moviePayload);
  const track = requireTrack(movieBoxes, VIDEO_HANDLER_TYPE);
  const sampleTableBoxes = parseSampleTableBoxes(track);
  const frameCount = parseSampleTable(sampleTableBoxes, layout.fileByteLength).sizes.length;
  const { width, height } = parseDisplaySize(requirePayload(track.trackBoxes, 'tkhd'));
  if (frameCount === 0 || width === 0 || height === 0) {
    const message = `video has frameCount ${frameCount}, width ${width} and height ${height}`;
    throw new MediaFormatError('malformed', message);
  }
  const { timescale, duration } = parseTiming(requirePayload(movieBoxes, 'mvhd'));
  return {
    width,
    height,
    durationMs: Math.round((duration * 1000) / timescale),
    videoCodec: parseSampleEntry(sampleTableBoxes).type,
  };
}

function parseDisplaySize(trackHeader: Uint8Array): { width: number; height: number } {
  const matrixOffset = TRACK_HEADER_FIELDS_BYTE_LENGTH + 3 * getTimeFieldByteLength(trackHeader);
  // The matrix starts with the cosine of the rotation. Width and height are 16.16 fixed point.
  const isQuarterTurn = readUint(trackHeader, matrixOffset, 4) === 0;
  const width = readUint(trackHeader, matrixOffset + MATRIX_BYTE_LENGTH, 2);
  const height = readUint(trackHeader, matrixOffset + MATRIX_BYTE_LENGTH + 4, 2);
  return isQuarterTurn ? { width: height, height: width } : { width, height };
}
