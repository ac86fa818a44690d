import type { KeyboardMetrics, NativeEventSubscription } from 'react-native';

import type { SoftKeyboard } from '@/services/system';

import type { KeyboardLibrary } from './KeyboardLibrary';

interface DimensionsLibrary {
  get(name: 'window'): { height: number };
  addEventListener(type: 'change', listener: () => void): NativeEventSubscription;
}

export function createIosSoftKeyboard(
  keyboard: KeyboardLibrary,
  dimensions: DimensionsLibrary,
): SoftKeyboard {
  return {
    addHeightListener(listener) {
      let currentFrame = keyboard.metrics();

      function reportFrame(frame: KeyboardMetrics | undefined): void {
        currentFrame = frame;
        listener(frame ? getCoveredHeight(frame, dimensions.get('window').height) : 0);
      }

      const subscriptions = [
        keyboard.addListener('keyboardWillShow', (event) => reportFrame(event.endCoordinates)),
        keyboard.addListener('keyboardWillHide', () => reportFrame(undefined)),
        // metrics() still has a frame between keyboardWillHide and keyboardDidHide.
        keyboard.addListener('keyboardDidHide', () => reportFrame(undefined)),
        dimensions.addEventListener('change', () => reportFrame(currentFrame)),
      ];
      reportFrame(currentFrame);
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}

/** `frame` is in window coordinates. It can extend below a small iPad window, or float above it. */
function getCoveredHeight(frame: KeyboardMetrics, windowHeight: number): number {
  const isFloating = Math.ceil(frame.screenY + frame.height) < windowHeight;
  return isFloating ? 0 : Math.max(0, windowHeight - frame.screenY);
}
