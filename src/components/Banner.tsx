import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { STATUS_TONE_COLORS, type StatusTone } from './statusTones';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const MAX_TEXT_SCALE = 1.5;
/** Below this message width the action moves to its own line. */
const MIN_MESSAGE_WIDTH = 170;

export interface BannerProps {
  tone: StatusTone;
  message: string;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
}

/** A message that stays until its cause is gone or it is dismissed. Announced when it appears. */
export function Banner({ tone, message, action, onDismiss }: BannerProps): ReactElement {
  const { t } = useTranslation();
  const { fill, label: color } = STATUS_TONE_COLORS[tone];
  const backgroundColor = useColors()[fill];
  useAnnouncement(message);
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <View style={styles.iconCell}>
        <Icon glyph={tone === 'warning' || tone === 'error' ? TriangleAlert : Info} color={color} />
      </View>
      <View style={[styles.content, !onDismiss && styles.trailingPadding]}>
        <AppText variant="label" color={color} maxScale={MAX_TEXT_SCALE} style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText
              variant="button"
              color={color}
              maxScale={MAX_TEXT_SCALE}
              style={styles.actionLabel}
            >
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <Touchable aria-label={t('common.close')} onPress={onDismiss} style={styles.iconCell}>
          <Icon glyph={X} color={color} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'flex-start', borderRadius: RADIUS.button },
  iconCell: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: {
    flex: 1,
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.lg,
  },
  trailingPadding: { paddingRight: SPACING.xl },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_MESSAGE_WIDTH },
  action: {
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    flexShrink: 1,
    marginVertical: -SPACING.lg,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
