import type { Clip } from '@/domain/book';
import {
  getRestorableClips,
  setClips,
  type ClipReplacement,
} from '@/domain/recording/clips/attachClips';
import { getBookFilePath, getClipLocalPath } from '@/storage/fileLayout';

import type { EffectContext } from './recordingStoreTypes';

/** Puts the replaced clips back, and returns the ids of their phrases: none after a failure. */
export async function restoreClips(
  context: EffectContext,
  replacements: readonly ClipReplacement[],
): Promise<string[]> {
  const { bookId, libraryStore } = context;
  const { updateBook, removeUnreferencedFiles } = libraryStore.getState();
  if (!(await hasOldClipFiles(context, replacements))) {
    return [];
  }

  let restoredClips: Clip[] = [];
  const result = await updateBook(bookId, (document) => {
    restoredClips = getRestorableClips(document.clips, replacements);
    return setClips(document, restoredClips);
  });
  if (result.outcome === 'failed') {
    return [];
  }
  const newClipPaths = replacements.map(({ newClipId }) => getClipLocalPath(newClipId));
  await removeUnreferencedFiles(bookId, newClipPaths);
  return restoredClips.map((clip) => clip.phraseId);
}

export function removeReplacedClips(
  { bookId, libraryStore }: EffectContext,
  replacements: readonly ClipReplacement[],
): Promise<void> {
  const localPaths = replacements.map(({ oldClip }) => oldClip.localPath);
  return libraryStore.getState().removeUnreferencedFiles(bookId, localPaths);
}

async function hasOldClipFiles(
  { bookId, services: { fileSystem } }: EffectContext,
  replacements: readonly ClipReplacement[],
): Promise<boolean> {
  const results = await Promise.all(
    replacements.map(({ oldClip }) =>
      fileSystem.hasPath(getBookFilePath(fileSystem, bookId, oldClip.localPath)).catch(() => false),
    ),
  );
  return results.every(Boolean);
}
