import { render } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore } from 'zustand/vanilla';

import { createDeviceSafeAreaProvider } from '@/device/createDeviceSafeAreaProvider';

const INSETS = { top: 24, right: 0, bottom: 48, left: 0 };

function SafeAreaProvider({ children }: PropsWithChildren) {
  return <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>;
}

test('copies the bottom inset into the store', () => {
  const bottomInsetStore = createStore(() => 0);
  const Provider = createDeviceSafeAreaProvider(
    { SafeAreaProvider, useSafeAreaInsets },
    bottomInsetStore,
  );

  render(<Provider />);

  expect(bottomInsetStore.getState()).toBe(48);
});
