import { useEffect, useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LocalPage } from '@/components/LocalPage';
import { SegmentedControl } from '@/components/SegmentedControl';
import { createThemeScript, PAGE_THEMES, type PageThemeName } from '@/epub/preview/pageThemes';
import type { WebPageHandle } from '@/services/views';
import { useServices } from '@/state/AppContext';
import { SIZE, SPACING } from '@/theme/metrics';
import { useScheme } from '@/theme/useTheme';

import { usePreviewRenderer } from './usePreviewRenderer';

const THEME_NAMES: PageThemeName[] = ['white', 'sepia', 'dark'];

interface BookPreviewProps {
  bookId: string;
  pageRef: RefObject<WebPageHandle | null>;
}

/** The built page with its own player, in the page colours that reading apps offer. */
export function BookPreview({ bookId, pageRef }: BookPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { keepAwake } = useServices();
  const [initialThemeName] = useState<PageThemeName>(useScheme() === 'dark' ? 'dark' : 'white');
  const [themeName, setThemeName] = useState(initialThemeName);
  const renderHtml = usePreviewRenderer(bookId, initialThemeName);

  useEffect(() => {
    keepAwake.setEnabled(true);
    return () => keepAwake.setEnabled(false);
  }, [keepAwake]);

  function applyTheme(nextThemeName: PageThemeName): void {
    setThemeName(nextThemeName);
    pageRef.current?.runScript(createThemeScript(nextThemeName));
  }

  return (
    <>
      <View style={styles.themeControl}>
        <SegmentedControl
          label={t('build.pageTheme.label')}
          options={THEME_NAMES.map((value) => ({ value, label: t(`build.pageTheme.${value}`) }))}
          value={themeName}
          onChange={applyTheme}
        />
      </View>
      <LocalPage
        ref={pageRef}
        renderHtml={renderHtml}
        backgroundColor={PAGE_THEMES[themeName].backgroundColor}
        accessibilityLabel={t('build.previewPage')}
        // The page posts one message after each load, which starts in the initial theme.
        onMessage={() => applyTheme(themeName)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  themeControl: {
    width: '100%',
    maxWidth: SIZE.contentWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.lg,
  },
});
