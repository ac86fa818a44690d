import {
  reverseReplacements,
  type ClipReplacement,
} from '@/domain/recording/clips/clipReplacements';

import { chainTransition, createTransition, type Effect, type Transition } from './effects';
import { returnToIdle, stopPlayback } from './playbackTransitions';
import { isBusy, selectPhrase, type RecordingState } from './recordingState';

export function pressUndo(state: RecordingState): Transition {
  return state.canRestoreClips
    ? startBookUpdate(state, { type: 'restoreClips', replacements: state.undo.replacements })
    : createTransition(state);
}

/** An empty `restoredPhraseIds` means that the book is unchanged. */
export function handleUndoEnd(state: RecordingState, restoredPhraseIds: string[]): Transition {
  const restoredIds = new Set(restoredPhraseIds);
  const firstIndex = state.phrases.phraseIds.findIndex((phraseId) => restoredIds.has(phraseId));
  if (firstIndex === -1) {
    return returnToIdle({ ...state, notice: { kind: 'undoFailed' } });
  }
  const isUndone = !state.undo.isUndone;
  return returnToIdle({
    ...selectPhrase(state, firstIndex),
    undo: { replacements: reverseReplacements(state.undo.replacements), isUndone },
    canRestoreClips: true,
    notice: { kind: isUndone ? 'undone' : 'redone', phraseCount: restoredIds.size },
  });
}

/** Sets what Undo restores, and releases the files that it would have restored until now. */
export function setUndoReplacements(
  state: RecordingState,
  replacements: readonly ClipReplacement[],
): Transition {
  const undo = { replacements, isUndone: false };
  const nextState = { ...state, undo, canRestoreClips: replacements.length > 0 };
  const oldReplacements = state.undo.replacements;
  return oldReplacements.length > 0
    ? createTransition(nextState, { type: 'removeReplacedClips', replacements: oldReplacements })
    : createTransition(nextState);
}

/** Stops playback and runs `effect`, unless a capture or another update is in progress. */
export function startBookUpdate(state: RecordingState, effect: Effect): Transition {
  if (isBusy(state)) {
    return createTransition(state);
  }
  return chainTransition(stopPlayback(state), (idleState) =>
    createTransition({ ...idleState, activity: { kind: 'updatingBook' }, notice: null }, effect),
  );
}
