import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useRecordingContext } from '@/features/recording/RecordingContext';
import { useStores } from '@/state/AppContext';

/**
 * Gives the page the hardware keyboard after each load and whenever it is uncovered. Returns false
 * while a modal or another screen covers it.
 */
export function usePageFocus(loadCount: number): boolean {
  const { pageRef } = useRecordingContext();
  const hasModal = useStore(useStores().modalQueue, (state) => state.modalIds.length > 0);
  const isUncovered = useIsFocused() && !hasModal;

  useEffect(() => {
    if (isUncovered && loadCount > 0) pageRef.current?.requestFocus();
  }, [isUncovered, loadCount, pageRef]);

  return isUncovered;
}
