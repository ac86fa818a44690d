import type { createSound } from 'react-native-nitro-sound';

import type { Player } from '@/services/audio';

import type { AudioQueue } from './createAudioQueue';

/** Omits the progress listener, with which iOS reports the end 100 ms early. */
export type PlayerLibrary = Pick<
  ReturnType<typeof createSound>,
  'addPlaybackEndListener' | 'startPlayer' | 'stopPlayer'
>;

/** A decoding error or an interruption during playback reaches no listener. */
const END_TIMEOUT_MARGIN_MS = 2000;

export function createDevicePlayer(sound: PlayerLibrary, enqueueTask: AudioQueue): Player {
  let currentGeneration = 0;
  let endTimer: ReturnType<typeof setTimeout> | undefined;

  function invalidatePlayback(): void {
    currentGeneration += 1;
    if (endTimer !== undefined) clearTimeout(endTimer);
  }

  return {
    playClip({ path, durationMs }, onEnd) {
      invalidatePlayback();
      const generation = currentGeneration;

      function handleEnd(): void {
        if (generation !== currentGeneration) return;
        invalidatePlayback();
        onEnd();
      }

      return enqueueTask(async () => {
        // iOS continues the previous file when the new one cannot be opened.
        await sound.stopPlayer();
        if (generation !== currentGeneration) return;
        sound.addPlaybackEndListener(handleEnd);
        await sound.startPlayer(path);
        if (generation === currentGeneration) {
          endTimer = setTimeout(handleEnd, durationMs + END_TIMEOUT_MARGIN_MS);
        }
      });
    },

    async stopPlayback() {
      invalidatePlayback();
      await enqueueTask(() => sound.stopPlayer());
    },
  };
}
