import type { SpeechPresence } from '@/domain/book';

import { getLevelQuantile, type MeterSample, type Segment } from './segment';

const METER_INTERVAL_MS = 50;
const MIN_SPEECH_DURATION_MS = 150;
const ABSOLUTE_SPEECH_LEVEL_DB = -35;
const SPEECH_ABOVE_NOISE_DB = 15;
const NOISE_QUANTILE = 0.1;
/** Lower readings mean "no signal", as Android's first one does, and are not the room's noise. */
const MIN_SIGNAL_LEVEL_DB = -120;

/** Returns the level above which a sample is speech, or null when the meter is constant. */
export function getSpeechThresholdDb(segments: readonly Segment[]): number | null {
  const samples = segments.flatMap((segment) => segment.samples);
  const firstLevelDb = samples[0]?.levelDb;
  if (samples.every((sample) => sample.levelDb === firstLevelDb)) {
    return null;
  }
  const signalSamples = samples.filter((sample) => sample.levelDb > MIN_SIGNAL_LEVEL_DB);
  const noiseLevelDb = getLevelQuantile(signalSamples, NOISE_QUANTILE) ?? MIN_SIGNAL_LEVEL_DB;
  return Math.min(ABSOLUTE_SPEECH_LEVEL_DB, noiseLevelDb + SPEECH_ABOVE_NOISE_DB);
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
