import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useRecordingContext } from '@/features/recording/RecordingContext';
import { runAfterPaintDelay } from '@/page/runAfterPaintDelay';
import { useWindowLayout } from '@/responsive/useWindowLayout';
import { delayNextLevel } from '@/state/recording/levelStore';
import { RADIUS, SPACING } from '@/theme/metrics';
import { BAR_FONT_SCALE } from '@/theme/typography';
import { useColors } from '@/theme/useTheme';

import { TransportTouchable } from './TransportTouchable';

const REGULAR_DIAMETERS = { record: 76, other: 52 };
const SMALL_DIAMETERS = { record: 64, other: 44 };
/** Wider than the button's column, so that a long label can extend under a short neighbour's. */
const LABEL_WIDTH = 76;

interface TransportButtonProps {
  label: string;
  icon: LucideIcon;
  isIconFilled?: boolean;
  /** `danger` is the Record button, which is also the large one. */
  fill?: 'track' | 'accent' | 'danger';
  isEnabled: boolean;
  onPress(): void;
}

export const TransportButton = memo(function TransportButton({
  label,
  icon,
  isIconFilled,
  fill = 'track',
  isEnabled,
  onPress,
}: TransportButtonProps): ReactElement {
  const backgroundColor = useColors()[fill];
  const { store, pageRef } = useRecordingContext();
  const { isNarrow, isRegular, isShort } = useWindowLayout();
  const diameters = isNarrow || isShort ? SMALL_DIAMETERS : REGULAR_DIAMETERS;
  const isRecord = fill === 'danger';
  const diameter = isRecord ? diameters.record : diameters.other;
  const maxLabelScale = isRegular ? BAR_FONT_SCALE : 1;

  function handlePress(): void {
    onPress();
    runAfterPaintDelay(() => pageRef.current?.requestFocus());
  }

  return (
    <TransportTouchable
      label={label}
      isDisabled={!isEnabled}
      onPressIn={() => delayNextLevel(store.getState().levelStore)}
      onPress={handlePress}
      style={[styles.button, { width: diameter }]}
    >
      <View style={[styles.centered, { height: diameters.record }]}>
        <View
          style={[
            styles.centered,
            styles.circle,
            { width: diameter, height: diameter, backgroundColor },
          ]}
        >
          <Icon
            glyph={icon}
            color={fill === 'track' ? 'text' : 'onFill'}
            size={isRecord ? 'feature' : 'medium'}
            isFilled={isIconFilled}
          />
        </View>
      </View>
      <View style={[styles.label, { width: LABEL_WIDTH * maxLabelScale }]}>
        <AppText variant="controlLabel" maxScale={maxLabelScale} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </TransportTouchable>
  );
});

const styles = StyleSheet.create({
  button: { flexGrow: 1, alignItems: 'center', gap: SPACING.xs },
  centered: { alignItems: 'center', justifyContent: 'center' },
  circle: { borderRadius: RADIUS.pill },
  label: { alignItems: 'center', pointerEvents: 'none' },
});
