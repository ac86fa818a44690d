import type { RecordingPhase } from '@/domain/recording/recordingView';

import type { RecordingStore } from './recordingStoreTypes';

export function waitForPhase(store: RecordingStore, phase: RecordingPhase): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkPhase);
    function checkPhase(): void {
      if (store.getState().phase === phase) {
        unsubscribe();
        resolve();
      }
    }
    checkPhase();
  });
}
