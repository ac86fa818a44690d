import type { BookDocument, Clip } from '@/domain/book';
import { createPhraseTable } from '@/domain/recording/phraseTable';

export interface ClipReplacement {
  oldClip: Clip;
  newClipId: string;
}

export interface ClipCandidate {
  clip: Clip;
  /** False when the clip is kept only if its phrase has none. */
  shouldReplace: boolean;
}

export interface Attachment {
  document: BookDocument;
  attachedClips: Clip[];
  replacements: ClipReplacement[];
}

/**
 * Gives each candidate to its phrase, unless an edit has removed that phrase. With `isRecovery`,
 * a clip that is at least as recent stays, which also makes a repeated recovery change nothing.
 */
export function attachClips(
  document: BookDocument,
  candidates: readonly ClipCandidate[],
  isRecovery: boolean,
): Attachment {
  const { indexByPhraseId, clipsByPhraseId } = createPhraseTable(document);
  const attachedClips: Clip[] = [];
  const replacements: ClipReplacement[] = [];

  for (const { clip, shouldReplace } of candidates) {
    const oldClip = clipsByPhraseId.get(clip.phraseId);
    if (!indexByPhraseId.has(clip.phraseId)) {
      continue;
    }
    if (!oldClip) {
      attachedClips.push(clip);
    } else if (shouldReplace && (!isRecovery || oldClip.recordedAt < clip.recordedAt)) {
      attachedClips.push(clip);
      replacements.push({ oldClip, newClipId: clip.id });
    }
  }
  return { document: setClips(document, attachedClips), attachedClips, replacements };
}

/** Returns each old clip whose replacement is still in `clips`, addressed to that one's phrase. */
export function getRestorableClips(
  clips: Iterable<Clip>,
  replacements: readonly ClipReplacement[],
): Clip[] {
  const oldClipsByNewId = new Map(replacements.map((item) => [item.newClipId, item.oldClip]));
  return Array.from(clips).flatMap(({ id, phraseId }) => {
    const oldClip = oldClipsByNewId.get(id);
    return oldClip ? [{ ...oldClip, phraseId }] : [];
  });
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
