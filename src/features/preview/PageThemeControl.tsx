import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/SegmentedControl';
import type { PageThemeName } from '@/epub/preview/pageThemes';
import { SIZE, SPACING } from '@/theme/metrics';

const THEME_NAMES: PageThemeName[] = ['white', 'sepia', 'dark'];

interface PageThemeControlProps {
  isInBar: boolean;
  value: PageThemeName;
  onChange(themeName: PageThemeName): void;
}

/** Selects among the page colours that reading apps offer. */
export function PageThemeControl({
  isInBar,
  ...controlProps
}: PageThemeControlProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={isInBar ? styles.inBar : styles.belowBar}>
      <SegmentedControl
        label={t('build.pageTheme.label')}
        options={THEME_NAMES.map((value) => ({ value, label: t(`build.pageTheme.${value}`) }))}
        {...controlProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  inBar: { flex: 2 },
  belowBar: {
    width: '100%',
    maxWidth: SIZE.contentWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.lg,
  },
});
