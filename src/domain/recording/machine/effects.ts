import type { Clip } from '@/domain/book';
import type { ClipReplacement } from '@/domain/recording/clips/clipReplacements';
import type { SegmentLabel } from '@/domain/recording/clips/segment';

import type { RecordingState } from './recordingState';

/** Work for the store. Effects start in order, and report their results as events. */
export type Effect =
  | { type: 'checkPermission' }
  | { type: 'requestPermission' }
  | { type: 'startCapture' }
  | { type: 'closeSegment'; label: SegmentLabel }
  /** Stops the recorder, then saves the clips. */
  | { type: 'finishCapture' }
  | { type: 'retrySave' }
  | { type: 'restoreClips'; replacements: readonly ClipReplacement[] }
  | { type: 'removeReplacedClips'; replacements: readonly ClipReplacement[] }
  | { type: 'playClip'; clip: Clip; playbackId: number }
  | { type: 'playChime' }
  | { type: 'stopPlayback' };

export interface Transition {
  state: RecordingState;
  effects: Effect[];
}

export function createTransition(state: RecordingState, ...effects: Effect[]): Transition {
  return { state, effects };
}

/** Applies `getNext` to the state of `first`, and keeps the effects of both in order. */
export function chainTransition(
  first: Transition,
  getNext: (state: RecordingState) => Transition,
): Transition {
  const next = getNext(first.state);
  return { state: next.state, effects: first.effects.concat(next.effects) };
}
