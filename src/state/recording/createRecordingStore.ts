import { createStore } from 'zustand/vanilla';

import { applyEvent } from '@/domain/recording/machine/applyEvent';
import type { AuthorEvent, RecordingEvent } from '@/domain/recording/machine/events';
import { createRecordingState } from '@/domain/recording/machine/recordingState';
import { createPhraseTable } from '@/domain/recording/phraseTable';
import { getRecordingView } from '@/domain/recording/recordingView';
import type { Unsubscribe } from '@/services/system';

import { connectScreen } from './connectScreen';
import { createEffectRunner } from './createEffectRunner';
import { getSyncedDocument } from './getSyncedDocument';
import { createLevelStore } from './levelStore';
import type {
  RecordingStore,
  RecordingStoreOptions,
  RecordingStoreState,
} from './recordingStoreTypes';
import { waitForPhase } from './waitForPhase';

/** Runs the recording state machine for one screen. Creating the store has no side effect. */
export function createRecordingStore(options: RecordingStoreOptions): RecordingStore {
  const { bookId, services, undoStatesByBookId } = options;
  const phrases = createPhraseTable(getSyncedDocument(options));
  let machineState = createRecordingState(phrases, undoStatesByBookId?.get(bookId));
  let disconnectScreen: Unsubscribe | null = null;
  let isEntered = false;

  const levelStore = createLevelStore();
  const context = { ...options, levelStore, dispatchEvent, getMachineState: () => machineState };
  const runEffect = createEffectRunner(context);

  function dispatchEvent(event: RecordingEvent): void {
    const { state, effects } = applyEvent(machineState, event, services.clock.getMonotonicMs());
    machineState = state;
    undoStatesByBookId?.set(bookId, state.undo);
    // Effects start before subscribers render, so that rendering does not delay a boundary.
    effects.forEach((effect) => void runEffect(effect));
    store.setState(getRecordingView(machineState));
  }

  /** A control can still be pressed while the screen saves before leaving, or slides away. */
  function dispatchInput(event: AuthorEvent): void {
    if (isEntered) {
      dispatchEvent(event);
    }
  }

  const store: RecordingStore = createStore<RecordingStoreState>()(() => ({
    ...getRecordingView(machineState),
    levelStore,
    enterScreen() {
      isEntered = true;
      disconnectScreen ??= connectScreen(context);
    },
    async leaveScreen() {
      isEntered = false;
      dispatchEvent({ type: 'stopPressed' });
      await waitForPhase(store, 'idle');
      if (!isEntered) {
        disconnectScreen?.();
        disconnectScreen = null;
      }
    },
    pressRecord: () => dispatchInput({ type: 'recordPressed' }),
    pressStop: () => dispatchInput({ type: 'stopPressed' }),
    pressPlay: () => dispatchInput({ type: 'playPressed' }),
    restartPhrase: () => dispatchInput({ type: 'againPressed' }),
    undoCapture: () => dispatchInput({ type: 'undoPressed' }),
    selectNextUnrecorded: () => dispatchInput({ type: 'unrecordedPressed' }),
    tapPhrase: (phraseId) => dispatchInput({ type: 'phraseTapped', phraseId }),
    pressKey: ({ code, isRepeat }) => dispatchInput({ type: 'keyPressed', code, isRepeat }),
    retrySave: () => dispatchInput({ type: 'retryPressed' }),
    dismissPermissionSheet: () => dispatchInput({ type: 'permissionSheetDismissed' }),
    dismissNotice: () => dispatchInput({ type: 'noticeDismissed' }),
  }));

  store.subscribe(({ phase }, previous) => {
    if ((phase === 'idle') !== (previous.phase === 'idle')) {
      services.keepAwake.setEnabled(phase !== 'idle');
    }
  });
  return store;
}
