import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZE, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Badge } from './Badge';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;
const MAX_LABEL_SCALE = 1.4;

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; badge?: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.badge ? `${option.label} (${option.badge})` : option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color={isSelected ? 'onFill' : 'text'}
                maxScale={MAX_LABEL_SCALE}
              >
                {option.label}
              </AppText>
              {option.badge && <Badge label={option.badge} tone="warning" />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: {
    flexDirection: 'row',
    borderWidth: SIZE.border,
    borderColor: colors.border,
    borderRadius: RADIUS.field,
    backgroundColor: colors.recessed,
  },
  target: { flex: 1, minHeight: SIZE.touchTarget, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.field - SEGMENT_INSET,
  },
  selected: { backgroundColor: colors.accent },
}));
