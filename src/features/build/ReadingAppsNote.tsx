import BookHeadphones from 'lucide-react-native/icons/book-headphones';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { useAnnouncement } from '@/components/useAnnouncement';
import { RADIUS, SIZE, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

const TOPICS = [
  { name: 'send', icon: Send },
  { name: 'bookPlayer', icon: CirclePlay },
  { name: 'readerPlayer', icon: BookHeadphones },
] as const;

export function ReadingAppsNote({ onDone }: { onDone(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(t('build.readingApps.heading'));
  return (
    <>
      <AppText role="heading" variant="heading" style={styles.heading}>
        {t('build.readingApps.heading')}
      </AppText>
      {TOPICS.map(({ name, icon }) => (
        <View key={name} accessible style={styles.topic}>
          <View style={styles.iconTile}>
            <Icon glyph={icon} color="accentText" />
          </View>
          <View style={styles.textColumn}>
            <AppText variant="rowTitle">{t(`build.readingApps.${name}.title`)}</AppText>
            <AppText variant="secondary" color="secondaryText">
              {t(`build.readingApps.${name}.text`)}
            </AppText>
          </View>
        </View>
      ))}
      <AppText variant="secondary" color="secondaryText">
        {t('build.readingApps.advice')}
      </AppText>
      <Button label={t('common.done')} variant="secondary" onPress={onDone} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  // Leaves room for the sheet's close button.
  heading: { paddingRight: SIZE.touchTarget },
  topic: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.lg },
  iconTile: {
    padding: SPACING.lg,
    borderRadius: RADIUS.field,
    backgroundColor: colors.selectedRow,
  },
  textColumn: { flex: 1, gap: SPACING.xxs },
}));
