import type { AudioSet, createSound } from 'react-native-nitro-sound';

import type { Recorder } from '@/services/audio';
import type { Clock, PlatformName } from '@/services/system';

import type { AudioQueue } from './createAudioQueue';
import { type CaptureMonitor, startCaptureMonitor } from './startCaptureMonitor';

export type RecorderLibrary = Pick<
  ReturnType<typeof createSound>,
  | 'addRecordBackListener'
  | 'removeRecordBackListener'
  | 'setSubscriptionDuration'
  | 'startRecorder'
  | 'stopRecorder'
>;

interface RecorderDependencies {
  platform: PlatformName;
  clock: Clock;
  enqueueTask: AudioQueue;
}

const TICK_INTERVAL_SECONDS = 0.05;

const AUDIO_SET_BY_PLATFORM: Record<PlatformName, AudioSet | undefined> = {
  // An AudioSet can arrive corrupted in a Release build. patches/ sets the default format instead.
  ios: undefined,
  // Importing the library's enums would load its native module.
  android: {
    AudioSourceAndroid: 1, // MIC
    OutputFormatAndroid: 6, // AAC_ADTS
    AudioEncoderAndroid: 3, // AAC
    AudioSamplingRate: 44_100,
    AudioChannels: 1,
    AudioEncodingBitRate: 64_000,
  },
};

export function createDeviceRecorder(
  sound: RecorderLibrary,
  { platform, clock, enqueueTask }: RecorderDependencies,
): Recorder {
  let monitor: CaptureMonitor | null = null;

  return {
    startCapture: (path, listener) =>
      enqueueTask(async () => {
        // A second native start would abandon the open file.
        if (monitor) throw new Error(`capture to path ${path} was started during another capture`);
        const isMeteringEnabled = true;
        const requestTimeMs = clock.getMonotonicMs();
        sound.setSubscriptionDuration(TICK_INTERVAL_SECONDS);
        try {
          await sound.startRecorder(path, AUDIO_SET_BY_PLATFORM[platform], isMeteringEnabled);
        } catch (error) {
          // Android releases a recorder that failed to start only in stopRecorder, which then rejects.
          await Promise.allSettled([sound.stopRecorder()]);
          throw error;
        }
        monitor = startCaptureMonitor({ platform, clock, listener, requestTimeMs });
        sound.addRecordBackListener(monitor.handleTick);
      }),

    stopCapture: () =>
      enqueueTask(async () => {
        monitor?.stopMonitor();
        monitor = null;
        sound.removeRecordBackListener();
        await sound.stopRecorder();
      }),
  };
}
