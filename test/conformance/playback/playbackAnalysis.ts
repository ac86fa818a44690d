import { getPcmDurationMs, slicePcm } from '../../support/audio/pcm';
import { detectClipToneHz, getClipToneHz } from '../../support/epub/toneClips';
import type { PlaybackRecording } from './playbackRecorder';

const WINDOW_MS = 5;
/** Fewer equal windows in a row are the transition between two tones. */
const MIN_WINDOW_COUNT = 3;

/** Returns the tone of a phrase from createNumberedBook. */
export function getLineToneHz(text: string) {
  return getClipToneHz(Number(text.replace(/\D/g, '')) - 1);
}

/** Returns the clip tone, or 0, in each 5 ms window. */
export function getWindowTonesHz(samples: Float32Array) {
  return Array.from({ length: getPcmDurationMs(samples) / WINDOW_MS }, (_, index) =>
    detectClipToneHz(slicePcm(samples, index * WINDOW_MS, (index + 1) * WINDOW_MS)),
  );
}

/** Returns each clip tone in `samples` with the time at which it starts. */
function findTones(samples: Float32Array) {
  const windowTonesHz = getWindowTonesHz(samples);
  const tones: { toneHz: number; startMs: number }[] = [];
  windowTonesHz.slice(0, -MIN_WINDOW_COUNT).forEach((toneHz, index) => {
    const isSteady = new Set(windowTonesHz.slice(index, index + MIN_WINDOW_COUNT)).size === 1;
    if (isSteady && toneHz > 0 && toneHz !== tones.at(-1)?.toneHz) {
      tones.push({ toneHz, startMs: index * WINDOW_MS });
    }
  });
  return tones;
}

/** Returns, for each highlight, the time between its appearance and the start of its sound. */
export function getHighlightErrorsMs({ samples, highlights }: PlaybackRecording) {
  const tones = findTones(samples);
  return highlights.map(({ text, earliestMs, latestMs }) => {
    const startMs = tones.find(({ toneHz }) => toneHz === getLineToneHz(text))?.startMs ?? Infinity;
    return Math.max(earliestMs - startMs, startMs - latestMs, 0);
  });
}
