import { useMemo, type ComponentType, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { DisplayStore } from '../previewHost';

export function createSafeAreaProvider(display: DisplayStore): ComponentType<PropsWithChildren> {
  return function SafeAreaProvider({ children }): ReactNode {
    const [top, right, bottom, left] = useStore(display, (settings) => settings.insets);
    const { width, height } = useWindowDimensions();
    const insets = useMemo(() => ({ top, right, bottom, left }), [top, right, bottom, left]);
    const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);

    return (
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    );
  };
}
