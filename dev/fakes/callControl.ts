import { scheduleCallback, type FakeClock } from './fakeClock';

/** Injects a fault into the next call of one method of a fake. */
export interface CallControl {
  failNextCall(): void;
  /** `durationMs` is measured on the fake clock. */
  delayNextCall(durationMs: number): void;
  /** Awaited by the fake at the start of the method: applies and clears the pending faults. */
  applyFaults(): Promise<void>;
}

export function createCallControl(clock: FakeClock, methodName: string): CallControl {
  let faults = { delayMs: 0, shouldFail: false };

  return {
    failNextCall() {
      faults.shouldFail = true;
    },
    delayNextCall(durationMs) {
      faults.delayMs = durationMs;
    },
    async applyFaults() {
      const { delayMs, shouldFail } = faults;
      faults = { delayMs: 0, shouldFail: false };
      if (delayMs > 0) {
        await new Promise<void>((resolve) => scheduleCallback(clock, delayMs, resolve));
      }
      if (shouldFail) {
        throw new Error(`${methodName} failed because failNextCall was set`);
      }
    },
  };
}
