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
function getUnusedIdPrefix(document: BookDocument, sourceHash: string): string {
  const isUsed = (prefix: string): boolean =>
    document.phrases.some((phrase) => phrase.id.startsWith(prefix)) ||
    document.detachedClips.some(({ clip }) => clip.phraseId.startsWith(prefix));
  let prefix = `p${sourceHash}-`;
  for (let revision = 1; isUsed(prefix); revision += 1) prefix = `p${sourceHash}r${revision}-`;
  return prefix;
}

/**
 * Splits the current text and matches the clips to the new phrases.
 * Returns `document` itself when its phrases were split from the current text and options.
 */
export function syncPhrases(document: BookDocument): BookDocument {
  const phraseSourceHash = getPhraseSourceHash(document);
  if (phraseSourceHash === document.phraseSourceHash) return document;

  const phrases = splitPhrases(document, getUnusedIdPrefix(document, phraseSourceHash));
  return { ...document, ...matchClips(document, phrases), phraseSourceHash };
}
