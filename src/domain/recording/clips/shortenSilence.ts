import { getLevelQuantile, type Segment, type TimeRange } from './segment';
import { getSpeechSamples } from './speechDetection';

const MAX_EDGE_SILENCE_MS = 1500;
const SHORTENED_SILENCE_MS = 400;
const MIN_SPEECH_ABOVE_SILENCE_DB = 20;
/** A longer time without a meter sample could hold a syllable. */
const MAX_SAMPLE_GAP_MS = 300;

/** Returns the range of `segment` without the excess of a long silence at either edge. */
export function shortenSilence(segment: Segment, thresholdDb: number): TimeRange {
  const { startMs, endMs, samples } = segment;
  if (hasSampleGap(segment)) {
    return { startMs, endMs };
  }
  const speechSamples = getSpeechSamples(samples, thresholdDb);
  const speechStartMs = speechSamples[0]?.positionMs ?? startMs;
  const speechEndMs = speechSamples.at(-1)?.positionMs ?? endMs;

  const isQuietBetween = (fromMs: number, toMs: number): boolean => {
    const speechLevelDb = getLevelQuantile(speechSamples, 0.5) ?? thresholdDb;
    return samples
      .filter((sample) => sample.positionMs > fromMs && sample.positionMs <= toMs)
      .every((sample) => speechLevelDb - sample.levelDb >= MIN_SPEECH_ABOVE_SILENCE_DB);
  };

  const shortenedStartMs = speechStartMs - SHORTENED_SILENCE_MS;
  const shortenedEndMs = speechEndMs + SHORTENED_SILENCE_MS;
  const shouldShortenStart =
    speechStartMs - startMs > MAX_EDGE_SILENCE_MS && isQuietBetween(startMs, shortenedStartMs);
  const shouldShortenEnd =
    endMs - speechEndMs > MAX_EDGE_SILENCE_MS && isQuietBetween(shortenedEndMs, endMs);
  return {
    startMs: shouldShortenStart ? shortenedStartMs : startMs,
    endMs: shouldShortenEnd ? shortenedEndMs : endMs,
  };
}

function hasSampleGap({ startMs, endMs, samples }: Segment): boolean {
  let previousMs = startMs;
  for (const { positionMs } of samples) {
    if (positionMs - previousMs > MAX_SAMPLE_GAP_MS) {
      return true;
    }
    previousMs = positionMs;
  }
  return endMs - previousMs > MAX_SAMPLE_GAP_MS;
}
