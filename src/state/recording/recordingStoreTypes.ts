import type { StoreApi } from 'zustand/vanilla';

import type { RecordingEvent } from '@/domain/recording/machine/events';
import type { RecordingState, UndoState } from '@/domain/recording/machine/recordingState';
import type { RecordingView } from '@/domain/recording/recordingView';
import type { Services } from '@/services/Services';
import type { LibraryStore } from '@/state/libraryStore';

import type { LevelStore } from './levelStore';

export interface RecordingActions {
  /** Starts following the book and the app's life cycle. May be called again after leaveScreen. */
  enterScreen(): void;
  /** Stops and saves as Stop does. Resolves once idle. Input is ignored until enterScreen. */
  leaveScreen(): Promise<void>;
  /** When the microphone was refused, asks again or shows the permission sheet. */
  pressRecord(): void;
  pressStop(): void;
  pressPlay(): void;
  restartPhrase(): void;
  undoCapture(): void;
  selectNextUnrecorded(): void;
  tapPhrase(phraseId: string): void;
  /** `code` is a KeyboardEvent.code. */
  pressKey(key: { code: string; isRepeat: boolean }): void;
  retrySave(): void;
  dismissPermissionSheet(): void;
  dismissNotice(): void;
}

export type RecordingStoreState = RecordingView & RecordingActions & { levelStore: LevelStore };
export type RecordingStore = StoreApi<RecordingStoreState>;

export interface RecordingStoreOptions {
  bookId: string;
  libraryStore: LibraryStore;
  /** Shared by all stores of a process, so that Undo is still available when a book is reopened. */
  undoStatesByBookId?: Map<string, UndoState>;
  services: Pick<
    Services,
    'appLifecycle' | 'clock' | 'fileSystem' | 'keepAwake' | 'permissions' | 'player' | 'recorder'
  >;
}

/** What the effects of one store share. */
export interface EffectContext extends RecordingStoreOptions {
  levelStore: LevelStore;
  getMachineState(): RecordingState;
  dispatchEvent(event: RecordingEvent): void;
}
