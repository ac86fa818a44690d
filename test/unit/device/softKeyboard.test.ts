import { createStore } from 'zustand/vanilla';

import { createAndroidSoftKeyboard } from '@/device/createAndroidSoftKeyboard';
import { createIosSoftKeyboard } from '@/device/createIosSoftKeyboard';
import type { PlatformName } from '@/services/system';

import {
  createFakeDimensions,
  createFakeKeyboard,
} from '../../support/nativeLibraries/fakeReactNativeModules';
import { PLATFORMS } from '../../support/nativeLibraries/platforms';

/** How each platform reports a keyboard that covers 300 of an 800-high window with a bar of 48. */
const DOCKED_FRAMES = {
  ios: { screenY: 500, height: 300 },
  android: { screenY: 500, height: 252 },
};

function setUpKeyboard(platform: PlatformName) {
  const keyboard = createFakeKeyboard(platform);
  const dimensions = createFakeDimensions(800);
  const bottomInsetStore = createStore(() => 48);
  const softKeyboard =
    platform === 'ios'
      ? createIosSoftKeyboard(keyboard, dimensions)
      : createAndroidSoftKeyboard(keyboard, bottomInsetStore);
  const onHeight = jest.fn();
  const unsubscribe = softKeyboard.addHeightListener(onHeight);
  return { keyboard, dimensions, bottomInsetStore, softKeyboard, onHeight, unsubscribe };
}

describe.each(PLATFORMS)('on %s', (platform) => {
  test('reports the height from the bottom edge of the window', () => {
    const { keyboard, onHeight } = setUpKeyboard(platform);

    keyboard.showKeyboard(DOCKED_FRAMES[platform]);

    expect(onHeight).toHaveBeenLastCalledWith(300);
  });

  test('reports 0 when the keyboard hides', () => {
    const { keyboard, onHeight } = setUpKeyboard(platform);
    keyboard.showKeyboard(DOCKED_FRAMES[platform]);

    keyboard.hideKeyboard();

    expect(onHeight).toHaveBeenLastCalledWith(0);
  });

  test('reports an open keyboard to a new listener', () => {
    const { keyboard, softKeyboard } = setUpKeyboard(platform);
    keyboard.showKeyboard(DOCKED_FRAMES[platform]);
    const onHeight = jest.fn();

    softKeyboard.addHeightListener(onHeight);

    expect(onHeight).toHaveBeenLastCalledWith(300);
  });

  test('reports nothing after unsubscribing', () => {
    const { keyboard, onHeight, unsubscribe } = setUpKeyboard(platform);

    unsubscribe();
    keyboard.showKeyboard(DOCKED_FRAMES[platform]);

    expect(onHeight).not.toHaveBeenCalledWith(300);
  });
});

test('reports 0 for a floating iPad keyboard', () => {
  const { keyboard, onHeight } = setUpKeyboard('ios');
  keyboard.showKeyboard(DOCKED_FRAMES.ios);

  keyboard.showKeyboard({ screenY: 200, height: 260 });

  expect(onHeight).toHaveBeenLastCalledWith(0);
});

test('reports only the overlap after an iPad window is resized', () => {
  const { keyboard, dimensions, onHeight } = setUpKeyboard('ios');
  keyboard.showKeyboard(DOCKED_FRAMES.ios);

  dimensions.setWindowHeight(620);

  expect(onHeight).toHaveBeenLastCalledWith(120);
});

test('follows the Android navigation bar when it moves to the side', () => {
  const { keyboard, bottomInsetStore, onHeight } = setUpKeyboard('android');

  keyboard.showKeyboard({ screenY: 190, height: 200 });
  bottomInsetStore.setState(0);

  expect(onHeight).toHaveBeenLastCalledWith(200);
});
