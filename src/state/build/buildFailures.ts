import type { Clip } from '@/domain/book';
import { BuildError } from '@/epub/packing/BuildError';
import { readClip } from '@/epub/packing/clipFiles';
import type { FileSystem } from '@/services/FileSystem';
import type { BookSource } from '@/services/Packer';
import type { LibraryStore } from '@/state/libraryStore';

import type { BuildResult } from './buildState';

function isUnreadableClipError(error: unknown): boolean {
  return error instanceof BuildError && error.failure.reason === 'unreadableClip';
}

/** The Packer stops at the first such clip; checking all avoids one failed build for each. */
async function findUnreadableClips(fileSystem: FileSystem, source: BookSource): Promise<Clip[]> {
  const files = { fileSystem, bookDirectory: source.bookDirectory };
  const clips: Clip[] = [];
  for (const clip of source.document.clips) {
    const isUnreadable = await readClip(files, clip).then(() => false, isUnreadableClipError);
    if (isUnreadable) clips.push(clip);
  }
  return clips;
}

async function dropUnreadableClips(
  fileSystem: FileSystem,
  libraryStore: LibraryStore,
  source: BookSource,
): Promise<BuildResult> {
  const clips = await findUnreadableClips(fileSystem, source);
  if (clips.length === 0) return { outcome: 'failed', reason: 'storage' };
  const clipIds = new Set(clips.map((clip) => clip.id));
  const result = await libraryStore.getState().updateBook(source.document.book.id, (document) => ({
    ...document,
    clips: document.clips.filter((clip) => !clipIds.has(clip.id)),
  }));
  if (result.outcome === 'failed') return result;
  const phraseIds = clips.map((clip) => clip.phraseId);
  return { outcome: 'failed', reason: 'unreadableClip', phraseIds };
}

/** Translates the error of a build, and turns each phrase with an unreadable clip to unrecorded. */
export async function handleBuildError(
  fileSystem: FileSystem,
  libraryStore: LibraryStore,
  source: BookSource,
  error: unknown,
): Promise<BuildResult> {
  const failure = error instanceof BuildError ? error.failure : undefined;
  switch (failure?.reason) {
    case 'tooLarge':
      return { outcome: 'failed', reason: 'tooLarge' };
    case 'unreadableMedia':
      return { outcome: 'failed', reason: 'missingMedia', mediaId: failure.mediaId };
    case 'unreadableClip':
      return dropUnreadableClips(fileSystem, libraryStore, source);
    default:
      return { outcome: 'failed', reason: 'storage' };
  }
}
