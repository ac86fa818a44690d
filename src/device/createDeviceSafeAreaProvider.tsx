import { type ComponentType, type PropsWithChildren, useEffect } from 'react';
import type { StoreApi } from 'zustand/vanilla';

interface SafeAreaLibrary {
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  useSafeAreaInsets(): { bottom: number };
}

/** Returns the library's provider, extended to copy the bottom inset into `bottomInsetStore`. */
export function createDeviceSafeAreaProvider(
  { SafeAreaProvider, useSafeAreaInsets }: SafeAreaLibrary,
  bottomInsetStore: StoreApi<number>,
): ComponentType<PropsWithChildren> {
  function BottomInsetObserver(): null {
    const { bottom } = useSafeAreaInsets();
    useEffect(() => bottomInsetStore.setState(bottom), [bottom]);
    return null;
  }

  return function DeviceSafeAreaProvider({ children }) {
    return (
      <SafeAreaProvider>
        <BottomInsetObserver />
        {children}
      </SafeAreaProvider>
    );
  };
}
