import { createAudioQueue } from '@/device/createAudioQueue';
import { createDevicePlayer } from '@/device/createDevicePlayer';

import {
  createFakeSoundLibrary,
  START_DELAY_MS,
} from '../../support/nativeLibraries/fakeSoundLibrary';
import { PLATFORMS } from '../../support/nativeLibraries/platforms';

const FIRST_CLIP = { path: '/clips/first.m4a', durationMs: 1000 };
const SECOND_CLIP = { path: '/clips/second.m4a', durationMs: 5000 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(PLATFORMS)('on %s', (platform) => {
  function requestFirstClip() {
    const { sound, native } = createFakeSoundLibrary(platform);
    for (const clip of [FIRST_CLIP, SECOND_CLIP]) {
      native.durationMsByPath.set(clip.path, clip.durationMs);
    }
    const player = createDevicePlayer(sound, createAudioQueue());
    const onFirstEnd = jest.fn();
    void player.playClip(FIRST_CLIP, onFirstEnd);
    return { native, player, onFirstEnd };
  }

  test('reports the end when the clip has played', async () => {
    const { onFirstEnd } = requestFirstClip();

    await jest.advanceTimersByTimeAsync(START_DELAY_MS + FIRST_CLIP.durationMs - 1);
    expect(onFirstEnd).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onFirstEnd).toHaveBeenCalled();
  });

  test('reports the end only once', async () => {
    const { onFirstEnd } = requestFirstClip();

    await jest.runAllTimersAsync();

    expect(onFirstEnd).toHaveBeenCalledTimes(1);
  });

  test('reports the end 2 s late when a decoding error suppresses the event', async () => {
    const { native, onFirstEnd } = requestFirstClip();

    native.hasDecodingError = true;
    await jest.advanceTimersByTimeAsync(START_DELAY_MS + FIRST_CLIP.durationMs + 2000);

    expect(onFirstEnd).toHaveBeenCalledTimes(1);
  });

  test('does not start a clip that was replaced while it was queued', async () => {
    const { native, player } = requestFirstClip();

    void player.playClip(SECOND_CLIP, jest.fn());
    await jest.advanceTimersByTimeAsync(START_DELAY_MS);

    expect(native.playingPath).toBe(SECOND_CLIP.path);
  });

  test('stops a clip that is still starting', async () => {
    const { native, player } = requestFirstClip();
    await jest.advanceTimersByTimeAsync(START_DELAY_MS / 2);

    void player.stopPlayback();
    await jest.advanceTimersByTimeAsync(500);

    expect(native.playingPath).toBeNull();
  });

  test('does not report the end of a stopped clip', async () => {
    const { player, onFirstEnd } = requestFirstClip();
    await jest.advanceTimersByTimeAsync(500);

    void player.stopPlayback();
    await jest.runAllTimersAsync();

    expect(onFirstEnd).not.toHaveBeenCalled();
  });

  test('ignores a late end event of a replaced clip', async () => {
    const { native, player, onFirstEnd } = requestFirstClip();
    const onSecondEnd = jest.fn();
    native.eventDelayMs = 500;
    await jest.advanceTimersByTimeAsync(START_DELAY_MS + FIRST_CLIP.durationMs);

    void player.playClip(SECOND_CLIP, onSecondEnd);
    await jest.advanceTimersByTimeAsync(4000);

    expect(onFirstEnd).not.toHaveBeenCalled();
    expect(onSecondEnd).not.toHaveBeenCalled();
  });

  test('stops the previous clip when the next file is missing', async () => {
    const { native, player } = requestFirstClip();

    const playback = player.playClip({ path: '/missing.m4a', durationMs: 1000 }, jest.fn());
    await Promise.all([
      expect(playback).rejects.toThrow('does not exist'),
      jest.advanceTimersByTimeAsync(500),
    ]);

    expect(native.playingPath).toBeNull();
  });
});
