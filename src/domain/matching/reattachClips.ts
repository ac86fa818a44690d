import type { DetachedClip } from '@/domain/book';
import { groupItems } from '@/domain/groupItems';

import type { KeyedPhrase, PhraseContext } from './keyedPhrases';

/** From the most specific context to the least. A match key never contains a line break. */
const CONTEXT_KEY_GETTERS: ((context: PhraseContext) => string)[] = [
  (context) => `${context.previousMatchKey}\n${context.matchKey}\n${context.nextMatchKey}`,
  (context) => `${context.matchKey}\n${context.nextMatchKey}`,
  (context) => `${context.previousMatchKey}\n${context.matchKey}`,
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

/** Assigns detached clips to those of `addedPhrases` that have their text. */
export function reattachClips(
  detachedClips: DetachedClip[],
  addedPhrases: KeyedPhrase[],
): Map<DetachedClip, KeyedPhrase> {
  const assignments = new Map<DetachedClip, KeyedPhrase>();
  const addedKeys = new Set(addedPhrases.map((phrase) => phrase.matchKey));
  let clips = detachedClips
    .filter((clip) => addedKeys.has(clip.matchKey))
    .sort((left, right) => left.phraseStart - right.phraseStart);

  for (const getContextKey of CONTEXT_KEY_GETTERS) {
    if (clips.length === 0) break;
    const assignedPhrases = new Set(assignments.values());
    const unassignedPhrases = addedPhrases.filter((phrase) => !assignedPhrases.has(phrase));
    const phraseGroups = groupItems(unassignedPhrases, getContextKey);
    groupItems(clips, getContextKey).forEach((clipGroup, contextKey) => {
      const phrases = selectNearest(phraseGroups.get(contextKey) ?? [], clipGroup);
      selectNearest(clipGroup, phrases).forEach((clip, index) => {
        const phrase = phrases[index];
        if (phrase) assignments.set(clip, phrase);
      });
    });
    clips = clips.filter((clip) => !assignments.has(clip));
  }
  return assignments;
}
