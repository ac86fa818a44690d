import type { AudioFormat } from '@/domain/book';
import { createSilentPackets, getDurationMs } from '@/media/audio/aac';
import type { CaptureListener, Recorder } from '@/services/audio';
import type { FileSystem } from '@/services/FileSystem';
import type { Unsubscribe } from '@/services/system';
import { createKeyedQueue } from '@/state/library/keyedQueue';

import { encodeAdts } from '../audio/encodeContainers';
import { CAPTURE_FORMAT } from '../audio/silentAudio';
import { createCallControl, type CallControl } from './callControl';
import type { FakeClock } from './fakeClock';

const PROGRESS_INTERVAL_MS = 50;

/** A constant level in dBFS, or the level at each position of the capture. */
export type InputLevel = number | ((positionMs: number) => number);

/** Always loud enough to be speech, and never constant. */
export const SPEECH_LEVEL: InputLevel = (positionMs) =>
  Math.floor(positionMs / PROGRESS_INTERVAL_MS) % 2 === 0 ? -26 : -16;

interface FakeRecorder extends Recorder {
  calls: Record<keyof Recorder, CallControl>;
  setLevel(level: InputLevel): void;
  /** Ends progress reports and audio, as a call does on iOS, and notifies the listener. */
  loseInput(): void;
  isCapturing(): boolean;
  /** Writes the audio recorded so far. Otherwise it reaches the file only at stopCapture. */
  flushCapture(): Promise<void>;
}

interface FakeRecorderOptions {
  fileSystem: FileSystem;
  clock: FakeClock;
  format?: AudioFormat;
  /** Supplies each packet in place of silence. `timeMs` is the clock time at which it starts. */
  createPacket?(packetIndex: number, timeMs: number): Uint8Array;
}

interface OpenCapture {
  path: string;
  listener: CaptureListener;
  startMs: number;
  durationMs: number;
  writtenPacketCount: number;
  /** Null once the input is lost. */
  stopTicks: Unsubscribe | null;
}

/** Records valid ADTS for as long as `clock` advances. */
export function createFakeRecorder(options: FakeRecorderOptions): FakeRecorder {
  const { fileSystem, clock } = options;
  const enqueue = createKeyedQueue();
  const calls = {
    startCapture: createCallControl(clock, 'startCapture'),
    stopCapture: createCallControl(clock, 'stopCapture'),
  };
  let inputLevel = SPEECH_LEVEL;
  let capture: OpenCapture | null = null;

  function handleTick(): void {
    if (!capture) return;
    const previousMs = capture.durationMs;
    const positionMs = clock.getMonotonicMs() - capture.startMs;
    capture.durationMs = positionMs;
    if (positionMs - (positionMs % PROGRESS_INTERVAL_MS) > previousMs) {
      const levelDb = typeof inputLevel === 'number' ? inputLevel : inputLevel(positionMs);
      capture.listener.onProgress({ positionMs, levelDb });
    }
  }

  return {
    calls,
    startCapture: (path, listener) =>
      enqueue('recorder', async () => {
        if (capture) throw new Error(`capture to path ${path} started during ${capture.path}`);
        await calls.startCapture.applyFaults();
        await fileSystem.writeBytes(path, new Uint8Array());
        const startMs = clock.getMonotonicMs();
        const stopTicks = clock.addTickListener(handleTick);
        capture = { path, listener, startMs, durationMs: 0, writtenPacketCount: 0, stopTicks };
      }),
    stopCapture: () =>
      enqueue('recorder', async () => {
        const closingCapture = capture;
        if (!closingCapture) throw new Error('stopCapture was called without a capture');
        try {
          await calls.stopCapture.applyFaults();
        } finally {
          closingCapture.stopTicks?.();
          capture = null;
          await writeNewPackets(closingCapture, options);
        }
      }),
    setLevel(level) {
      inputLevel = level;
    },
    loseInput() {
      if (!capture?.stopTicks) return;
      capture.stopTicks();
      capture.stopTicks = null;
      capture.listener.onInputLost();
    },
    isCapturing: () => capture !== null,
    async flushCapture() {
      if (capture) await writeNewPackets(capture, options);
    },
  };
}

async function writeNewPackets(capture: OpenCapture, options: FakeRecorderOptions): Promise<void> {
  const { fileSystem, format = CAPTURE_FORMAT, createPacket } = options;
  const startIndex = capture.writtenPacketCount;
  capture.writtenPacketCount = Math.floor(capture.durationMs / getDurationMs(format, 1));
  const packets = createSilentPackets(format, capture.writtenPacketCount - startIndex).map(
    (silentPacket, offset) => {
      const index = startIndex + offset;
      return createPacket?.(index, capture.startMs + getDurationMs(format, index)) ?? silentPacket;
    },
  );
  // The native recorder has no error callback: on a full disk the file just ends early.
  await fileSystem.appendBytes(capture.path, encodeAdts(format, packets)).catch(() => undefined);
}
