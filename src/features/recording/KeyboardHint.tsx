import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RADIUS, SIZE, SPACING } from '@/theme/metrics';
import { BAR_FONT_SCALE } from '@/theme/typography';
import { createStylesHook } from '@/theme/useTheme';

const SHORTCUTS = [
  { action: 'record', keyNames: ['Space'] },
  { action: 'stop', keyNames: ['Return'] },
  { action: 'play', keyNames: ['Tab', '1'] },
] as const;

export function KeyboardHint(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible style={styles.hint}>
      {SHORTCUTS.map(({ action, keyNames }) => (
        <View key={action} style={styles.shortcut}>
          {keyNames.map((keyName) => (
            <View key={keyName} style={styles.keyCap}>
              <AppText variant="count" color="secondaryText" maxScale={BAR_FONT_SCALE}>
                {keyName}
              </AppText>
            </View>
          ))}
          <AppText variant="controlLabel" color="secondaryText" maxScale={BAR_FONT_SCALE}>
            {t(`recording.transport.${action}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  hint: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.xs,
    padding: SPACING.md,
  },
  shortcut: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  keyCap: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderWidth: SIZE.border,
    borderColor: colors.border,
    borderRadius: RADIUS.thumbnail,
    backgroundColor: colors.recessed,
  },
}));
