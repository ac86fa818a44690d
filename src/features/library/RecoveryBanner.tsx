import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { useWindowLayout } from '@/responsive/useWindowLayout';
import { useStores } from '@/state/AppContext';
import { SPACING } from '@/theme/metrics';

/** Reports what start-up recovered from captures that the previous process left unsaved. */
export function RecoveryBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { sideMargin } = useWindowLayout();
  const { recoveredPhraseCount, failedBookCount, dismissRecoveryResult } = useStore(
    useStores().startup,
  );
  if (recoveredPhraseCount === 0 && failedBookCount === 0) return null;
  return (
    <View style={[styles.banners, { paddingHorizontal: sideMargin }]}>
      {recoveredPhraseCount > 0 && (
        <Banner
          tone="success"
          message={t('library.recovered', { count: recoveredPhraseCount })}
          onDismiss={dismissRecoveryResult}
        />
      )}
      {failedBookCount > 0 && (
        <Banner
          tone="warning"
          message={t('library.recoveryFailed')}
          onDismiss={dismissRecoveryResult}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: SPACING.md, paddingBottom: SPACING.md },
});
