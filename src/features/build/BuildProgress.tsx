import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { MessagePanel } from '@/components/MessagePanel';
import { ProgressBar } from '@/components/ProgressBar';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useKeepAwake } from '@/components/useKeepAwake';
import type { BookDocument } from '@/domain/book';
import { useStores } from '@/state/AppContext';
import { SPACING } from '@/theme/metrics';

import { BuildCover } from './BuildCover';

interface BuildProgressProps {
  document: BookDocument;
  onCancel(): void;
}

export function BuildProgress({ document, onCancel }: BuildProgressProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('build.building'));
  useKeepAwake(true);

  // The last value stays on screen while the sheet slides out after a cancellation.
  const progress = useStore(useStores().build, (state) => state.progressByBookId[document.book.id]);
  const [fraction, setFraction] = useState(0);
  if (progress !== undefined && progress !== fraction) setFraction(progress);

  return (
    <>
      <BuildCover document={document} isFinished={false} />
      <MessagePanel
        heading={t('build.building')}
        actions={[{ label: t('common.cancel'), variant: 'secondary', onPress: onCancel }]}
      >
        <ProgressBar label={t('build.building')} fraction={fraction} style={styles.bar} />
        <AppText aria-hidden variant="count" color="secondaryText" style={styles.percentage}>
          {`${Math.floor(fraction * 100)}%`}
        </AppText>
      </MessagePanel>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { height: SPACING.md, marginTop: SPACING.md },
  percentage: { textAlign: 'center' },
});
