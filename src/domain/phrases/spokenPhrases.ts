import type { BookDocument, Clip, Phrase } from '@/domain/book';
import { getJoinableClips } from '@/domain/recording/clips/joinableClips';

import { isBodyPhrase } from './splitPhrases';

/** Returns the stored phrases that need a clip, in reading order. */
export function getSpokenPhrases(document: BookDocument): Phrase[] {
  return document.phrases.filter((phrase) => phrase.isSpoken);
}

export function getClipsByPhraseId(document: BookDocument): Map<string, Clip> {
  return new Map(getJoinableClips(document.clips).map((clip) => [clip.phraseId, clip]));
}

export function getUnrecordedPhrases(document: BookDocument): Phrase[] {
  const clipsByPhraseId = getClipsByPhraseId(document);
  return getSpokenPhrases(document).filter((phrase) => !clipsByPhraseId.has(phrase.id));
}

export function hasSpokenBody(document: BookDocument): boolean {
  return document.phrases.some((phrase) => phrase.isSpoken && isBodyPhrase(phrase));
}

/** True when the book can be built: it has a body to read, and every spoken phrase has a clip. */
export function isFullyRecorded(document: BookDocument): boolean {
  return hasSpokenBody(document) && getUnrecordedPhrases(document).length === 0;
}
