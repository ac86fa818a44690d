import { findUnrecordedIndex, getClipAt } from '@/domain/recording/phraseTable';
import type { RecordingNotice } from '@/domain/recording/recordingNotice';

import { createTransition, type Transition } from './effects';
import { IDLE, isAtLastPhrase, isBusy, selectPhrase, type RecordingState } from './recordingState';

export function pressPlay(state: RecordingState): Transition {
  switch (state.activity.kind) {
    case 'idle':
      return playFrom(state, state.playStartIndex);
    case 'playing':
      return createTransition({ ...state, activity: { kind: 'playing', shouldContinue: true } });
    case 'recording':
      return createTransition(state);
    default:
      return createTransition({ ...state, queuedCommand: 'play' });
  }
}

export function tapPhrase(state: RecordingState, phraseId: string): Transition {
  const index = state.phrases.indexByPhraseId.get(phraseId);
  if (isBusy(state) || index === undefined) {
    return createTransition(state);
  }
  return playPhrase(state, index, false);
}

export function pressUnrecorded(state: RecordingState): Transition {
  const index = isBusy(state) ? null : findUnrecordedIndex(state.phrases, state.currentIndex + 1);
  return index === null ? createTransition(state) : stopPlayback(selectPhrase(state, index));
}

export function stopPlayback(state: RecordingState): Transition {
  return state.activity.kind === 'playing'
    ? createTransition({ ...state, activity: IDLE }, { type: 'stopPlayback' })
    : createTransition(state);
}

export function handlePlaybackEnd(state: RecordingState, playbackId: number): Transition {
  const { activity } = state;
  if (activity.kind !== 'playing' || playbackId !== state.playbackId) {
    return createTransition(state);
  }
  if (isAtLastPhrase(state)) {
    return createTransition({ ...state, activity: IDLE, playStartIndex: 0 });
  }
  const nextIndex = state.currentIndex + 1;
  return activity.shouldContinue
    ? playFrom({ ...state, activity: IDLE }, nextIndex)
    : createTransition({ ...state, activity: IDLE, playStartIndex: nextIndex });
}

export function handlePlaybackRejection(
  state: RecordingState,
  rejection: { playbackId: number; phraseId: string; isClipRemoved: boolean },
): Transition {
  const { playbackId, phraseId, isClipRemoved } = rejection;
  const notice: RecordingNotice = isClipRemoved
    ? { kind: 'clipUnreadable', phraseId }
    : { kind: 'playbackFailed' };
  if (state.activity.kind === 'playing' && playbackId === state.playbackId) {
    return createTransition({ ...state, activity: IDLE, notice });
  }
  // The author has moved on, but must still learn that a clip is gone.
  return createTransition(isClipRemoved ? { ...state, notice } : state);
}

/** Ends a busy activity, and runs a Play press that was queued during it. */
export function returnToIdle(state: RecordingState): Transition {
  const idleState = { ...state, activity: IDLE, queuedCommand: null, saveProgress: 0 };
  // The notice of the activity matters more than "this phrase is not recorded".
  const wouldHideNotice = state.notice !== null && !getClipAt(state.phrases, state.playStartIndex);
  return state.queuedCommand === 'play' && !wouldHideNotice
    ? pressPlay(idleState)
    : createTransition(idleState);
}

function playFrom(state: RecordingState, index: number): Transition {
  const phraseId = state.phrases.phraseIds[index];
  if (phraseId === undefined) {
    return createTransition(state);
  }
  const notice: RecordingNotice | null = getClipAt(state.phrases, index)
    ? state.notice
    : { kind: 'reachedUnrecorded', phraseId };
  return playPhrase({ ...state, notice }, index, true);
}

function playPhrase(state: RecordingState, index: number, shouldContinue: boolean): Transition {
  const selectedState = selectPhrase(state, index);
  const clip = getClipAt(state.phrases, index);
  if (!clip) {
    return stopPlayback(selectedState);
  }
  const playbackId = state.playbackId + 1;
  return createTransition(
    { ...selectedState, activity: { kind: 'playing', shouldContinue }, playbackId },
    { type: 'playClip', clip, playbackId },
  );
}
