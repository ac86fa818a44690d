import type { Clip } from '@/domain/book';
import { syncPhrases } from '@/domain/phrases/syncPhrases';
import { writeChimeFile } from '@/storage/capture/chimeFile';
import { findAudioFile } from '@/storage/capture/findAudioFile';
import { getBookFilePath } from '@/storage/fileLayout';

import type { EffectContext } from './recordingStoreTypes';

interface PlaybackEffects {
  playClip(clip: Clip, playbackId: number): Promise<void>;
  playChime(): Promise<void>;
  stopPlayback(): Promise<void>;
}

export function createPlaybackEffects(context: EffectContext): PlaybackEffects {
  const { bookId, dispatchEvent } = context;
  const { fileSystem, player } = context.services;
  /** Cleared by any later use of the player, which a late chime must not replace. */
  let isChimePending = false;

  return {
    async playClip(clip, playbackId) {
      const { phraseId, localPath, durationMs } = clip;
      const file = { path: getBookFilePath(fileSystem, bookId, localPath), durationMs };
      isChimePending = false;
      try {
        await player.playClip(file, () => dispatchEvent({ type: 'playbackEnded', playbackId }));
      } catch {
        const isClipRemoved = await removeClipIfUnreadable(context, clip);
        dispatchEvent({ type: 'playbackRejected', playbackId, phraseId, isClipRemoved });
      }
    },

    async playChime() {
      isChimePending = true;
      try {
        const file = await writeChimeFile(fileSystem);
        if (isChimePending) {
          await player.playClip(file, () => undefined);
        }
      } catch {
        // The `finished` notice tells the author the same as the chime.
      }
    },

    async stopPlayback() {
      isChimePending = false;
      // A player that cannot stop must not prevent a capture; its clip ends within seconds.
      await player.stopPlayback().catch(() => undefined);
    },
  };
}

/** The player also rejects intact files, as during a call, so the file itself is checked first. */
async function removeClipIfUnreadable(context: EffectContext, clip: Clip): Promise<boolean> {
  const { bookId, libraryStore, services } = context;
  const path = getBookFilePath(services.fileSystem, bookId, clip.localPath);
  const isUnreadable = await findAudioFile(services.fileSystem, path).then(
    (audioFile) => audioFile === null,
    () => false,
  );
  if (!isUnreadable) {
    return false;
  }
  const { updateBook, removeUnreferencedFiles } = libraryStore.getState();
  const result = await updateBook(bookId, (storedDocument) => {
    const document = syncPhrases(storedDocument);
    return { ...document, clips: document.clips.filter(({ id }) => id !== clip.id) };
  });
  await removeUnreferencedFiles(bookId, [clip.localPath]);
  return result.outcome === 'saved';
}
