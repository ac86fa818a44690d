import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

import { AppText } from './AppText';
import { STATUS_TONE_COLORS, type StatusTone } from './statusTones';

const MAX_LABEL_SCALE = 1.5;

export function Badge({ label, tone }: { label: string; tone: StatusTone }): ReactElement {
  const toneColors = STATUS_TONE_COLORS[tone];
  const backgroundColor = useColors()[toneColors.fill];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText variant="count" color={toneColors.label} maxScale={MAX_LABEL_SCALE}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xxs, borderRadius: RADIUS.pill },
});
