export const OPERATION_NAMES = [
  'readFile',
  'writeFile',
  'startCapture',
  'stopCapture',
  'shareEpub',
] as const;

export type OperationName = (typeof OPERATION_NAMES)[number];

/** Suspends service calls, so that a test can inspect a transient state without a race. */
export interface OperationGate {
  /** Suspends the calls of `name` that follow the next `allowedCallCount` calls. */
  holdOperation(name: OperationName, allowedCallCount?: number): void;
  releaseOperation(name: OperationName): void;
  /** Awaited by a stand-in before it performs the operation. */
  waitUntilReleased(name: OperationName): Promise<void>;
}

interface Hold {
  allowedCallCount: number;
  resumeCallbacks: (() => void)[];
}

export function createOperationGate(): OperationGate {
  const holds = new Map<OperationName, Hold>();

  return {
    holdOperation(name, allowedCallCount = 0) {
      const resumeCallbacks = holds.get(name)?.resumeCallbacks ?? [];
      holds.set(name, { allowedCallCount, resumeCallbacks });
    },
    releaseOperation(name) {
      holds.get(name)?.resumeCallbacks.forEach((resume) => resume());
      holds.delete(name);
    },
    async waitUntilReleased(name) {
      const hold = holds.get(name);
      if (!hold) return;
      if (hold.allowedCallCount > 0) {
        hold.allowedCallCount -= 1;
        return;
      }
      await new Promise<void>((resolve) => hold.resumeCallbacks.push(resolve));
    },
  };
}
