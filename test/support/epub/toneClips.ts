import type { BookDocument } from '@/domain/book';
import { getDurationMs } from '@/media/audio/aac';
import { readAudioFile } from '@/media/audio/audioFile';
import { writeClipFile } from '@/media/audio/writeClipFile';
import type { FileSystem } from '@/services/FileSystem';
import { getBookFilePath } from '@/storage/fileLayout';

import { CAPTURE_FORMAT } from '../../../dev/audio/silentAudio';
import { decodePcm, encodePcm } from '../audio/ffmpeg';
import { createTone, getToneFrequencyHz, joinPcm, slicePcm } from '../audio/pcm';
import { writeClips } from '../books/bookFiles';

/** About 700 ms. */
const CLIP_PACKET_COUNT = 30;
const TONE_COUNT = 11;
const TONE_STEP_HZ = 500;
const MAX_ENCODER_DELAY_MS = 50;

/** Each clip is one tone from its first sample to its last, so its sound identifies it. */
export function getClipToneHz(clipIndex: number) {
  return (1 + (clipIndex % TONE_COUNT)) * TONE_STEP_HZ;
}

/** Returns the clip tone nearest to the sound in `samples`, or 0 for silence. */
export function detectClipToneHz(samples: Float32Array) {
  return Math.round(getToneFrequencyHz(samples) / TONE_STEP_HZ) * TONE_STEP_HZ;
}

/** Cuts the clips from one continuous capture, as the app does. */
export async function writeToneClips(fileSystem: FileSystem, document: BookDocument) {
  const { clips } = await writeClips(fileSystem, document);
  const durationMs = getDurationMs(CAPTURE_FORMAT, CLIP_PACKET_COUNT);
  const tones = clips.map((_, index) => createTone(getClipToneHz(index), durationMs));
  const capturePath = `${fileSystem.cacheDirectory}/capture.aac`;
  await fileSystem.writeBytes(
    capturePath,
    encodePcm(joinPcm(tones), 'adts', ['-aac_coder', 'fast']),
  );
  const capture = await readAudioFile(fileSystem, capturePath);

  return Promise.all(
    clips.map(async (clip, index) => {
      const startIndex = index * CLIP_PACKET_COUNT;
      const range = { startIndex, endIndex: startIndex + CLIP_PACKET_COUNT };
      const clipPath = getBookFilePath(fileSystem, document.book.id, clip.localPath);
      return { ...clip, ...(await writeClipFile(fileSystem, capture, range, clipPath)) };
    }),
  );
}

/** Decodes the narration, and returns the tone found between each clip's begin and end. */
export function detectTonesInClips(
  audioBytes: Uint8Array,
  clips: { clipBeginMs: number; clipEndMs: number }[],
) {
  const samples = decodePcm(audioBytes);
  return clips.map(({ clipBeginMs, clipEndMs }) =>
    detectClipToneHz(slicePcm(samples, clipBeginMs + MAX_ENCODER_DELAY_MS, clipEndMs)),
  );
}
