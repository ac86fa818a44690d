import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import type { Phrase } from '@/domain/book';
import { useRecordingContext } from '@/features/recording/RecordingContext';
import { COMMAND_FUNCTION_NAME, type PageCommand } from '@/page/recording/protocol';
import { useStores } from '@/state/AppContext';
import { useScheme } from '@/theme/useTheme';

import { getPageCommands } from './getPageCommands';

function createCommandScript(command: PageCommand): string {
  return `window.${COMMAND_FUNCTION_NAME}?.(${JSON.stringify(command)});`;
}

/** Sends each change of state to the page, and the whole state whenever `loadCount` increases. */
export function usePageCommands(spokenPhrases: Phrase[], loadCount: number): void {
  const { store, pageRef } = useRecordingContext();
  const textSize = useStore(useStores().settings, (state) => state.recordTextSize);
  const scheme = useScheme();

  const sendCommands = useCallback(
    (commands: PageCommand[]) => {
      if (loadCount === 0 || commands.length === 0) return;
      pageRef.current?.runScript(commands.map(createCommandScript).join(''));
    },
    [loadCount, pageRef],
  );

  useEffect(
    () => sendCommands([{ type: 'setAppearance', textSize, scheme }]),
    [sendCommands, textSize, scheme],
  );

  // A direct subscription moves the highlight without waiting for React to render the press.
  useEffect(() => {
    sendCommands(getPageCommands(spokenPhrases, store.getState()));
    return store.subscribe((view, previousView) => {
      sendCommands(getPageCommands(spokenPhrases, view, previousView));
    });
  }, [sendCommands, spokenPhrases, store]);
}
