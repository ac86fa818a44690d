import type { AppStateStatus, NativeEventSubscription } from 'react-native';

import type { AppLifecycle, LifecycleState } from '@/services/system';

interface AppStateLibrary {
  readonly currentState: AppStateStatus;
  addEventListener(
    type: 'change',
    listener: (status: AppStateStatus) => void,
  ): NativeEventSubscription;
}

export function createDeviceAppLifecycle(appState: AppStateLibrary): AppLifecycle {
  return {
    addStateListener(listener) {
      let previousState = getLifecycleState(appState.currentState);
      const subscription = appState.addEventListener('change', (status) => {
        const state = getLifecycleState(status);
        if (state === previousState) return;
        previousState = state;
        listener(state);
      });
      return () => subscription.remove();
    },
  };
}

/** iOS reports `inactive` under Control Center and system dialogs, where recording continues. */
function getLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'background' ? 'background' : 'foreground';
}
