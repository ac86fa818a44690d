import { useCallback, useEffect, useRef, type RefObject } from 'react';

import { PAUSE_PLAYBACK_SCRIPT } from '@/epub/preview/previewPage';
import type { WebPageHandle } from '@/services/views';
import { useServices } from '@/state/AppContext';

interface PreviewPlayback {
  pageRef: RefObject<WebPageHandle | null>;
  pausePlayback(): void;
}

/** Also pauses in the background, where an Android web view would keep playing. */
export function usePreviewPlayback(): PreviewPlayback {
  const { appLifecycle } = useServices();
  const pageRef = useRef<WebPageHandle>(null);
  const pausePlayback = useCallback(() => pageRef.current?.runScript(PAUSE_PLAYBACK_SCRIPT), []);

  useEffect(
    () =>
      appLifecycle.addStateListener((state) => {
        if (state === 'background') pausePlayback();
      }),
    [appLifecycle, pausePlayback],
  );

  return { pageRef, pausePlayback };
}
