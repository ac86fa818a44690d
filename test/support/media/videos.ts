import { concatBytes, encodeUint32s } from '@/media/bytes';
import { type Box, parseBoxes } from '@/media/mp4/boxes';
import { encodeBox } from '@/media/mp4/encodeBox';

import { createFfmpegFile } from '../audio/ffmpeg';
import { PRIVATE_TEXT, STORED_SIZE } from './images';

export const VIDEO_DURATION_MS = 1000;

const CONTAINER_TYPES = ['moov', 'trak', 'edts', 'mdia', 'minf', 'stbl'];
const MATRIX_OFFSET = 40;
const QUARTER_TURN_MATRIX = [0, 0x10000, 0, -0x10000, 0, 0, 0, 0, 0x40000000];

const INPUT_ARGUMENTS = [
  ...['-f', 'lavfi', '-i', `testsrc=s=${STORED_SIZE.width}x${STORED_SIZE.height}:r=10:d=1`],
  ...['-f', 'lavfi', '-i', 'sine=d=0.9'],
];

/** H.264 with AAC, unless `outputArguments` selects another codec. */
export function createVideo(extension = 'mp4', outputArguments: string[] = []) {
  const args = [...INPUT_ARGUMENTS, '-pix_fmt', 'yuv420p', ...outputArguments];
  return createFfmpegFile(`video.${extension}`, args);
}

/** Has a location, a device name, dates, and a subtitle track such as drones use for coordinates. */
export function createGeotaggedPortraitVideo(extension = 'mp4', outputArguments: string[] = []) {
  const subtitles = Buffer.from(`1\n00:00:00,000 --> 00:00:00,900\nGPS ${PRIVATE_TEXT}\n`);
  const args = [
    ...INPUT_ARGUMENTS,
    ...['-f', 'srt', '-i', 'pipe:0', '-c:s', 'mov_text', '-pix_fmt', 'yuv420p'],
    ...['-metadata', 'location=+35.6586+139.7454/', '-metadata', `comment=${PRIVATE_TEXT}`],
    ...['-metadata', 'creation_time=2026-05-05T10:00:00Z'],
    ...[
      '-metadata:s:v',
      `handler_name=${PRIVATE_TEXT}`,
      '-metadata:s:v',
      `encoder=${PRIVATE_TEXT}`,
    ],
    ...outputArguments,
  ];
  const video = createFfmpegFile(`video.${extension}`, args, subtitles);
  // The option that sets a rotation differs between ffmpeg versions. The video track comes first.
  const trackHeaderOffset = Buffer.from(video).indexOf('tkhd') + 'tkhd'.length;
  video.set(encodeUint32s(QUARTER_TURN_MATRIX), trackHeaderOffset + MATRIX_OFFSET);
  return video;
}

/** Replaces each box of `type`. Sample offsets stay valid when `moov` follows `mdat`. */
export function replaceBoxes(
  bytes: Uint8Array,
  type: string,
  encodeReplacement: (box: Box) => Uint8Array,
): Uint8Array {
  const boxes = parseBoxes(bytes).map((box) => {
    if (box.type === type) {
      return encodeReplacement(box);
    }
    const isContainer = CONTAINER_TYPES.includes(box.type);
    const payload = isContainer ? replaceBoxes(box.payload, type, encodeReplacement) : box.payload;
    return encodeBox(box.type, [payload]);
  });
  return concatBytes(boxes);
}
