import { createContext, useContext, type RefObject } from 'react';
import { useStore } from 'zustand';

import type { WebPageHandle } from '@/services/views';
import type {
  RecordingActions,
  RecordingStore,
  RecordingStoreState,
} from '@/state/recording/recordingStoreTypes';

interface RecordingContextValue {
  store: RecordingStore;
  renderStore: RecordingStore;
  pageRef: RefObject<WebPageHandle | null>;
}

export const RecordingContext = createContext<RecordingContextValue | null>(null);

export function useRecordingContext(): RecordingContextValue {
  const value = useContext(RecordingContext);
  if (value === null) throw new Error('RecordingContext has no provider above this component');
  return value;
}

/** Subscribes to one value, so that a press re-renders only the components that show it. */
export function useRecordingState<Value>(
  selectValue: (state: RecordingStoreState) => Value,
): Value {
  return useStore(useRecordingContext().renderStore, selectValue);
}

export function useRecordingActions(): RecordingActions {
  return useRecordingContext().store.getState();
}
