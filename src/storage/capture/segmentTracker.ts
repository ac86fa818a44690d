import type { MeterSample, Segment, SegmentLabel } from '@/domain/recording/clips/segment';
import type { CaptureProgress } from '@/services/audio';
import type { Clock } from '@/services/system';

interface SegmentTracker {
  /** Call once the microphone is live. It stands in for a progress report until the first one. */
  markStart(): void;
  addProgress(progress: CaptureProgress): void;
  /** Ends the open segment now, and opens the next at the same time. */
  closeSegment(label: SegmentLabel): Segment;
}

/** Converts presses to capture time: the last recorder position plus the time since its report. */
export function createSegmentTracker(clock: Clock): SegmentTracker {
  /** The monotonic time that corresponds to position 0. */
  let originMs: number | null = null;
  let startMs = 0;
  let samples: MeterSample[] = [];

  return {
    markStart() {
      originMs ??= clock.getMonotonicMs();
    },
    addProgress({ positionMs, levelDb }) {
      originMs = clock.getMonotonicMs() - positionMs;
      samples.push({ positionMs: Math.round(positionMs), levelDb: Math.round(levelDb * 10) / 10 });
    },
    closeSegment(label) {
      const nowMs = clock.getMonotonicMs();
      const endMs = Math.max(startMs, Math.round(nowMs - (originMs ?? nowMs)));
      const recordedAt = clock.getDate().toISOString();
      const segment = { ...label, startMs, endMs, recordedAt, samples };
      startMs = endMs;
      samples = [];
      return segment;
    },
  };
}
