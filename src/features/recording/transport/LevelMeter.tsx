import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { useRecordingState } from '@/features/recording/RecordingContext';
import { LEVEL_HISTORY_LENGTH, type LevelStore } from '@/state/recording/levelStore';
import { useColors } from '@/theme/useTheme';

const BAR_WIDTH = 3;
const BAR_PITCH = 5;
const METER_SIZE = { width: LEVEL_HISTORY_LENGTH * BAR_PITCH, height: 22 };

/** Recent input levels. The drawing is outside the flex layout, so an update lays out nothing else. */
export function LevelMeter(): ReactElement {
  const colors = useColors();
  const levelStore = useRecordingState((state) => state.levelStore);
  return (
    <View aria-hidden style={METER_SIZE}>
      <Svg {...METER_SIZE} style={StyleSheet.absoluteFill}>
        <LevelBars levelStore={levelStore} color={colors.danger} />
      </Svg>
    </View>
  );
}

/** All bars are one path, so an update changes one attribute. */
function LevelBars({ levelStore, color }: { levelStore: LevelStore; color: string }): ReactElement {
  const path = useStore(levelStore, (state) => state.levels.map(getBarPath).join(''));
  return <Path d={path} stroke={color} strokeWidth={BAR_WIDTH} strokeLinecap="round" />;
}

function getBarPath(level: number, index: number): string {
  const length = Math.max(0.1, level * (METER_SIZE.height - BAR_WIDTH));
  return `M${(index + 0.5) * BAR_PITCH} ${(METER_SIZE.height - length) / 2}v${length}`;
}
