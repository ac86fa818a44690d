import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { getClipState } from '@/components/PhraseRow';
import type { Clip, Phrase } from '@/domain/book';
import type { RecordingView } from '@/domain/recording/recordingView';
import { useRecordingContext, useRecordingState } from '@/features/recording/RecordingContext';
import { COMMAND_FUNCTION_NAME, type PageCommand } from '@/page/recording/protocol';
import { useStores } from '@/state/AppContext';
import { useScheme } from '@/theme/useTheme';

import { useCapturedRange } from './useCapturedRange';
import { usePhraseIndexLookup, type PhraseIndexLookup } from './usePhraseIndexLookup';

function createFlagsCommand(
  phrases: Phrase[],
  clipsByPhraseId: ReadonlyMap<string, Clip>,
): PageCommand {
  function findIndexes(clipState: 'unrecorded' | 'silent'): number[] {
    return phrases
      .filter(({ id, isSpoken }) => isSpoken && getClipState(clipsByPhraseId.get(id)) === clipState)
      .map(({ index }) => index);
  }
  return {
    type: 'setFlags',
    unrecordedIndexes: findIndexes('unrecorded'),
    silentIndexes: findIndexes('silent'),
  };
}

function createCurrentCommand(
  view: RecordingView,
  findPhraseIndex: PhraseIndexLookup,
): PageCommand {
  const phraseIndex = findPhraseIndex(view.currentPhraseId) ?? 0;
  const nextPhraseIndex = findPhraseIndex(view.nextPhraseId) ?? phraseIndex;
  return { type: 'setCurrent', phraseIndex, nextPhraseIndex, isHighlighted: view.isHighlighted };
}

/** Sends each change of state to the page, and the whole state whenever `loadCount` increases. */
export function usePageCommands(phrases: Phrase[], loadCount: number): void {
  const { store, pageRef } = useRecordingContext();
  const textSize = useStore(useStores().settings, (state) => state.recordTextSize);
  const isDark = useScheme() === 'dark';
  const isLocked = useRecordingState((state) => state.isCaptureActive);
  const clipsByPhraseId = useRecordingState((state) => state.clipsByPhraseId);
  const findPhraseIndex = usePhraseIndexLookup(phrases);
  const capturedRange = useCapturedRange(findPhraseIndex);
  const flagsCommand = useMemo(
    () => createFlagsCommand(phrases, clipsByPhraseId),
    [phrases, clipsByPhraseId],
  );

  const sendCommand = useCallback(
    (command: PageCommand) => {
      if (loadCount > 0)
        pageRef.current?.runScript(
          `window.${COMMAND_FUNCTION_NAME}?.(${JSON.stringify(command)});`,
        );
    },
    [loadCount, pageRef],
  );

  useEffect(
    () => sendCommand({ type: 'setAppearance', textSize, isDark }),
    [sendCommand, textSize, isDark],
  );

  // Flags are also sent when a capture ends, since a failed save reverts its markRecorded commands.
  useEffect(() => {
    sendCommand({ type: 'setLocked', isLocked });
    sendCommand(flagsCommand);
  }, [sendCommand, isLocked, flagsCommand]);

  useEffect(() => {
    if (capturedRange) sendCommand({ type: 'markRecorded', ...capturedRange });
  }, [sendCommand, capturedRange]);

  // A direct subscription moves the highlight without waiting for React to render the press.
  useEffect(() => {
    sendCommand(createCurrentCommand(store.getState(), findPhraseIndex));
    return store.subscribe((view, previousView) => {
      const command = createCurrentCommand(view, findPhraseIndex);
      if (!shallow(command, createCurrentCommand(previousView, findPhraseIndex)))
        sendCommand(command);
    });
  }, [sendCommand, findPhraseIndex, store]);
}
