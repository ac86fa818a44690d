import type { PlayableFile, Player } from '@/services/audio';
import type { FileSystem } from '@/services/FileSystem';

import type { Activity } from '../previewHost';

export function createBrowserPlayer(fileSystem: FileSystem, activity: Activity): Player {
  const lockName = `player-${crypto.randomUUID()}`;
  const audio = new Audio();

  function stopPlayback(): void {
    audio.onended = null;
    audio.pause();
    URL.revokeObjectURL(audio.src);
    activity.isPlaying = false;
  }

  async function playClip({ path }: PlayableFile, onEnd: () => void): Promise<void> {
    stopPlayback();
    const bytes = await fileSystem.readBytes(path);
    audio.src = URL.createObjectURL(new Blob([bytes.slice()]));
    audio.onended = () => {
      stopPlayback();
      onEnd();
    };
    await audio.play();
    activity.isPlaying = true;
    activity.playedPaths.push(path);
  }

  return {
    playClip: (file, onEnd) => navigator.locks.request(lockName, () => playClip(file, onEnd)),
    stopPlayback: () => navigator.locks.request(lockName, stopPlayback),
  };
}
