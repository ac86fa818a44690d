import { countUnrecorded } from '@/domain/recording/phraseTable';

import { createTransition, type Transition } from './effects';
import type { PermissionResult } from './events';
import { returnToIdle } from './playbackTransitions';
import { isMicrophoneRefused, type RecordingState } from './recordingState';

/** Handles the check on entering the screen and on returning from Settings. */
export function handlePermissionCheck(state: RecordingState, result: PermissionResult): Transition {
  if (result === 'granted') {
    return createTransition(grantMicrophone(state));
  }
  // Android's check reports `requestable` even when blocked, so it cannot cancel a refusal.
  if (isMicrophoneRefused(state)) {
    return createTransition(state);
  }
  if (result === 'requestable') {
    return createTransition({ ...state, microphoneStatus: 'notAsked' });
  }
  const isPermissionSheetVisible = countUnrecorded(state.phrases) > 0;
  return createTransition({ ...state, microphoneStatus: 'blocked', isPermissionSheetVisible });
}

/** Handles the answer to the request that every capture begins with. */
export function handlePermissionRequest(
  state: RecordingState,
  result: PermissionResult,
): Transition {
  if (result !== 'granted') {
    const microphoneStatus = result === 'blocked' ? 'blocked' : 'denied';
    return returnToIdle({ ...state, microphoneStatus, isPermissionSheetVisible: true });
  }
  if (state.queuedCommand !== null) {
    return returnToIdle(grantMicrophone(state));
  }
  return createTransition(
    { ...grantMicrophone(state), activity: { kind: 'startingRecorder' } },
    { type: 'startCapture' },
  );
}

function grantMicrophone(state: RecordingState): RecordingState {
  return { ...state, microphoneStatus: 'granted', isPermissionSheetVisible: false };
}
