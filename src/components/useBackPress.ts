import { useNavigation, type ParamListBase } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect, useRef } from 'react';

import { useServices } from '@/state/AppContext';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Returns a press handler that calls `onBack` once for a double tap. The second tap reaches either
 * the screen that is leaving or, at the same position, the Back button of the one that is appearing.
 */
export function useBackPress(onBack: () => void): () => void {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const { clock } = useServices();
  const transitionStartMsRef = useRef(-Infinity);

  useEffect(
    () =>
      navigation.addListener('transitionStart', () => {
        transitionStartMsRef.current = clock.getMonotonicMs();
      }),
    [clock, navigation],
  );

  return () => {
    const elapsedMs = clock.getMonotonicMs() - transitionStartMsRef.current;
    if (navigation.isFocused() && elapsedMs >= DOUBLE_TAP_INTERVAL_MS) onBack();
  };
}
