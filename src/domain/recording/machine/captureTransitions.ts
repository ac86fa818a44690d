import type { SegmentEnding } from '@/domain/recording/clips/segment';
import { getPhraseContextAt, isUnrecordedAt } from '@/domain/recording/phraseTable';

import { chainTransition, createTransition, type Effect, type Transition } from './effects';
import { stopPlayback } from './playbackTransitions';
import {
  getCurrentPhraseId,
  isAtLastPhrase,
  isBusy,
  type CaptureEndReason,
  type CaptureStatus,
  type RecordingState,
} from './recordingState';

const PRESS_DEBOUNCE_MS = 250;
const CHIME_DEBOUNCE_MS = 1000;

const LAST_SEGMENT_ENDINGS: Record<CaptureEndReason, SegmentEnding> = {
  finished: 'record',
  stopped: 'stop',
  background: 'interruption',
  inputLost: 'interruption',
  storageFull: 'interruption',
};

export function pressRecord(state: RecordingState, timeMs: number): Transition {
  if (timeMs < state.recordEnabledAtMs || getCurrentPhraseId(state) === null) {
    return createTransition(state);
  }
  const pressedState = debounceRecord(state, timeMs);
  if (state.activity.kind === 'recording') {
    return closePhrase(pressedState, state.activity.capture);
  }
  if (isBusy(state)) {
    return createTransition(state);
  }
  return chainTransition(stopPlayback(pressedState), (idleState) =>
    createTransition(
      { ...idleState, activity: { kind: 'requestingPermission' }, notice: null },
      { type: 'requestPermission' },
    ),
  );
}

export function pressAgain(state: RecordingState, timeMs: number): Transition {
  return state.activity.kind === 'recording'
    ? createTransition(debounceRecord(state, timeMs), ...closeSegment(state, 'again'))
    : createTransition(state);
}

export function pressStop(state: RecordingState): Transition {
  if (state.activity.kind === 'recording') {
    return endCapture(state, 'stopped');
  }
  return isBusy(state)
    ? createTransition({ ...state, queuedCommand: 'stop' })
    : stopPlayback(state);
}

export function handleCaptureStart(state: RecordingState, timeMs: number): Transition {
  const capture: CaptureStatus = {
    startIndex: state.currentIndex,
    endIndex: state.currentIndex,
    recordedCount: state.phrases.clipsByPhraseId.size,
  };
  // A press just after the first highlight was aimed at starting, not at closing the phrase.
  const liveState: RecordingState = {
    ...debounceRecord(state, timeMs),
    activity: { kind: 'recording', capture },
    playStartIndex: state.currentIndex,
  };
  if (state.queuedCommand !== null) {
    // No phrase was highlighted before Stop, so nothing in the file is narration.
    return endCapture(liveState, 'stopped', 'interruption');
  }
  return state.isInBackground ? endCapture(liveState, 'background') : createTransition(liveState);
}

export function handleBackground(state: RecordingState): Transition {
  const queuedCommand = state.queuedCommand === null ? null : 'stop';
  return chainTransition(stopPlayback({ ...state, isInBackground: true, queuedCommand }), (next) =>
    endCapture(next, 'background'),
  );
}

/** Closes the open segment and stops the recorder. Does nothing unless a capture is live. */
export function endCapture(
  state: RecordingState,
  endReason: CaptureEndReason,
  ending: SegmentEnding = LAST_SEGMENT_ENDINGS[endReason],
): Transition {
  if (state.activity.kind !== 'recording') {
    return createTransition(state);
  }
  return createTransition(
    { ...state, activity: { kind: 'savingCapture', capture: state.activity.capture, endReason } },
    ...closeSegment(state, ending),
    { type: 'finishCapture' },
  );
}

/** The chime waits for the recorder to stop, because playback changes the iOS audio category. */
export function handleCaptureStop(state: RecordingState, timeMs: number): Transition {
  const { activity } = state;
  const isFinished = activity.kind === 'savingCapture' && activity.endReason === 'finished';
  if (!isFinished || state.isInBackground) {
    return createTransition(state);
  }
  return createTransition(
    { ...state, recordEnabledAtMs: timeMs + CHIME_DEBOUNCE_MS },
    { type: 'playChime' },
  );
}

function closePhrase(state: RecordingState, previousCapture: CaptureStatus): Transition {
  const addedCount = isUnrecordedAt(state.phrases, state.currentIndex) ? 1 : 0;
  const capture: CaptureStatus = {
    startIndex: previousCapture.startIndex,
    endIndex: previousCapture.endIndex + 1,
    recordedCount: previousCapture.recordedCount + addedCount,
  };
  const closedState: RecordingState = { ...state, activity: { kind: 'recording', capture } };
  if (isAtLastPhrase(state)) {
    return endCapture(closedState, 'finished');
  }
  return createTransition(
    { ...closedState, currentIndex: state.currentIndex + 1 },
    ...closeSegment(state, 'record'),
  );
}

function closeSegment(state: RecordingState, ending: SegmentEnding): Effect[] {
  const phraseId = getCurrentPhraseId(state);
  const phraseContext = getPhraseContextAt(state.phrases, state.currentIndex);
  return phraseId === null
    ? []
    : [{ type: 'closeSegment', label: { phraseId, phraseContext, ending } }];
}

function debounceRecord(state: RecordingState, timeMs: number): RecordingState {
  return { ...state, recordEnabledAtMs: timeMs + PRESS_DEBOUNCE_MS };
}
