import type { Clock, Unsubscribe } from '@/services/system';

/** The recorder's progress interval, which is the finest time step that any fake needs. */
const TICK_INTERVAL_MS = 50;

export interface FakeClock extends Clock {
  /** Moves time forward in steps of at most 50 ms, and calls the tick listeners after each step. */
  advanceTime(durationMs: number): void;
  addTickListener(listener: () => void): Unsubscribe;
}

/** Returns a clock that moves only through `advanceTime`. */
export function createFakeClock(startDate: Date = new Date('2026-04-01T09:00:00Z')): FakeClock {
  const listeners = new Set<() => void>();
  let elapsedMs = 0;

  return {
    getDate: () => new Date(startDate.getTime() + elapsedMs),
    getMonotonicMs: () => elapsedMs,
    advanceTime(durationMs) {
      const endMs = elapsedMs + durationMs;
      while (elapsedMs < endMs) {
        elapsedMs = Math.min(endMs, elapsedMs + TICK_INTERVAL_MS);
        [...listeners].forEach((listener) => listener());
      }
    },
    addTickListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Calls `callback` once `clock` has advanced by `delayMs`. Returns a function that cancels it. */
export function scheduleCallback(
  clock: FakeClock,
  delayMs: number,
  callback: () => void,
): Unsubscribe {
  const dueMs = clock.getMonotonicMs() + delayMs;
  const unsubscribe = clock.addTickListener(() => {
    if (clock.getMonotonicMs() >= dueMs) {
      unsubscribe();
      callback();
    }
  });
  return unsubscribe;
}
