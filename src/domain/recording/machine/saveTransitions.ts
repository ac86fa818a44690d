import { countUnrecorded, isUnrecordedAt } from '@/domain/recording/phraseTable';
import type { RecordingNotice } from '@/domain/recording/recordingNotice';

import { chainTransition, createTransition, type Transition } from './effects';
import type { CaptureResult, SavedCapture } from './events';
import { returnToIdle } from './playbackTransitions';
import { getCurrentPhraseId, type CaptureEndReason, type RecordingState } from './recordingState';
import { setUndoReplacements, startBookUpdate } from './undoTransitions';

export function handleSaveEnd(state: RecordingState, result: CaptureResult): Transition {
  if (state.activity.kind !== 'savingCapture') {
    return createTransition(state);
  }
  if (result.outcome === 'failed') {
    return returnToIdle({ ...state, hasUnsavedCapture: true, notice: { kind: 'saveFailed' } });
  }
  const notice = getCaptureNotice(state, state.activity.endReason, result);
  return finishSave({ ...state, currentIndex: getResumeIndex(state, result), notice }, result);
}

export function pressRetry(state: RecordingState): Transition {
  return state.hasUnsavedCapture
    ? startBookUpdate(state, { type: 'retrySave' })
    : createTransition(state);
}

/** `results` has one item for each capture that was on disk, oldest first. */
export function handleRetryEnd(state: RecordingState, results: CaptureResult[]): Transition {
  const hasUnsavedCapture = results.some((result) => result.outcome === 'failed');
  const retriedState = { ...state, hasUnsavedCapture, notice: getRetryNotice(results) };
  const lastSaved = results.filter((result) => result.outcome === 'saved').at(-1);
  return lastSaved ? finishSave(retriedState, lastSaved) : returnToIdle(retriedState);
}

export function countSavedPhrases(results: readonly CaptureResult[]): number {
  const phraseIds = results.flatMap((item) =>
    item.outcome === 'saved' ? item.savedPhraseIds : [],
  );
  return new Set(phraseIds).size;
}

/** A capture that saved nothing, such as a slip of Record and Stop, leaves Undo as it was. */
function finishSave(state: RecordingState, saved: SavedCapture): Transition {
  return saved.savedPhraseIds.length === 0
    ? returnToIdle(state)
    : chainTransition(setUndoReplacements(state, saved.replacements), returnToIdle);
}

/** Moves past a kept open clip when the next phrase needs recording; a retake stays in place. */
function getResumeIndex(state: RecordingState, saved: SavedCapture): number {
  const { phrases, currentIndex } = state;
  const [firstMissingId] = saved.missingPhraseIds;
  if (firstMissingId !== undefined) {
    return phrases.indexByPhraseId.get(firstMissingId) ?? currentIndex;
  }
  const isCurrentSaved = saved.savedPhraseIds.at(-1) === getCurrentPhraseId(state);
  const nextIndex = currentIndex + 1;
  return isCurrentSaved && isUnrecordedAt(phrases, nextIndex) ? nextIndex : currentIndex;
}

function getCaptureNotice(
  state: RecordingState,
  endReason: CaptureEndReason,
  saved: SavedCapture,
): RecordingNotice | null {
  if (endReason !== 'finished' && endReason !== 'stopped') {
    return { kind: 'interrupted', cause: endReason, keptPhraseCount: saved.savedPhraseIds.length };
  }
  if (saved.missingPhraseIds.length > 0) {
    return { kind: 'captureUnreadable' };
  }
  if (saved.silentPhraseCount > 0) {
    return { kind: 'silentClip', phraseCount: saved.silentPhraseCount };
  }
  return endReason === 'finished'
    ? { kind: 'finished', unrecordedCount: countUnrecorded(state.phrases) }
    : state.notice;
}

function getRetryNotice(results: readonly CaptureResult[]): RecordingNotice | null {
  const phraseCount = countSavedPhrases(results);
  if (results.some((result) => result.outcome === 'failed')) {
    return { kind: 'saveFailed' };
  }
  if (phraseCount > 0) {
    return { kind: 'captureRecovered', phraseCount };
  }
  const hasMissingAudio = results.some(
    (result) => result.outcome === 'saved' && result.missingPhraseIds.length > 0,
  );
  return hasMissingAudio ? { kind: 'captureUnreadable' } : null;
}
