import type { AppLifecycle, LifecycleState } from '@/services/system';

interface FakeAppLifecycle extends AppLifecycle {
  /** Notifies the listeners when `state` differs from the current state. */
  setState(state: LifecycleState): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const listeners = new Set<(state: LifecycleState) => void>();
  let currentState: LifecycleState = 'foreground';

  return {
    addStateListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setState(state) {
      if (state !== currentState) {
        currentState = state;
        [...listeners].forEach((listener) => listener(state));
      }
    },
  };
}
