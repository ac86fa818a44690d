import type { SpeechPresence } from '@/domain/book';

import { getLevelQuantile, type MeterSample, type Segment } from './segment';

const METER_INTERVAL_MS = 50;
const MIN_SPEECH_DURATION_MS = 150;
const ABSOLUTE_SPEECH_LEVEL_DB = -35;
const SPEECH_ABOVE_NOISE_DB = 15;
const NOISE_QUANTILE = 0.1;
/** Lower readings mean "no signal", as Android's first one does, and are not the room's noise. */
const MIN_SIGNAL_LEVEL_DB = -120;

function hasSignal(sample: MeterSample): boolean {
  return sample.levelDb > MIN_SIGNAL_LEVEL_DB;
}

/** Returns the level above which a sample is speech, or null when the meter is constant. */
export function getSpeechThresholdDb(segments: readonly Segment[]): number | null {
  const samples = segments.flatMap((segment) => segment.samples);
  const firstLevelDb = samples[0]?.levelDb;
  if (samples.every((sample) => sample.levelDb === firstLevelDb)) {
    return null;
  }
  const signalSamples = samples.filter(hasSignal);
  const noiseLevelDb = getLevelQuantile(signalSamples, NOISE_QUANTILE) ?? MIN_SIGNAL_LEVEL_DB;
  return Math.min(ABSOLUTE_SPEECH_LEVEL_DB, noiseLevelDb + SPEECH_ABOVE_NOISE_DB);
}

/**
 * Returns the position from which an interrupted capture has no signal, or Infinity. Android mutes
 * the input for seconds before a call is detected, and the narrator may read on.
 */
export function findMutePositionMs(segments: readonly Segment[]): number {
  if (segments.at(-1)?.ending !== 'interruption') {
    return Infinity;
  }
  const samples = segments.flatMap((segment) => segment.samples);
  const muteIndex = samples.map(hasSignal).lastIndexOf(true) + 1;
  const noiseLevelDb = getLevelQuantile(samples.slice(0, muteIndex), NOISE_QUANTILE);
  // A microphone with a noise gate has no signal in any pause.
  const hasNoiseGate = noiseLevelDb === undefined || noiseLevelDb <= MIN_SIGNAL_LEVEL_DB;
  return hasNoiseGate ? Infinity : (samples[muteIndex]?.positionMs ?? Infinity);
}

export function getSpeechSamples(
  samples: readonly MeterSample[],
  thresholdDb: number,
): MeterSample[] {
  return samples.filter((sample) => sample.levelDb > thresholdDb);
}

export function detectSpeech(
  samples: readonly MeterSample[],
  thresholdDb: number | null,
): SpeechPresence {
  if (thresholdDb === null || samples.length === 0) {
    return 'unknown';
  }
  const speechDurationMs = getSpeechSamples(samples, thresholdDb).length * METER_INTERVAL_MS;
  return speechDurationMs >= MIN_SPEECH_DURATION_MS ? 'speech' : 'silent';
}
