import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { MessagePanel } from '@/components/MessagePanel';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { BookDocument } from '@/domain/book';
import { formatDuration, formatFileSize } from '@/i18n/formatters';

import { BuildCover } from './BuildCover';
import { useShareIcon } from './useShareIcon';

interface BuildFinishedProps {
  document: BookDocument;
  onShare(): void;
  onPreview(): void;
  onShowReadingApps(): void;
}

export function BuildFinished({
  document,
  onShare,
  onPreview,
  onShowReadingApps,
}: BuildFinishedProps): ReactElement {
  const { t } = useTranslation();
  const shareIcon = useShareIcon();
  const { build, clips } = document;
  useAnnouncement(t('build.ready'));
  return (
    <>
      <BuildCover document={document} isFinished />
      <MessagePanel
        heading={t('build.ready')}
        actions={[
          { label: t('build.share'), icon: shareIcon, onPress: onShare },
          { label: t('build.preview'), icon: BookOpen, variant: 'secondary', onPress: onPreview },
          { label: t('build.readingApps.heading'), variant: 'link', onPress: onShowReadingApps },
        ]}
      >
        {build && (
          <AppText variant="count" color="secondaryText" style={styles.summary}>
            {[
              t('common.phraseCount', { count: clips.length }),
              formatDuration(build.durationMs),
              formatFileSize(build.byteLength),
            ].join(' · ')}
          </AppText>
        )}
      </MessagePanel>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { textAlign: 'center' },
});
