import type { ClipReplacement } from '@/domain/recording/clips/clipReplacements';
import type { PhraseTable } from '@/domain/recording/phraseTable';
import type { StartFailureCause } from '@/domain/recording/recordingNotice';

/** The values of the Permissions service, which the domain layer cannot import. */
export type PermissionResult = 'granted' | 'requestable' | 'blocked';

export interface SavedCapture {
  outcome: 'saved';
  savedPhraseIds: string[];
  replacements: ClipReplacement[];
  /** Phrases without speech, whether or not their clips were kept. */
  silentPhraseCount: number;
  /** Phrases whose audio is not in the capture file. */
  missingPhraseIds: string[];
}

/** After `failed` the capture is still on disk. */
export type CaptureResult = SavedCapture | { outcome: 'failed' };

export type AuthorEvent =
  | { type: 'recordPressed' }
  | { type: 'stopPressed' }
  | { type: 'playPressed' }
  | { type: 'againPressed' }
  | { type: 'undoPressed' }
  | { type: 'unrecordedPressed' }
  | { type: 'retryPressed' }
  | { type: 'phraseTapped'; phraseId: string }
  | { type: 'keyPressed'; code: string; isRepeat: boolean }
  | { type: 'noticeDismissed' }
  | { type: 'permissionSheetDismissed' };

type SystemEvent =
  | { type: 'documentChanged'; phrases: PhraseTable }
  | { type: 'backgroundEntered' }
  | { type: 'foregroundEntered' }
  | { type: 'captureInterrupted'; cause: 'inputLost' | 'storageFull' }
  | { type: 'unsavedCaptureFound' };

/** Reports the result of an effect. */
type ResultEvent =
  | { type: 'permissionChecked'; result: PermissionResult }
  | { type: 'permissionRequested'; result: PermissionResult }
  | { type: 'captureStarted' }
  | { type: 'captureStartFailed'; cause: StartFailureCause }
  | { type: 'captureStopped' }
  | { type: 'saveProgressed'; fraction: number }
  | { type: 'saveEnded'; result: CaptureResult }
  | { type: 'retryEnded'; results: CaptureResult[] }
  | { type: 'undoEnded'; restoredPhraseIds: string[] }
  | { type: 'playbackEnded'; playbackId: number }
  | { type: 'playbackRejected'; playbackId: number; phraseId: string; isClipRemoved: boolean };

export type RecordingEvent = AuthorEvent | SystemEvent | ResultEvent;
