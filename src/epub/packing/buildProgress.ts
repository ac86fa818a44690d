import { BuildError } from './BuildError';
import { countPackets, type TimedClip } from './clipTimings';
import type { BuildPlan } from './planBuild';

/** At 64 kbit/s and 44.1 kHz. A clip's real size is unknown until it is read. */
const TYPICAL_PACKET_BYTE_LENGTH = 186;

/** Work is the approximate number of bytes to copy. */
export function getClipWork(timedClips: readonly TimedClip[]): number {
  return countPackets(timedClips) * TYPICAL_PACKET_BYTE_LENGTH;
}

export function getTotalWork({ timedClips, mediaEntries }: BuildPlan): number {
  const mediaWork = mediaEntries.reduce((total, { mediaItem }) => total + mediaItem.byteLength, 0);
  return getClipWork(timedClips) + mediaWork;
}

export function throwIfAborted(abortSignal: AbortSignal): void {
  if (abortSignal.aborted) {
    throw new BuildError({ reason: 'aborted' }, 'abortSignal is aborted');
  }
}

/** Returns the function for BuildContext.reportWork. */
export function createWorkReporter(
  totalWork: number,
  onProgress: (fraction: number) => void,
  abortSignal: AbortSignal,
): (work: number) => void {
  let finishedWork = 0;
  return (work) => {
    throwIfAborted(abortSignal);
    finishedWork += work;
    onProgress(finishedWork / totalWork);
  };
}
