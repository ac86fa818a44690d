import type { ViewStyle } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATION_MS } from '@/theme/metrics';

const ACTIVATION_DISTANCE = 8;
const DRAGGED_SCALE = 1.1;
const TIMING = { duration: DURATION_MS.transition };

/** Positions are in slots, and fractional while a tile moves. */
export interface Drag {
  itemId: string;
  position: number;
  /** The ids of the other tiles, in their order when the drag began. */
  otherIds: string[];
}

export interface TileDragOptions {
  itemId: string;
  itemIds: string[];
  /** Tile width plus the gap. */
  slotWidth: number;
  /** Shared by all tiles. The strip resets it after rendering the new order. */
  drag: SharedValue<Drag | null>;
  onMove(targetIndex: number): void;
}

function getSlotIndex(drag: Drag, itemId: string): number {
  'worklet';
  const otherIndex = drag.otherIds.indexOf(itemId);
  return otherIndex < Math.round(drag.position) ? otherIndex : otherIndex + 1;
}

/** Positions a tile in its slot, moves it with a horizontal drag, and shifts it for another's. */
export function useTileDrag({ itemId, itemIds, slotWidth, drag, onMove }: TileDragOptions): {
  gesture: PanGesture;
  animatedStyle: AnimatedStyle<ViewStyle>;
} {
  const index = itemIds.indexOf(itemId);
  const otherIds = itemIds.filter((id) => id !== itemId);

  function getPosition(translationX: number): number {
    'worklet';
    return clamp(index + translationX / slotWidth, 0, otherIds.length);
  }

  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      drag.set({ itemId, position: getPosition(translationX), otherIds });
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      const targetIndex = Math.round(getPosition(translationX));
      if (canceled || targetIndex === index) drag.set(null);
      else scheduleOnRN(onMove, targetIndex);
    },
  });

  const animatedStyle = useAnimatedStyle(() => {
    const currentDrag = drag.get();
    if (currentDrag?.itemId === itemId) {
      const translateX = currentDrag.position * slotWidth;
      return { zIndex: 1, transform: [{ translateX }, { scale: DRAGGED_SCALE }] };
    }
    const slotIndex = currentDrag ? getSlotIndex(currentDrag, itemId) : index;
    const translateX = withTiming(slotIndex * slotWidth, TIMING);
    return { zIndex: 0, transform: [{ translateX }, { scale: withTiming(1, TIMING) }] };
  });

  return { gesture, animatedStyle };
}
