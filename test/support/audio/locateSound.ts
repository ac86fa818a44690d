import { getPcmDurationMs, getRmsDb, slicePcm } from './pcm';

const WINDOW_MS = 20;

function getEnvelope(samples: Float32Array) {
  const windowCount = Math.floor(getPcmDurationMs(samples) / WINDOW_MS);
  return Array.from({ length: windowCount }, (_, index) => {
    return 10 ** (getRmsDb(slicePcm(samples, index * WINDOW_MS, (index + 1) * WINDOW_MS)) / 20);
  });
}

function subtractMean(values: number[]) {
  const mean = values.reduce((total, value) => total + value, 0) / values.length;
  return values.map((value) => value - mean);
}

function getCorrelation(first: number[], second: number[]) {
  const [left, right] = [subtractMean(first), subtractMean(second)];
  const product = left.reduce((total, value, index) => total + value * right[index], 0);
  return product / (Math.hypot(...left) * Math.hypot(...right));
}

/** Finds where the loudness envelope of `sound` best matches that of `recording`. */
export function locateSound(recording: Float32Array, sound: Float32Array) {
  const recordingEnvelope = getEnvelope(recording);
  const soundEnvelope = getEnvelope(sound);
  let bestMatch = { correlation: -1, startMs: 0, endMs: 0 };
  for (let start = 0; start + soundEnvelope.length <= recordingEnvelope.length; start++) {
    const end = start + soundEnvelope.length;
    const correlation = getCorrelation(recordingEnvelope.slice(start, end), soundEnvelope);
    if (correlation > bestMatch.correlation)
      bestMatch = { correlation, startMs: start * WINDOW_MS, endMs: end * WINDOW_MS };
  }
  return bestMatch;
}
