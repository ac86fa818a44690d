import { useMemo } from 'react';

import type { Phrase } from '@/domain/book';

export type PhraseIndexLookup = (phraseId: string | null) => number | undefined;

/** Returns a constant-time lookup from phrase id to `Phrase.index`. */
export function usePhraseIndexLookup(phrases: Phrase[]): PhraseIndexLookup {
  return useMemo(() => {
    const indexesById = new Map<string | null, number>(phrases.map(({ id, index }) => [id, index]));
    return (phraseId) => indexesById.get(phraseId);
  }, [phrases]);
}
