import {
  getRestorableClips,
  type ClipReplacement,
} from '@/domain/recording/clips/clipReplacements';
import { findUnrecordedIndex, type PhraseTable } from '@/domain/recording/phraseTable';
import type { InterruptionCause, RecordingNotice } from '@/domain/recording/recordingNotice';

/** `denied`: refused, but the system may ask again. `blocked`: only Settings can grant it. */
export type MicrophoneStatus = 'notAsked' | 'granted' | 'denied' | 'blocked';

/** `finished`: Record closed the last phrase. `stopped`: Stop was pressed or the screen was left. */
export type CaptureEndReason = 'finished' | 'stopped' | InterruptionCause;

export interface CaptureStatus {
  /** The spoken phrases that Record has closed, end excluded. */
  startIndex: number;
  endIndex: number;
  /** The number of phrases that will have a clip once the closed ones are saved. */
  recordedCount: number;
}

export type Activity =
  | { kind: 'idle' }
  | { kind: 'requestingPermission' }
  | { kind: 'startingRecorder' }
  | { kind: 'recording'; capture: CaptureStatus }
  | { kind: 'savingCapture'; capture: CaptureStatus; endReason: CaptureEndReason }
  /** Undo or Retry is writing the book. */
  | { kind: 'updatingBook' }
  | { kind: 'playing'; shouldContinue: boolean };

export interface UndoState {
  /** The next Undo press restores each `oldClip`. */
  replacements: readonly ClipReplacement[];
  isUndone: boolean;
}

export interface RecordingState {
  phrases: PhraseTable;
  activity: Activity;
  currentIndex: number;
  /** Where Play starts from idle. Differs from currentIndex after a capture or a finished tap. */
  playStartIndex: number;
  /** Identifies the latest playClip effect, so that reports of earlier ones are ignored. */
  playbackId: number;
  /** A press that waits until the recorder has started or the book is written. */
  queuedCommand: 'stop' | 'play' | null;
  /** Monotonic time before which Record presses are ignored. */
  recordEnabledAtMs: number;
  /** From 0 to 1. */
  saveProgress: number;
  undo: UndoState;
  canRestoreClips: boolean;
  hasUnsavedCapture: boolean;
  microphoneStatus: MicrophoneStatus;
  isPermissionSheetVisible: boolean;
  isInBackground: boolean;
  notice: RecordingNotice | null;
}

export const IDLE: Activity = { kind: 'idle' };

export function createRecordingState(
  phrases: PhraseTable,
  undo: UndoState = { replacements: [], isUndone: false },
): RecordingState {
  return {
    phrases,
    activity: IDLE,
    currentIndex: findUnrecordedIndex(phrases, 0) ?? 0,
    playStartIndex: 0,
    playbackId: 0,
    queuedCommand: null,
    recordEnabledAtMs: -Infinity,
    saveProgress: 0,
    undo,
    canRestoreClips: hasRestorableClips(phrases, undo),
    hasUnsavedCapture: false,
    microphoneStatus: 'notAsked',
    isPermissionSheetVisible: false,
    isInBackground: false,
    notice: null,
  };
}

export function hasRestorableClips({ document }: PhraseTable, undo: UndoState): boolean {
  return getRestorableClips(document?.clips ?? [], undo.replacements).length > 0;
}

/** True from a Record, Undo or Retry press until the book is written. */
export function isBusy({ activity }: RecordingState): boolean {
  return activity.kind !== 'idle' && activity.kind !== 'playing';
}

export function isMicrophoneRefused({ microphoneStatus }: RecordingState): boolean {
  return microphoneStatus === 'denied' || microphoneStatus === 'blocked';
}

export function getCurrentPhraseId(state: RecordingState): string | null {
  return state.phrases.phraseIds[state.currentIndex] ?? null;
}

export function isAtLastPhrase(state: RecordingState): boolean {
  return state.currentIndex >= state.phrases.phraseIds.length - 1;
}

export function selectPhrase(state: RecordingState, index: number): RecordingState {
  return { ...state, currentIndex: index, playStartIndex: index };
}
