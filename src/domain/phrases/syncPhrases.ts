import type { BookDocument } from '@/domain/book';
import { hashValues } from '@/domain/hashValues';
import { matchClips } from '@/domain/matching/matchClips';
import { getFieldSpans } from '@/domain/ruby/fieldSpans';

import { splitPhrases } from './splitPhrases';

function getPhraseSourceHash(document: BookDocument): string {
  const { book } = document;
  return hashValues([
    book.title,
    book.heading,
    book.bodyRaw,
    book.splitOnSpace,
    book.splitOnPeriod,
    getFieldSpans(document, 'bodyRaw').map((span) => [span.start, span.end]),
    document.manualBoundaries.map((boundary) => [boundary.offset, boundary.kind]),
  ]);
}

/** Ids derive from `sourceHash`, so syncing is deterministic and an id never names other text. */
function createPhraseIdFactory(
  document: BookDocument,
  sourceHash: string,
): (index: number) => string {
  const usedIds = new Set(document.phrases.map((phrase) => phrase.id));
  document.detachedClips.forEach(({ clip }) => usedIds.add(clip.phraseId));
  return (index) => {
    let id = `p${sourceHash}-${index}`;
    for (let suffix = 1; usedIds.has(id); suffix += 1) id = `p${sourceHash}-${index}-${suffix}`;
    return id;
  };
}

/**
 * Splits the current text and matches the clips to the new phrases.
 * Returns `document` itself when its phrases were split from the current text and options.
 */
export function syncPhrases(document: BookDocument): BookDocument {
  const phraseSourceHash = getPhraseSourceHash(document);
  if (phraseSourceHash === document.phraseSourceHash) return document;

  const phrases = splitPhrases(document, createPhraseIdFactory(document, phraseSourceHash));
  return { ...document, ...matchClips(document, phrases), phraseSourceHash };
}
