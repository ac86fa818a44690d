import { EventEmitter } from 'node:events';

import type { AppStateStatus, KeyboardMetrics } from 'react-native';

import type { PlatformName } from '@/services/system';

function createEventSource() {
  const emitter = new EventEmitter();
  return {
    emitEvent: (name: string, event?: unknown) => emitter.emit(name, event),
    addListener<Event>(name: string, listener: (event: Event) => void) {
      emitter.on(name, listener);
      return { remove: () => emitter.off(name, listener) };
    },
  };
}

export function createFakeAppState() {
  const { addListener, emitEvent } = createEventSource();
  return {
    currentState: 'active' as AppStateStatus,
    addEventListener: addListener,
    setStatus(status: AppStateStatus) {
      this.currentState = status;
      emitEvent('change', status);
    },
  };
}

export function createFakeDimensions(height: number) {
  const { addListener, emitEvent } = createEventSource();
  return {
    get: () => ({ height }),
    addEventListener: addListener,
    setWindowHeight(newHeight: number) {
      height = newHeight;
      emitEvent('change');
    },
  };
}

/** Android sends no `keyboardWill…` events. */
export function createFakeKeyboard(platform: PlatformName) {
  const { addListener, emitEvent } = createEventSource();
  let metrics: KeyboardMetrics | undefined;
  return {
    addListener,
    metrics: () => metrics,
    showKeyboard(frame: { screenY: number; height: number }) {
      const endCoordinates = { screenX: 0, width: 390, ...frame };
      if (platform === 'ios') emitEvent('keyboardWillShow', { endCoordinates });
      metrics = endCoordinates;
      emitEvent('keyboardDidShow', { endCoordinates });
    },
    hideKeyboard() {
      const event = { endCoordinates: metrics };
      if (platform === 'ios') emitEvent('keyboardWillHide', event);
      metrics = undefined;
      emitEvent('keyboardDidHide', event);
    },
  };
}
