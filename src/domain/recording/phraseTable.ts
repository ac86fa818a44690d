import type { BookDocument, Clip, Phrase } from '@/domain/book';
import { clampNumber } from '@/domain/clampNumber';
import { createKeyedPhrases, type PhraseContext } from '@/domain/matching/keyedPhrases';
import { getClipsByPhraseId, getSpokenPhrases } from '@/domain/phrases/spokenPhrases';

/** A book's spoken phrases, indexed once per document so that each press takes constant time. */
export interface PhraseTable {
  /** Undefined after the book is deleted. */
  document: BookDocument | undefined;
  spokenPhrases: readonly Phrase[];
  phraseIds: readonly string[];
  indexByPhraseId: ReadonlyMap<string, number>;
  clipsByPhraseId: ReadonlyMap<string, Clip>;
}

export function createPhraseTable(document: BookDocument | undefined): PhraseTable {
  const spokenPhrases = document ? getSpokenPhrases(document) : [];
  const phraseIds = spokenPhrases.map((phrase) => phrase.id);
  return {
    document,
    spokenPhrases,
    phraseIds,
    indexByPhraseId: new Map(phraseIds.map((phraseId, index) => [phraseId, index])),
    clipsByPhraseId: document ? getClipsByPhraseId(document) : new Map(),
  };
}

export function getPhraseContextAt(table: PhraseTable, index: number): PhraseContext | undefined {
  const phrase = table.spokenPhrases[index];
  if (!phrase || !table.document) {
    return undefined;
  }
  const nearbyPhrases = table.document.phrases.slice(
    Math.max(0, phrase.index - 1),
    phrase.index + 2,
  );
  const keyedPhrase = createKeyedPhrases(nearbyPhrases).find((item) => item.phrase === phrase);
  if (!keyedPhrase) {
    return undefined;
  }
  const { matchKey, previousMatchKey, nextMatchKey, phraseStart } = keyedPhrase;
  return { matchKey, previousMatchKey, nextMatchKey, phraseStart };
}

export function getClipAt(table: PhraseTable, index: number): Clip | undefined {
  const phraseId = table.phraseIds[index];
  return phraseId === undefined ? undefined : table.clipsByPhraseId.get(phraseId);
}

export function isUnrecordedAt(table: PhraseTable, index: number): boolean {
  return index < table.phraseIds.length && getClipAt(table, index) === undefined;
}

export function countUnrecorded(table: PhraseTable): number {
  return table.phraseIds.length - table.clipsByPhraseId.size;
}

/** Searches from `startIndex` and wraps around. Returns null when every phrase has a clip. */
export function findUnrecordedIndex(table: PhraseTable, startIndex: number): number | null {
  const phraseCount = table.phraseIds.length;
  for (let offset = 0; offset < phraseCount; offset += 1) {
    const index = (startIndex + offset) % phraseCount;
    if (isUnrecordedAt(table, index)) {
      return index;
    }
  }
  return null;
}

/**
 * Maps an index of `oldTable` to the same phrase in `newTable`. A phrase that no longer exists maps
 * to the same relative position between its nearest surviving neighbours.
 */
export function mapPhraseIndex(
  oldTable: PhraseTable,
  newTable: PhraseTable,
  oldIndex: number,
): number {
  let before = { oldIndex: -1, newIndex: -1 };
  let after = { oldIndex: oldTable.phraseIds.length, newIndex: newTable.phraseIds.length };
  for (const [index, phraseId] of oldTable.phraseIds.entries()) {
    const newIndex = newTable.indexByPhraseId.get(phraseId);
    if (newIndex === undefined) {
      continue;
    }
    if (index === oldIndex) {
      return newIndex;
    }
    if (index > oldIndex) {
      after = { oldIndex: index, newIndex };
      break;
    }
    before = { oldIndex: index, newIndex };
  }

  const oldGapLength = Math.max(1, after.oldIndex - before.oldIndex - 1);
  const newGapLength = after.newIndex - before.newIndex - 1;
  const gapFraction = (oldIndex - before.oldIndex - 1) / oldGapLength;
  const nearestIndex = before.newIndex + 1 + Math.floor(gapFraction * newGapLength);
  return clampNumber(nearestIndex, 0, Math.max(0, newTable.phraseIds.length - 1));
}
