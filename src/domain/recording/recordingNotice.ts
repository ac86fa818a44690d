export type InterruptionCause = 'background' | 'inputLost' | 'storageFull';
export type StartFailureCause = 'storageFull' | 'recorder';

/** Something the author must be told. The screen chooses the words. */
export type RecordingNotice =
  | { kind: 'interrupted'; cause: InterruptionCause; keptPhraseCount: number }
  | { kind: 'startFailed'; cause: StartFailureCause }
  | { kind: 'saveFailed' }
  | { kind: 'captureRecovered'; phraseCount: number }
  /** The capture file lacks the audio of at least one finished phrase. */
  | { kind: 'captureUnreadable' }
  /** Counts silent clips that were kept and those that did not replace an existing clip. */
  | { kind: 'silentClip'; phraseCount: number }
  | { kind: 'finished'; unrecordedCount: number }
  | { kind: 'reachedUnrecorded'; phraseId: string }
  /** The clip was removed from the book. */
  | { kind: 'clipUnreadable'; phraseId: string }
  /** The player rejected a clip, which stays in the book. */
  | { kind: 'playbackFailed' }
  | { kind: 'undone'; phraseCount: number }
  | { kind: 'redone'; phraseCount: number }
  | { kind: 'undoFailed' };
