import { createAudioQueue } from '@/device/createAudioQueue';
import { createDevicePlayer } from '@/device/createDevicePlayer';
import { createDeviceRecorder } from '@/device/createDeviceRecorder';
import type { PlatformName } from '@/services/system';

import {
  createFakeSoundLibrary,
  START_DELAY_MS,
} from '../../support/nativeLibraries/fakeSoundLibrary';
import { PLATFORMS } from '../../support/nativeLibraries/platforms';

const CAPTURE_PATH = '/documents/capture.aac';
const clock = { getDate: () => new Date(), getMonotonicMs: () => performance.now() };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function setUpRecorder(platform: PlatformName) {
  const { sound, native } = createFakeSoundLibrary(platform);
  const enqueueTask = createAudioQueue();
  return {
    native,
    recorder: createDeviceRecorder(sound, { platform, clock, enqueueTask }),
    player: createDevicePlayer(sound, enqueueTask),
    listener: { onProgress: jest.fn(), onInputLost: jest.fn() },
  };
}

async function setUpCapture(platform: PlatformName) {
  const context = setUpRecorder(platform);
  void context.recorder.startCapture(CAPTURE_PATH, context.listener);
  await jest.advanceTimersByTimeAsync(START_DELAY_MS);
  return context;
}

async function settleCalls(...calls: Promise<void>[]) {
  const [results] = await Promise.all([
    Promise.allSettled(calls),
    jest.advanceTimersByTimeAsync(500),
  ]);
  return results.map((result) => result.status);
}

describe.each(PLATFORMS)('on %s', (platform) => {
  test('records mono 44.1 kHz AAC at 64 kbit/s as ADTS', async () => {
    const { native } = await setUpCapture(platform);

    expect(native.format).toEqual({
      container: 'adts',
      codec: 'aac',
      sampleRate: 44_100,
      channelCount: 1,
      bitRate: 64_000,
    });
  });

  test('reports the position and level every 50 ms', async () => {
    const { listener } = await setUpCapture(platform);

    jest.advanceTimersByTime(100);

    expect(listener.onProgress.mock.calls).toEqual([
      [{ positionMs: 50, levelDb: -20 }],
      [{ positionMs: 100, levelDb: -20 }],
    ]);
  });

  test('limits the level to full scale', async () => {
    const { listener, native } = await setUpCapture(platform);

    native.inputLevelDb = 3;
    jest.advanceTimersByTime(50);

    expect(listener.onProgress).toHaveBeenCalledWith({ positionMs: 50, levelDb: 0 });
  });

  test.each([-60_000, 60_000])('ignores a system time change of %i ms', async (changeMs) => {
    const { listener } = await setUpCapture(platform);

    jest.advanceTimersByTime(500);
    jest.setSystemTime(Date.now() + changeMs);
    jest.advanceTimersByTime(500);

    expect(listener.onProgress).toHaveBeenLastCalledWith({ positionMs: 1000, levelDb: -20 });
  });

  test('keeps the position of a tick that arrives late', async () => {
    const { listener, native } = await setUpCapture(platform);

    native.eventDelayMs = 1200;
    jest.advanceTimersByTime(1250);

    expect(listener.onProgress).toHaveBeenLastCalledWith({ positionMs: 50, levelDb: -20 });
  });

  test('reports a call as a lost input once', async () => {
    const { listener, native } = await setUpCapture(platform);

    native.isInCall = true;
    jest.advanceTimersByTime(10_000);

    expect(listener.onInputLost).toHaveBeenCalledTimes(1);
  });

  test('continues through 2 s of digital silence', async () => {
    const { listener, native } = await setUpCapture(platform);
    jest.advanceTimersByTime(5000);

    native.inputLevelDb = -160;
    jest.advanceTimersByTime(2000);

    expect(listener.onInputLost).not.toHaveBeenCalled();
  });

  test('does not call the listener after a stop', async () => {
    const { listener, native, recorder } = await setUpCapture(platform);
    native.eventDelayMs = 400;
    jest.advanceTimersByTime(300);

    await settleCalls(recorder.stopCapture());
    jest.advanceTimersByTime(10_000);

    expect(listener.onProgress).not.toHaveBeenCalled();
    expect(listener.onInputLost).not.toHaveBeenCalled();
  });

  test('releases the microphone when the stop is requested during the start', async () => {
    const { listener, native, recorder } = setUpRecorder(platform);

    await settleCalls(recorder.startCapture(CAPTURE_PATH, listener), recorder.stopCapture());

    expect(native.isRecording).toBe(false);
  });

  test('rejects a start during a capture', async () => {
    const { listener, recorder } = await setUpCapture(platform);

    await expect(recorder.startCapture('/other.aac', listener)).rejects.toThrow('another capture');
  });

  test('starts after a failed start', async () => {
    const { listener, recorder } = setUpRecorder(platform);

    const statuses = await settleCalls(
      recorder.startCapture('relative.aac', listener),
      recorder.startCapture(CAPTURE_PATH, listener),
    );

    expect(statuses).toEqual(['rejected', 'fulfilled']);
  });

  test('delays playback until a requested stop has finished', async () => {
    const { native, player, recorder } = await setUpCapture(platform);
    const chime = { path: '/chime.wav', durationMs: 1000 };
    native.durationMsByPath.set(chime.path, chime.durationMs);

    await settleCalls(recorder.stopCapture(), player.playClip(chime, jest.fn()));

    expect(native.playingPath).toBe(chime.path);
  });
});

test('starts after Android has rejected a very early stop', async () => {
  const { listener, recorder } = await setUpCapture('android');

  const statuses = await settleCalls(
    recorder.stopCapture(),
    recorder.startCapture(CAPTURE_PATH, listener),
  );

  expect(statuses).toEqual(['rejected', 'fulfilled']);
});

test('continues on iOS when the meter is constant at -160 dB', async () => {
  const { listener, native } = await setUpCapture('ios');

  native.inputLevelDb = -160;
  jest.advanceTimersByTime(10_000);

  expect(listener.onInputLost).not.toHaveBeenCalled();
});
