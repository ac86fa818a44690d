import { useMemo, useState } from 'react';

import { useRecordingState } from '@/features/recording/RecordingContext';

import type { PhraseIndexLookup } from './usePhraseIndexLookup';

/** `Phrase.index` values; both ends are included. */
export interface CapturedRange {
  firstIndex: number;
  lastIndex: number;
}

/** Returns the phrases that the running capture has finished. Their clips exist only after Stop. */
export function useCapturedRange(findPhraseIndex: PhraseIndexLookup): CapturedRange | null {
  const lastIndex = findPhraseIndex(useRecordingState((state) => state.lastCapturedPhraseId));
  const [firstIndex, setFirstIndex] = useState(lastIndex);
  if ((firstIndex === undefined) !== (lastIndex === undefined)) setFirstIndex(lastIndex);
  return useMemo(
    () => (firstIndex === undefined || lastIndex === undefined ? null : { firstIndex, lastIndex }),
    [firstIndex, lastIndex],
  );
}
