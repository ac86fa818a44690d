import { PNG } from 'pngjs';

import { createUuid } from '@/domain/createUuid';
import type { FileSystem } from '@/services/FileSystem';

import { createFfmpegFile } from '../audio/ffmpeg';

/** Returns a square PNG. */
export function createPictureBytes(size = 4) {
  return new Uint8Array(PNG.sync.write(new PNG({ width: size, height: size })));
}

let videoBytes: Uint8Array | undefined;

/** Returns a short H.264 MP4. */
export function getVideoBytes() {
  const input = ['-f', 'lavfi', '-i', 'color=size=32x32:duration=0.2'];
  videoBytes ??= createFfmpegFile('video.mp4', [...input, '-c:v', 'libx264']);
  return videoBytes;
}

/** Stores `bytes` as the photo picker would, and returns the path. */
export async function writePickedFile(fileSystem: FileSystem, bytes: Uint8Array) {
  const path = `${fileSystem.cacheDirectory}/${createUuid()}`;
  await fileSystem.writeBytes(path, bytes);
  return path;
}
