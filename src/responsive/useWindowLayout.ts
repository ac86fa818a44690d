import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;
const COMPACT_WIDTH = 600;
const TWO_PANE_WIDTH = 900;
const SHORT_HEIGHT = 480;
const COMPACT_SIDE_MARGIN = 20;
const REGULAR_SIDE_MARGIN = 28;

/** Classifies the window and not the device, so split screen gets the layout that fits. */
export interface WindowLayout {
  isNarrow: boolean;
  isCompact: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  /** Neither compact nor short: a tablet-sized window. */
  isRegular: boolean;
  hasTwoPanes: boolean;
  sideMargin: number;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const isCompact = width < COMPACT_WIDTH;
  const isShort = height < SHORT_HEIGHT;
  const isRegular = !isCompact && !isShort;
  return {
    isNarrow: width < NARROW_WIDTH,
    isCompact,
    isShort,
    isRegular,
    hasTwoPanes: width >= TWO_PANE_WIDTH && !isShort,
    sideMargin: isRegular ? REGULAR_SIDE_MARGIN : COMPACT_SIDE_MARGIN,
  };
}
