import { useEffect, useMemo, useState } from 'react';
import { Animated, PanResponder, type GestureResponderHandlers } from 'react-native';

import { DURATION_MS } from '@/theme/metrics';

const CLOSE_DISTANCE = 80;
/** In points per millisecond. */
const CLOSE_VELOCITY = 0.8;

interface SheetDrag {
  translateY: Animated.Value;
  panHandlers: GestureResponderHandlers;
}

/** Moves a sheet with a downward drag, and calls `onClose` after a long or fast one. */
export function useSheetDrag(isVisible: boolean, onClose: () => void): SheetDrag {
  const [translateY] = useState(() => new Animated.Value(0));

  // A closing sheet slides out from where it was released, so the return animation is stopped.
  useEffect(() => {
    if (isVisible) translateY.setValue(0);
    else translateY.stopAnimation();
  }, [isVisible, translateY]);

  const { panHandlers } = useMemo(() => {
    const returnAnimation = Animated.timing(translateY, {
      toValue: 0,
      duration: DURATION_MS.transition,
      useNativeDriver: false,
    });
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_event, { dy }) => translateY.setValue(Math.max(0, dy)),
      onPanResponderEnd: (_event, { dy, vy }) => {
        returnAnimation.start();
        if (dy > CLOSE_DISTANCE || vy > CLOSE_VELOCITY) onClose();
      },
    });
  }, [onClose, translateY]);

  return { translateY, panHandlers };
}
