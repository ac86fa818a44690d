import { createStore } from 'zustand/vanilla';

import { runAfterPaintDelay } from '@/page/runAfterPaintDelay';
import type { RecordingStore } from '@/state/recording/recordingStoreTypes';

/**
 * Mirrors `store` for React. A state with a highlight is mirrored with a delay, so the page gets
 * its command before the counters and the phrase list render.
 */
export function createRenderStore(store: RecordingStore): RecordingStore {
  const renderStore = createStore(store.getState);
  const copyState = (): void => renderStore.setState(store.getState());
  store.subscribe(({ isHighlighted }) => {
    if (isHighlighted) runAfterPaintDelay(copyState);
    else copyState();
  });
  return renderStore;
}
