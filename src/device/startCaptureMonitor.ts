import type { RecordBackType } from 'react-native-nitro-sound';

import type { CaptureListener } from '@/services/audio';
import type { Clock, PlatformName } from '@/services/system';

export interface CaptureMonitor {
  handleTick(tick: RecordBackType): void;
  /** Ticks that are already on their way to JavaScript are ignored afterwards. */
  stopMonitor(): void;
}

interface CaptureMonitorOptions {
  platform: PlatformName;
  clock: Clock;
  listener: CaptureListener;
  /** Monotonic time at which the native start was requested. */
  requestTimeMs: number;
}

const MIN_LEVEL_DB = -160;
const MAX_POSITION_JUMP_MS = 1000;
const ANDROID_SILENCE_TIMEOUT_MS = 3000;
const TICK_CHECK_INTERVAL_MS = 500;
/** Checks are counted instead of time, so a blocked JavaScript thread is not a lost input. */
const MAX_CHECKS_WITHOUT_TICK = 3;

/** Converts recorder ticks to progress, and infers a lost input, for which there is no event. */
export function startCaptureMonitor(options: CaptureMonitorOptions): CaptureMonitor {
  const { platform, clock, listener } = options;
  let previousTick = { reportedPositionMs: 0, timeMs: options.requestTimeMs };
  let positionMs = 0;
  let lastSignalPositionMs = 0;
  let checkCountWithoutTick = 0;
  let isStopped = false;

  // iOS stops the ticks when a call or another app takes the input.
  const checkTimer = setInterval(() => {
    checkCountWithoutTick += 1;
    if (checkCountWithoutTick > MAX_CHECKS_WITHOUT_TICK) reportInputLost();
  }, TICK_CHECK_INTERVAL_MS);

  function stopMonitor(): void {
    isStopped = true;
    clearInterval(checkTimer);
  }

  function reportInputLost(): void {
    stopMonitor();
    listener.onInputLost();
  }

  /** Android reports wall-clock time, which jumps when the system time is adjusted. */
  function advancePosition(reportedPositionMs: number): void {
    const timeMs = clock.getMonotonicMs();
    const elapsedMs = timeMs - previousTick.timeMs;
    const stepMs = reportedPositionMs - previousTick.reportedPositionMs;
    positionMs += Math.abs(stepMs) > elapsedMs + MAX_POSITION_JUMP_MS ? elapsedMs : stepMs;
    previousTick = { reportedPositionMs, timeMs };
  }

  function handleTick({ currentPosition, currentMetering = MIN_LEVEL_DB }: RecordBackType): void {
    if (isStopped) return;
    checkCountWithoutTick = 0;
    advancePosition(currentPosition);
    const levelDb = Math.min(0, Math.max(MIN_LEVEL_DB, currentMetering));
    if (levelDb > MIN_LEVEL_DB) lastSignalPositionMs = positionMs;

    // Android keeps recording digital silence when a call or another app takes the input.
    if (platform === 'android' && positionMs - lastSignalPositionMs >= ANDROID_SILENCE_TIMEOUT_MS) {
      reportInputLost();
    } else {
      listener.onProgress({ positionMs, levelDb });
    }
  }

  return { handleTick, stopMonitor };
}
