import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import type { Phrase } from '@/domain/book';
import { useRecordingContext } from '@/features/recording/RecordingContext';
import { COMMAND_FUNCTION_NAME, type PageCommand } from '@/page/recording/protocol';
import { useStores } from '@/state/AppContext';
import { useScheme } from '@/theme/useTheme';

import { getPageCommands } from './getPageCommands';

/** Sends each change of state to the page, and the whole state whenever `loadCount` increases. */
export function usePageCommands(spokenPhrases: Phrase[], loadCount: number): void {
  const { store, pageRef } = useRecordingContext();
  const textSize = useStore(useStores().settings, (state) => state.recordTextSize);
  const scheme = useScheme();

  const sendCommand = useCallback(
    (command: PageCommand) => {
      if (loadCount === 0) return;
      pageRef.current?.runScript(`window.${COMMAND_FUNCTION_NAME}?.(${JSON.stringify(command)});`);
    },
    [loadCount, pageRef],
  );

  useEffect(
    () => sendCommand({ type: 'setAppearance', textSize, scheme }),
    [sendCommand, textSize, scheme],
  );

  // A direct subscription moves the highlight without waiting for React to render the press.
  useEffect(() => {
    getPageCommands(spokenPhrases, store.getState()).forEach(sendCommand);
    return store.subscribe((view, previousView) => {
      getPageCommands(spokenPhrases, view, previousView).forEach(sendCommand);
    });
  }, [sendCommand, spokenPhrases, store]);
}
