/** Pictures with the metadata that phones write. Every private value contains PRIVATE_TEXT. */
import CRC32 from 'crc-32';

import { concatBytes, encodeAscii, encodeUint16s, encodeUint32s } from '@/media/bytes';

import { createFfmpegFile, runFfmpeg, runProgram, withTemporaryFile } from '../audio/ffmpeg';

export const PRIVATE_TEXT = 'private';
export const STORED_SIZE = { width: 64, height: 48 };
export const PORTRAIT_SIZE = { width: 48, height: 64 };
export const PORTRAIT_ORIENTATION = 6;

export function createImage(extension: string, outputArguments = ['-frames:v', '1']) {
  const input = ['-f', 'lavfi', '-i', `testsrc=s=${STORED_SIZE.width}x${STORED_SIZE.height}`];
  return createFfmpegFile(`image.${extension}`, [...input, ...outputArguments]);
}

/** A TIFF structure with Make, Orientation and a GPS directory that holds GPSLatitude. */
export function createExif(orientation: number, byteOrder: 'II' | 'MM' = 'II') {
  const applyOrder = (bytes: Uint8Array) => (byteOrder === 'II' ? bytes.reverse() : bytes);
  const encodeShort = (value: number) => applyOrder(encodeUint16s([value]));
  const encodeLong = (value: number) => applyOrder(encodeUint32s([value]));
  const encodeEntry = (tag: number, type: number, count: number, ...value: Uint8Array[]) =>
    concatBytes([encodeShort(tag), encodeShort(type), encodeLong(count), ...value]);
  const encodeDirectory = (...entries: Uint8Array[]) =>
    concatBytes([encodeShort(entries.length), ...entries, encodeLong(0)]);
  const offsets = { mainDirectory: 8, make: 50, gpsDirectory: 58, latitude: 76 };

  return concatBytes([
    encodeAscii(byteOrder),
    encodeShort(42),
    encodeLong(offsets.mainDirectory),
    encodeDirectory(
      encodeEntry(0x010f, 2, PRIVATE_TEXT.length + 1, encodeLong(offsets.make)),
      encodeEntry(0x0112, 3, 1, encodeShort(orientation), encodeShort(0)),
      encodeEntry(0x8825, 4, 1, encodeLong(offsets.gpsDirectory)),
    ),
    encodeAscii(`${PRIVATE_TEXT}\0`),
    encodeDirectory(encodeEntry(0x0002, 5, 3, encodeLong(offsets.latitude))),
    ...[35, 1, 39, 1, 31, 1].map(encodeLong),
  ]);
}

export function insertBytes(bytes: Uint8Array, offset: number, ...parts: Uint8Array[]) {
  return concatBytes([bytes.subarray(0, offset), ...parts, bytes.subarray(offset)]);
}

export function addJpegSegment(jpeg: Uint8Array, marker: number, ...parts: Uint8Array[]) {
  const payload = concatBytes(parts);
  return insertBytes(jpeg, 2, encodeUint16s([0xff00 | marker, payload.length + 2]), payload);
}

export function addJpegExif(jpeg: Uint8Array, exif: Uint8Array) {
  return addJpegSegment(jpeg, 0xe1, encodeAscii('Exif\0\0'), exif);
}

export function addPngChunk(png: Uint8Array, type: string, data: Uint8Array) {
  const headerChunkEnd = 33;
  const typeAndData = concatBytes([encodeAscii(type), data]);
  const crc32 = encodeUint32s([CRC32.buf(typeAndData)]);
  return insertBytes(png, headerChunkEnd, encodeUint32s([data.length]), typeAndData, crc32);
}

export function createGeotaggedPortraitJpeg() {
  return addJpegExif(createImage('jpg'), createExif(PORTRAIT_ORIENTATION));
}

export function createPngWithText() {
  const png = addPngChunk(createImage('png'), 'tEXt', encodeAscii(`Location\0${PRIVATE_TEXT}`));
  return addPngChunk(png, 'iTXt', encodeAscii(`XML:com.adobe.xmp\0\0\0\0\0${PRIVATE_TEXT}`));
}

export function hasPrivateText(bytes: Uint8Array) {
  return Buffer.from(bytes).includes(PRIVATE_TEXT);
}

/** Decodes every frame of a picture or video with ffmpeg, which applies the orientation. */
export function decodeFrames(bytes: Uint8Array) {
  const frames = withTemporaryFile(bytes, (path) =>
    runFfmpeg(['-i', path, '-f', 'image2pipe', '-c:v', 'ppm', 'pipe:1']),
  );
  const [, width, height] = Buffer.from(frames).toString('latin1', 0, 20).split(/\s/).map(Number);
  return { width, height, pixelCrc32: CRC32.buf(frames) };
}

/** Returns the names of the Exif tags and text chunks that ffprobe finds in a picture. */
export function probeImageTagNames(bytes: Uint8Array) {
  const report = withTemporaryFile(bytes, (path) =>
    runProgram('ffprobe', ['-v', 'error', '-of', 'json', '-show_frames', path]),
  );
  return Object.keys(JSON.parse(report.toString()).frames[0].tags ?? {});
}
