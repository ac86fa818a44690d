import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { MessagePanel } from '@/components/MessagePanel';
import { ProgressBar } from '@/components/ProgressBar';
import type { BookDocument } from '@/domain/book';
import { useStores } from '@/state/AppContext';
import { SPACING } from '@/theme/metrics';

import { BuildCover } from './BuildCover';

export function BuildProgress({ document }: { document: BookDocument }): ReactElement {
  const { t } = useTranslation();
  const bookId = document.book.id;
  const { progressByBookId, cancelBuild } = useStore(useStores().build);
  const fraction = progressByBookId[bookId] ?? 0;
  return (
    <>
      <BuildCover document={document} isFinished={false} />
      <MessagePanel
        heading={t('build.building')}
        actions={[
          { label: t('common.cancel'), variant: 'secondary', onPress: () => cancelBuild(bookId) },
        ]}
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
