import {
  findUnrecordedIndex,
  mapPhraseIndex,
  type PhraseTable,
} from '@/domain/recording/phraseTable';

import { endCapture } from './captureTransitions';
import { chainTransition, createTransition, type Transition } from './effects';
import { stopPlayback } from './playbackTransitions';
import { getCurrentPhraseId, hasRestorableClips, type RecordingState } from './recordingState';

/** Keeps the author at the same phrase. Audio stops when that phrase no longer exists. */
export function handleDocumentChange(state: RecordingState, phrases: PhraseTable): Transition {
  const phraseId = getCurrentPhraseId(state);
  if (phraseId === null) {
    const currentIndex = findUnrecordedIndex(phrases, 0) ?? 0;
    return createTransition({ ...state, phrases, currentIndex });
  }
  if (phrases.indexByPhraseId.has(phraseId)) {
    return replacePhrases(state, phrases);
  }
  const stopped = chainTransition(stopPlayback(state), (next) =>
    endCapture(next, 'stopped', 'interruption'),
  );
  return chainTransition(stopped, (next) => replacePhrases(next, phrases));
}

function replacePhrases(state: RecordingState, phrases: PhraseTable): Transition {
  return createTransition({
    ...state,
    phrases,
    currentIndex: mapPhraseIndex(state.phrases, phrases, state.currentIndex),
    playStartIndex: mapPhraseIndex(state.phrases, phrases, state.playStartIndex),
    canRestoreClips: hasRestorableClips(phrases, state.undo),
  });
}
