import type { BookDocument, Clip } from '@/domain/book';

export interface ClipReplacement {
  oldClip: Clip;
  newClip: Clip;
}

/** Returns each old clip whose replacement is still in `clips`. */
export function getRestorableClips(
  clips: readonly Clip[],
  replacements: readonly ClipReplacement[],
): Clip[] {
  const clipIds = new Set(clips.map((clip) => clip.id));
  return replacements.flatMap(({ oldClip, newClip }) => (clipIds.has(newClip.id) ? oldClip : []));
}

export function reverseReplacements(replacements: readonly ClipReplacement[]): ClipReplacement[] {
  return replacements.map(({ oldClip, newClip }) => ({ oldClip: newClip, newClip: oldClip }));
}

/** Replaces the clip of each phrase that `clips` names. Returns `document` itself for no clips. */
export function setClips(document: BookDocument, clips: readonly Clip[]): BookDocument {
  if (clips.length === 0) {
    return document;
  }
  const phraseIds = new Set(clips.map((clip) => clip.phraseId));
  const otherClips = document.clips.filter((clip) => !phraseIds.has(clip.phraseId));
  return { ...document, clips: otherClips.concat(clips) };
}
