import { readAudioFile } from '@/media/audio/audioFile';
import { hasSignature } from '@/media/bytes';
import type { Player } from '@/services/audio';
import type { FileSystem } from '@/services/FileSystem';
import type { Unsubscribe } from '@/services/system';
import { createKeyedQueue } from '@/state/library/keyedQueue';

import { createCallControl, type CallControl } from './callControl';
import { scheduleCallback, type FakeClock } from './fakeClock';

interface FakePlayer extends Player {
  calls: Record<keyof Player, CallControl>;
  /** Every file whose playback started, in order. */
  playedPaths: string[];
  getPlayingPath(): string | null;
}

interface Playback {
  path: string;
  reportEnd(): void;
  cancelEnd: Unsubscribe;
}

/** Accepts a WAV file or readable AAC, and rejects anything else. */
export function createFakePlayer(options: {
  fileSystem: FileSystem;
  clock: FakeClock;
}): FakePlayer {
  const { fileSystem, clock } = options;
  const enqueue = createKeyedQueue();
  const calls = {
    playClip: createCallControl(clock, 'playClip'),
    stopPlayback: createCallControl(clock, 'stopPlayback'),
  };
  const playedPaths: string[] = [];
  let playback: Playback | null = null;
  let callCount = 0;

  function silencePlayback(): void {
    playback?.cancelEnd();
    playback = null;
  }

  function finishPlayback(): void {
    const endedPlayback = playback;
    silencePlayback();
    endedPlayback?.reportEnd();
  }

  return {
    calls,
    playedPaths,
    getPlayingPath: () => playback?.path ?? null,
    playClip({ path, durationMs }, onEnd) {
      callCount += 1;
      const callNumber = callCount;
      const reportEnd = (): void => (callNumber === callCount ? onEnd() : undefined);
      return enqueue('player', async () => {
        silencePlayback();
        await calls.playClip.applyFaults();
        if (!hasSignature(await fileSystem.readBytes(path), 'RIFF')) {
          await readAudioFile(fileSystem, path);
        }
        const cancelEnd = scheduleCallback(clock, durationMs, finishPlayback);
        playback = { path, reportEnd, cancelEnd };
        playedPaths.push(path);
      });
    },
    stopPlayback() {
      callCount += 1;
      return enqueue('player', () => calls.stopPlayback.applyFaults().finally(silencePlayback));
    },
  };
}
