import { useEffect, useId, useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/state/AppContext';

interface QueuedModal {
  shouldPresent: boolean;
  markDismissed(): void;
}

/** Holds a queue entry from the request to show a modal until its native dismissal has ended. */
export function useModalQueue(isVisible: boolean): QueuedModal {
  const modalId = useId();
  const { modalQueue } = useStores();
  const isFirstInQueue = useStore(modalQueue, (state) => state.modalIds[0] === modalId);
  const shouldPresent = isVisible && isFirstInQueue;

  const [isOnScreen, setIsOnScreen] = useState(false);
  if (shouldPresent && !isOnScreen) setIsOnScreen(true);

  const isQueued = isVisible || isOnScreen;
  useEffect(() => {
    if (!isQueued) return undefined;
    modalQueue.getState().enqueueModal(modalId);
    return () => modalQueue.getState().dequeueModal(modalId);
  }, [isQueued, modalId, modalQueue]);

  return { shouldPresent, markDismissed: () => setIsOnScreen(false) };
}
