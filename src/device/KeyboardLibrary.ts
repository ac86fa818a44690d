import type { KeyboardEventName, KeyboardMetrics, NativeEventSubscription } from 'react-native';

/** The part of React Native's Keyboard that the adapters call. */
export interface KeyboardLibrary {
  /** Undefined while the keyboard is hidden. */
  metrics(): KeyboardMetrics | undefined;
  addListener(
    eventName: KeyboardEventName,
    listener: (event: { endCoordinates: KeyboardMetrics }) => void,
  ): NativeEventSubscription;
}
