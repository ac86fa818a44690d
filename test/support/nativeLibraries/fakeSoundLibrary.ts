import type { AudioSet, PlaybackEndListener, RecordBackListener } from 'react-native-nitro-sound';

import type { PlayerLibrary } from '@/device/createDevicePlayer';
import type { RecorderLibrary } from '@/device/createDeviceRecorder';
import type { PlatformName } from '@/services/system';

export const START_DELAY_MS = 100;
const STOP_DELAY_MS = 10;
const ANDROID_MIN_CAPTURE_MS = 200;

function getRecordingFormat(platform: PlatformName, path: string, audioSet: AudioSet | undefined) {
  if (platform === 'ios') {
    if (audioSet) throw new Error('Recording setup failed: Failed to prepare recorder');
    const container = path.endsWith('.aac') ? 'adts' : 'mp4';
    return { container, codec: 'aac', sampleRate: 44_100, channelCount: 1, bitRate: 64_000 };
  }
  return {
    container: audioSet?.OutputFormatAndroid === 6 ? 'adts' : 'mp4',
    codec: (audioSet?.AudioEncoderAndroid ?? 3) === 3 ? 'aac' : 'other',
    sampleRate: audioSet?.AudioSamplingRate ?? 48_000,
    channelCount: audioSet?.AudioChannels ?? 2,
    bitRate: audioSet?.AudioEncodingBitRate ?? 192_000,
  };
}

function waitFor(durationMs: number) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Follows the patched Sound.swift and Sound.kt of react-native-nitro-sound. Needs fake timers. */
export function createFakeSoundLibrary(platform: PlatformName) {
  const native = {
    format: null as ReturnType<typeof getRecordingFormat> | null,
    isRecording: false,
    isInCall: false,
    inputLevelDb: -20,
    playingPath: null as string | null,
    durationMsByPath: new Map<string, number>(),
    hasDecodingError: false,
    /** Time from a native event until JavaScript receives it. */
    eventDelayMs: 0,
  };
  const getRecorderTimeMs = () => (platform === 'ios' ? performance.now() : Date.now());
  let tickIntervalMs = 60;
  let startTimeMs = 0;
  let tickListener: RecordBackListener | undefined;
  let endListener: PlaybackEndListener | undefined;
  let tickTimer: Parameters<typeof clearInterval>[0];
  let endTimer: Parameters<typeof clearTimeout>[0];

  function emitEvent<Event>(listener: ((event: Event) => void) | undefined, event: Event) {
    if (native.eventDelayMs === 0) listener?.(event);
    else setTimeout(() => listener?.(event), native.eventDelayMs);
  }

  function emitTick(isMeteringEnabled: boolean) {
    if (native.isInCall && platform === 'ios') return;
    const levelDb = native.isInCall ? -160 : native.inputLevelDb;
    const disabledLevelDb = platform === 'ios' ? -160 : 0;
    emitEvent(tickListener, {
      currentPosition: getRecorderTimeMs() - startTimeMs,
      currentMetering: isMeteringEnabled ? levelDb : disabledLevelDb,
    });
  }

  const sound: RecorderLibrary & PlayerLibrary = {
    setSubscriptionDuration: (seconds) => (tickIntervalMs = seconds * 1000),
    addRecordBackListener: (listener) => (tickListener = listener),
    removeRecordBackListener: () => (tickListener = undefined),
    addPlaybackEndListener: (listener) => (endListener = listener),

    async startRecorder(path = '', audioSet, isMeteringEnabled = false) {
      await waitFor(START_DELAY_MS);
      if (!path.startsWith('/')) throw new Error("Directory doesn't exist");
      native.format = getRecordingFormat(platform, path, audioSet);
      native.isRecording = true;
      startTimeMs = getRecorderTimeMs();
      tickTimer = setInterval(() => emitTick(isMeteringEnabled), tickIntervalMs);
      return `file://${path}`;
    },

    async stopRecorder() {
      await waitFor(STOP_DELAY_MS);
      if (!native.isRecording) return 'recorder already stopped';
      native.isRecording = false;
      // After this failure, Android's tick timer keeps running.
      if (platform === 'android' && getRecorderTimeMs() - startTimeMs < ANDROID_MIN_CAPTURE_MS) {
        throw new Error('stop failed.');
      }
      clearInterval(tickTimer);
      return 'file:///previous.aac';
    },

    async startPlayer(path = '') {
      if (native.isRecording) throw new Error('playback changed the category during a capture');
      await waitFor(START_DELAY_MS);
      const duration = native.durationMsByPath.get(path);
      if (duration === undefined) throw new Error(`Audio file does not exist at path: ${path}`);
      clearTimeout(endTimer);
      native.playingPath = path;
      endTimer = setTimeout(() => {
        native.playingPath = null;
        if (!native.hasDecodingError)
          emitEvent(endListener, { duration, currentPosition: duration });
      }, duration);
      return path;
    },

    async stopPlayer() {
      clearTimeout(endTimer);
      native.playingPath = null;
      return 'Player stopped';
    },
  };
  return { sound, native };
}
