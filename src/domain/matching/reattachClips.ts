import type { DetachedClip } from '@/domain/book';
import { groupItems } from '@/domain/groupItems';

import type { KeyedPhrase, PhraseContext } from './keyedPhrases';

/** From the most specific context to the least. A match key never contains a line break. */
const CONTEXT_KEY_GETTERS: ((context: PhraseContext) => string)[] = [
  (context) => `${context.previousMatchKey}\n${context.nextMatchKey}`,
  (context) => context.nextMatchKey,
  (context) => context.previousMatchKey,
  (context) => context.matchKey,
];

/** Selects the candidate nearest to each target, keeping their order. Both lists are ascending. */
function selectNearest<Candidate extends PhraseContext>(
  candidates: Candidate[],
  targets: PhraseContext[],
): Candidate[] {
  if (candidates.length <= targets.length) return candidates;
  let candidateIndex = -1;
  return targets.flatMap((target, targetIndex) => {
    const getDistance = (index: number): number =>
      Math.abs((candidates[index]?.phraseStart ?? Infinity) - target.phraseStart);
    const lastIndex = candidates.length - (targets.length - targetIndex);
    candidateIndex += 1;
    while (
      candidateIndex < lastIndex &&
      getDistance(candidateIndex + 1) <= getDistance(candidateIndex)
    ) {
      candidateIndex += 1;
    }
    return candidates[candidateIndex] ?? [];
  });
}

/** Adds pairs of `clips` and `phrases`, which all have the same text, to `assignments`. */
function assignByContext(
  clips: DetachedClip[],
  phrases: KeyedPhrase[],
  assignments: Map<DetachedClip, KeyedPhrase>,
): void {
  let unassignedClips = [...clips].sort((left, right) => left.phraseStart - right.phraseStart);
  const unassignedPhrases = new Set(phrases);
  for (const getContextKey of CONTEXT_KEY_GETTERS) {
    if (unassignedClips.length === 0) return;
    const phraseGroups = groupItems(Array.from(unassignedPhrases), getContextKey);
    groupItems(unassignedClips, getContextKey).forEach((clipGroup, contextKey) => {
      const nearestPhrases = selectNearest(phraseGroups.get(contextKey) ?? [], clipGroup);
      selectNearest(clipGroup, nearestPhrases).forEach((clip, index) => {
        const phrase = nearestPhrases[index];
        if (!phrase) return;
        assignments.set(clip, phrase);
        unassignedPhrases.delete(phrase);
      });
    });
    unassignedClips = unassignedClips.filter((clip) => !assignments.has(clip));
  }
}

/** Assigns detached clips to those of `addedPhrases` that have their text. */
export function reattachClips(
  detachedClips: DetachedClip[],
  addedPhrases: KeyedPhrase[],
): Map<DetachedClip, KeyedPhrase> {
  const assignments = new Map<DetachedClip, KeyedPhrase>();
  const clipsByKey = groupItems(detachedClips, (clip) => clip.matchKey);
  groupItems(addedPhrases, (phrase) => phrase.matchKey).forEach((phrases, matchKey) => {
    assignByContext(clipsByKey.get(matchKey) ?? [], phrases, assignments);
  });
  return assignments;
}
