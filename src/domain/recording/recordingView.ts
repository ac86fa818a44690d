import type { Clip } from '@/domain/book';

import {
  getCurrentPhraseId,
  isAtLastPhrase,
  isBusy,
  isMicrophoneRefused,
  type Activity,
  type MicrophoneStatus,
  type RecordingState,
} from './machine/recordingState';
import { countUnrecorded, isUnrecordedAt } from './phraseTable';
import type { RecordingNotice } from './recordingNotice';

export type RecordingPhase = 'idle' | 'starting' | 'recording' | 'saving' | 'playing';

/** What the Recording screen shows. Each field keeps its identity until it changes. */
export interface RecordingView {
  phase: RecordingPhase;
  /** From 0 to 1. */
  saveProgress: number;
  /** Null only when the book has no spoken phrase. */
  currentPhraseId: string | null;
  /** Counts spoken phrases from 1. */
  currentPhraseNumber: number;
  phraseCount: number;
  /** Includes the phrases closed in a capture that is not saved yet. */
  recordedCount: number;
  /** Saved clips only. */
  clipsByPhraseId: ReadonlyMap<string, Clip>;
  /** Stored clips that count as unrecorded, because the newest clip has another audio format. */
  otherFormatCount: number;
  /** The spoken phrases closed in the running capture, end excluded. Both are 0 outside one. */
  capturedStartIndex: number;
  capturedEndIndex: number;
  /** True while the microphone is live or the current phrase plays. */
  isHighlighted: boolean;
  isLastPhrase: boolean;
  canRecord: boolean;
  canStop: boolean;
  canPlay: boolean;
  canRestartPhrase: boolean;
  canUndo: boolean;
  /** True when the next Undo press restores the newer clips. */
  isUndone: boolean;
  canSelectUnrecorded: boolean;
  /** True while phrase taps, video, Edit, Build and Share are disabled. */
  isCaptureActive: boolean;
  hasUnsavedCapture: boolean;
  microphoneStatus: MicrophoneStatus;
  isPermissionSheetVisible: boolean;
  notice: RecordingNotice | null;
}

const PHASES: Record<Activity['kind'], RecordingPhase> = {
  idle: 'idle',
  requestingPermission: 'starting',
  startingRecorder: 'starting',
  recording: 'recording',
  savingCapture: 'saving',
  updatingBook: 'saving',
  playing: 'playing',
};

/** Takes constant time, since it runs at every press. */
export function getRecordingView(state: RecordingState): RecordingView {
  const { activity, phrases, currentIndex } = state;
  const phase = PHASES[activity.kind];
  const capture = 'capture' in activity ? activity.capture : null;
  const phraseCount = phrases.phraseIds.length;
  const isRecording = phase === 'recording';
  const isCaptureActive = isBusy(state);
  const otherUnrecordedCount =
    countUnrecorded(phrases) - (isUnrecordedAt(phrases, currentIndex) ? 1 : 0);

  return {
    phase,
    saveProgress: state.saveProgress,
    currentPhraseId: getCurrentPhraseId(state),
    currentPhraseNumber: Math.min(currentIndex + 1, phraseCount),
    phraseCount,
    recordedCount: capture?.recordedCount ?? phrases.clipsByPhraseId.size,
    clipsByPhraseId: phrases.clipsByPhraseId,
    otherFormatCount: (phrases.document?.clips.length ?? 0) - phrases.clipsByPhraseId.size,
    capturedStartIndex: capture?.startIndex ?? 0,
    capturedEndIndex: capture?.endIndex ?? 0,
    isHighlighted: isRecording || phase === 'playing',
    isLastPhrase: isAtLastPhrase(state),
    canRecord: isRecording || (!isCaptureActive && phraseCount > 0 && !isMicrophoneRefused(state)),
    canStop: phase !== 'idle',
    canPlay: !isRecording && (isCaptureActive || phrases.clipsByPhraseId.size > 0),
    canRestartPhrase: isRecording,
    canUndo: !isCaptureActive && state.canRestoreClips,
    isUndone: state.undo.isUndone,
    canSelectUnrecorded: !isCaptureActive && otherUnrecordedCount > 0,
    isCaptureActive,
    hasUnsavedCapture: state.hasUnsavedCapture,
    microphoneStatus: state.microphoneStatus,
    isPermissionSheetVisible: state.isPermissionSheetVisible,
    notice: state.notice,
  };
}
