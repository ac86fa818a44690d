import { createStore } from 'zustand/vanilla';

import { applyEvent } from '@/domain/recording/machine/applyEvent';
import type { RecordingEvent } from '@/domain/recording/machine/events';
import { createRecordingState } from '@/domain/recording/machine/recordingState';
import { createPhraseTable } from '@/domain/recording/phraseTable';
import { getRecordingView } from '@/domain/recording/recordingView';
import type { Unsubscribe } from '@/services/system';

import { connectScreen, createDocumentSync } from './connectScreen';
import { createEffectRunner } from './createEffectRunner';
import { createLevelStore } from './levelStore';
import type {
  RecordingStore,
  RecordingStoreOptions,
  RecordingStoreState,
} from './recordingStoreTypes';
import { waitForPhase } from './waitForPhase';

/** Runs the recording state machine for one screen. Creating the store has no side effect. */
export function createRecordingStore(options: RecordingStoreOptions): RecordingStore {
  const { bookId, libraryStore, services } = options;
  const document = libraryStore.getState().documents[bookId];
  let machineState = createRecordingState(createPhraseTable(document));
  let disconnectScreen: Unsubscribe | null = null;
  let isEntered = false;

  const levelStore = createLevelStore();
  const context = { ...options, levelStore, dispatchEvent, getMachineState: () => machineState };
  const runEffect = createEffectRunner(context);
  const syncDocument = createDocumentSync(context);

  function dispatchEvent(event: RecordingEvent): void {
    const { state, effects } = applyEvent(machineState, event, services.clock.getMonotonicMs());
    machineState = state;
    // Effects start before subscribers render, so that rendering does not delay a boundary.
    effects.forEach((effect) => void runEffect(effect));
    store.setState(getRecordingView(machineState));
  }

  const store: RecordingStore = createStore<RecordingStoreState>()(() => ({
    ...getRecordingView(machineState),
    levelStore,
    enterScreen() {
      isEntered = true;
      disconnectScreen ??= connectScreen(context, syncDocument);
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
    pressRecord: () => dispatchEvent({ type: 'recordPressed' }),
    pressStop: () => dispatchEvent({ type: 'stopPressed' }),
    pressPlay: () => dispatchEvent({ type: 'playPressed' }),
    restartPhrase: () => dispatchEvent({ type: 'againPressed' }),
    undoCapture: () => dispatchEvent({ type: 'undoPressed' }),
    selectNextUnrecorded: () => dispatchEvent({ type: 'unrecordedPressed' }),
    tapPhrase: (phraseId) => dispatchEvent({ type: 'phraseTapped', phraseId }),
    pressKey: ({ code, isRepeat }) => dispatchEvent({ type: 'keyPressed', code, isRepeat }),
    retrySave: () => dispatchEvent({ type: 'retryPressed' }),
    dismissPermissionSheet: () => dispatchEvent({ type: 'permissionSheetDismissed' }),
    dismissNotice: () => dispatchEvent({ type: 'noticeDismissed' }),
  }));

  store.subscribe(({ phase }, previous) => {
    if ((phase === 'idle') !== (previous.phase === 'idle')) {
      services.keepAwake.setEnabled(phase !== 'idle');
    }
  });
  return store;
}
