import { createStore } from 'zustand/vanilla';

import type { RecordingStore } from '@/state/recording/recordingStoreTypes';

/**
 * Mirrors `store` for React. A press within a capture is mirrored one task later, so the command
 * that moves the highlight is delivered before the counters and the phrase list render.
 */
export function createRenderStore(store: RecordingStore): RecordingStore {
  const renderStore = createStore(store.getState);
  const copyState = (): void => renderStore.setState(store.getState());
  store.subscribe(({ phase }, previousState) => {
    if (phase === 'recording' && previousState.phase === 'recording') setTimeout(copyState, 0);
    else copyState();
  });
  return renderStore;
}
