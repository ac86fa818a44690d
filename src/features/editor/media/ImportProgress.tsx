import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useScrollTarget } from '@/components/FormScrollView';
import { ProgressBar } from '@/components/ProgressBar';
import { useEditor } from '@/features/editor/EditorContext';
import { SPACING } from '@/theme/metrics';

/** Mounted for the length of an import. It hides the keyboard and scrolls itself into view. */
export function ImportProgress(): ReactElement {
  const { t } = useTranslation();
  const fraction = useEditor((state) => state.importProgress ?? 1);
  const viewRef = useRef<View>(null);
  const setScrollTarget = useScrollTarget();

  useEffect(() => {
    Keyboard.dismiss();
    setScrollTarget(viewRef);
    return () => setScrollTarget(null);
  }, [setScrollTarget]);

  return (
    <View ref={viewRef} style={styles.progress}>
      <AppText variant="secondary" color="secondaryText" aria-hidden>
        {t('editor.media.importing')}
      </AppText>
      <ProgressBar label={t('editor.media.importing')} fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { width: '100%', gap: SPACING.sm },
});
