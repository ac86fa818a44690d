import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { useRecordingState } from '@/features/recording/RecordingContext';
import { useColors } from '@/theme/useTheme';

const BAR_WIDTH = 3;
const BAR_PITCH = 5;
const METER_HEIGHT = 22;

function getBarPath(level: number, index: number): string {
  const length = Math.max(0.1, level * (METER_HEIGHT - BAR_WIDTH));
  return `M${(index + 0.5) * BAR_PITCH} ${(METER_HEIGHT - length) / 2}v${length}`;
}

/** Recent input levels as one path, so an update changes one attribute. */
export function LevelMeter(): ReactElement {
  const colors = useColors();
  const levelStore = useRecordingState((state) => state.levelStore);
  const levels = useStore(levelStore, (state) => state.levels);
  return (
    <View aria-hidden>
      <Svg width={levels.length * BAR_PITCH} height={METER_HEIGHT}>
        <Path
          d={levels.map(getBarPath).join('')}
          stroke={colors.danger}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
