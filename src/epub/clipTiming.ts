/** The range of one spoken phrase in the narration. Each clipEndMs is the next clipBeginMs. */
export interface ClipTiming {
  /** Phrase.index. */
  phraseIndex: number;
  clipBeginMs: number;
  clipEndMs: number;
}

export function getNarrationDurationMs(clipTimings: readonly ClipTiming[]): number {
  return clipTimings.at(-1)?.clipEndMs ?? 0;
}

export function formatSeconds(timeMs: number): string {
  return (timeMs / 1000).toFixed(3);
}

/** Returns a SMIL timecount such as `12.345s`; reading systems disagree on the other forms. */
export function formatClockValue(timeMs: number): string {
  return `${formatSeconds(timeMs)}s`;
}
