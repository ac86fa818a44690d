/** Mono PCM as floats from -1 to 1, at PCM_SAMPLE_RATE. */

export const PCM_SAMPLE_RATE = 44100;

const TONE_AMPLITUDE = 0.5;
const ONSET_AMPLITUDE = 0.1;
const MIN_SILENCE_BEFORE_ONSET_MS = 20;

function getSampleCount(durationMs: number) {
  return Math.round((durationMs * PCM_SAMPLE_RATE) / 1000);
}

export function getPcmDurationMs(samples: Float32Array) {
  return (samples.length * 1000) / PCM_SAMPLE_RATE;
}

export function createSilence(durationMs: number): Float32Array {
  return new Float32Array(getSampleCount(durationMs));
}

export function createTone(frequencyHz: number, durationMs: number): Float32Array {
  const { sin, PI } = Math;
  const radiansPerSample = (2 * PI * frequencyHz) / PCM_SAMPLE_RATE;
  return createSilence(durationMs).map(
    (_, index) => TONE_AMPLITUDE * sin(index * radiansPerSample),
  );
}

export function joinPcm(parts: readonly Float32Array[]): Float32Array {
  const samples = new Float32Array(parts.reduce((total, part) => total + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    samples.set(part, offset);
    offset += part.length;
  }
  return samples;
}

export function slicePcm(samples: Float32Array, startMs: number, endMs: number) {
  return samples.subarray(getSampleCount(startMs), getSampleCount(endMs));
}

/** In dBFS; -Infinity for digital silence. */
export function getRmsDb(samples: Float32Array) {
  const energy = samples.reduce((total, sample) => total + sample * sample, 0);
  return 10 * Math.log10(energy / samples.length);
}

/** Counts cycles, so `samples` must hold one tone throughout. */
export function getToneFrequencyHz(samples: Float32Array) {
  let cycleCount = 0;
  let isPositive = false;
  for (const sample of samples) {
    if (!isPositive && sample > ONSET_AMPLITUDE) {
      cycleCount++;
      isPositive = true;
    } else if (sample < -ONSET_AMPLITUDE) {
      isPositive = false;
    }
  }
  return (cycleCount * 1000) / getPcmDurationMs(samples);
}

/** Returns the time of the first sound, and of each sound that follows a silence. */
export function findOnsetTimesMs(samples: Float32Array) {
  const minSilentSampleCount = getSampleCount(MIN_SILENCE_BEFORE_ONSET_MS);
  const onsetTimesMs: number[] = [];
  let lastLoudIndex = -Infinity;
  samples.forEach((sample, index) => {
    if (sample > ONSET_AMPLITUDE || sample < -ONSET_AMPLITUDE) {
      if (index - lastLoudIndex > minSilentSampleCount) {
        onsetTimesMs.push((index * 1000) / PCM_SAMPLE_RATE);
      }
      lastLoudIndex = index;
    }
  });
  return onsetTimesMs;
}
