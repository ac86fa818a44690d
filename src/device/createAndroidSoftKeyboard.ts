import type { KeyboardMetrics } from 'react-native';
import type { StoreApi } from 'zustand/vanilla';

import type { SoftKeyboard } from '@/services/system';

import type { KeyboardLibrary } from './KeyboardLibrary';

/**
 * React Native subtracts the navigation bar from the keyboard height. An edge-to-edge window extends
 * under that bar, so the bottom safe-area inset is added again.
 */
export function createAndroidSoftKeyboard(
  keyboard: KeyboardLibrary,
  bottomInsetStore: StoreApi<number>,
): SoftKeyboard {
  return {
    addHeightListener(listener) {
      function reportFrame(frame: KeyboardMetrics | undefined): void {
        listener(frame ? Math.max(0, frame.height + bottomInsetStore.getState()) : 0);
      }

      const subscriptions = [
        keyboard.addListener('keyboardDidShow', (event) => reportFrame(event.endCoordinates)),
        keyboard.addListener('keyboardDidHide', () => reportFrame(undefined)),
        { remove: bottomInsetStore.subscribe(() => reportFrame(keyboard.metrics())) },
      ];
      reportFrame(keyboard.metrics());
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
