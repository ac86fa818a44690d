import { useEffect, useState } from 'react';

import { useRecordingActions, useRecordingState } from '@/features/recording/RecordingContext';

/** Holds whether the page failed to load. A failure stops the capture, as there is nothing to read. */
export function usePageFailure(): [boolean, (hasPageFailed: boolean) => void] {
  const [hasPageFailed, setHasPageFailed] = useState(false);
  const { pressStop } = useRecordingActions();
  const shouldStop = useRecordingState((state) => hasPageFailed && state.phase === 'recording');

  useEffect(() => {
    if (shouldStop) pressStop();
  }, [pressStop, shouldStop]);

  return [hasPageFailed, setHasPageFailed];
}
