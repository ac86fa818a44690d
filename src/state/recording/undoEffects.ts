import type { Clip } from '@/domain/book';
import { syncPhrases } from '@/domain/phrases/syncPhrases';
import {
  getRestorableClips,
  setClips,
  type ClipReplacement,
} from '@/domain/recording/clips/clipReplacements';
import { getBookFilePath } from '@/storage/fileLayout';

import type { EffectContext } from './recordingStoreTypes';

/**
 * Restores the replaced clips, and returns the ids of their phrases: none after a failure. No file
 * is removed, so the change can be reversed.
 */
export async function restoreClips(
  context: EffectContext,
  replacements: readonly ClipReplacement[],
): Promise<string[]> {
  const { bookId, libraryStore, getMachineState } = context;
  const currentClips = getMachineState().phrases.document?.clips ?? [];
  if (!(await hasClipFiles(context, getRestorableClips(currentClips, replacements)))) {
    return [];
  }

  let restoredClips: Clip[] = [];
  const result = await libraryStore.getState().updateBook(bookId, (storedDocument) => {
    const document = syncPhrases(storedDocument);
    restoredClips = getRestorableClips(document.clips, replacements);
    return setClips(document, restoredClips);
  });
  return result.outcome === 'failed' ? [] : restoredClips.map((clip) => clip.phraseId);
}

export function removeReplacedClips(
  { bookId, libraryStore }: EffectContext,
  replacements: readonly ClipReplacement[],
): Promise<void> {
  const localPaths = replacements.map(({ oldClip }) => oldClip.localPath);
  return libraryStore.getState().removeUnreferencedFiles(bookId, localPaths);
}

async function hasClipFiles(
  { bookId, services: { fileSystem } }: EffectContext,
  clips: readonly Clip[],
): Promise<boolean> {
  const results = await Promise.all(
    clips.map(({ localPath }) =>
      fileSystem.hasPath(getBookFilePath(fileSystem, bookId, localPath)).catch(() => false),
    ),
  );
  return results.every(Boolean);
}
