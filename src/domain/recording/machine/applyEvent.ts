import {
  endCapture,
  handleBackground,
  handleCaptureStart,
  handleCaptureStop,
  pressAgain,
  pressRecord,
  pressStop,
} from './captureTransitions';
import { handleDocumentChange } from './documentTransitions';
import { createTransition, type Transition } from './effects';
import type { RecordingEvent } from './events';
import { handlePermissionCheck, handlePermissionRequest } from './permissionTransitions';
import {
  handlePlaybackEnd,
  handlePlaybackRejection,
  pressPlay,
  pressUnrecorded,
  returnToIdle,
  tapPhrase,
} from './playbackTransitions';
import type { RecordingState } from './recordingState';
import { handleRetryEnd, handleSaveEnd, pressRetry } from './saveTransitions';
import { handleUndoEnd, pressUndo } from './undoTransitions';

const EVENTS_BY_KEY_CODE = new Map<string, RecordingEvent>([
  ['Space', { type: 'recordPressed' }],
  ['Enter', { type: 'stopPressed' }],
  ['NumpadEnter', { type: 'stopPressed' }],
  ['Tab', { type: 'playPressed' }],
  ['Digit1', { type: 'playPressed' }],
  ['Numpad1', { type: 'playPressed' }],
]);

/** The state machine of recording and playback. `timeMs` is the monotonic time of `event`. */
export function applyEvent(
  state: RecordingState,
  event: RecordingEvent,
  timeMs: number,
): Transition {
  switch (event.type) {
    case 'recordPressed':
      return pressRecord(state, timeMs);
    case 'stopPressed':
      return pressStop(state);
    case 'playPressed':
      return pressPlay(state);
    case 'againPressed':
      return pressAgain(state, timeMs);
    case 'undoPressed':
      return pressUndo(state);
    case 'unrecordedPressed':
      return pressUnrecorded(state);
    case 'retryPressed':
      return pressRetry(state);
    case 'phraseTapped':
      return tapPhrase(state, event.phraseId);
    case 'keyPressed': {
      const press = event.isRepeat ? undefined : EVENTS_BY_KEY_CODE.get(event.code);
      return press ? applyEvent(state, press, timeMs) : createTransition(state);
    }
    case 'noticeDismissed':
      return createTransition({ ...state, notice: null });
    case 'permissionSheetDismissed':
      return createTransition({ ...state, isPermissionSheetVisible: false });

    case 'documentChanged':
      return handleDocumentChange(state, event.phrases);
    case 'backgroundEntered':
      return handleBackground(state);
    case 'foregroundEntered':
      return createTransition({ ...state, isInBackground: false }, { type: 'checkPermission' });
    case 'captureInterrupted':
      return endCapture(state, event.cause);
    case 'unsavedCaptureFound':
      return createTransition({ ...state, hasUnsavedCapture: true });

    case 'permissionChecked':
      return handlePermissionCheck(state, event.result);
    case 'permissionRequested':
      return handlePermissionRequest(state, event.result);
    case 'captureStarted':
      return handleCaptureStart(state, timeMs);
    case 'captureStartFailed':
      return returnToIdle({ ...state, notice: { kind: 'startFailed', cause: event.cause } });
    case 'captureStopped':
      return handleCaptureStop(state, timeMs);
    case 'saveProgressed':
      return createTransition({ ...state, saveProgress: event.fraction });
    case 'saveEnded':
      return handleSaveEnd(state, event.result);
    case 'retryEnded':
      return handleRetryEnd(state, event.results);
    case 'undoEnded':
      return handleUndoEnd(state, event.restoredPhraseIds);
    case 'playbackEnded':
      return handlePlaybackEnd(state, event.playbackId);
    case 'playbackRejected':
      return handlePlaybackRejection(state, event);
  }
}
