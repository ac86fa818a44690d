import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar } from '@/components/AppBar';
import { BarButton } from '@/components/BarButton';
import { BookLoader } from '@/components/BookLoader';
import { Screen } from '@/components/Screen';
import type { BookDocument } from '@/domain/book';
import { BuildSheet } from '@/features/build/BuildSheet';
import { useBuildFlow } from '@/features/build/useBuildFlow';
import { useShareIcon } from '@/features/build/useShareIcon';
import { BookPreview } from '@/features/preview/BookPreview';
import { usePreviewPlayback } from '@/features/preview/usePreviewPlayback';
import type { ScreenProps } from '@/routes';

export function PreviewScreen({ navigation, route }: ScreenProps<'Preview'>): ReactElement {
  return (
    <BookLoader bookId={route.params.bookId}>
      {(document) => <LoadedPreview document={document} onBack={navigation.goBack} />}
    </BookLoader>
  );
}

function LoadedPreview({
  document,
  onBack,
}: {
  document: BookDocument;
  onBack(): void;
}): ReactElement {
  const { t } = useTranslation();
  const shareIcon = useShareIcon();
  const buildFlow = useBuildFlow(document);
  const { pageRef, pausePlayback } = usePreviewPlayback();

  function showReadingApps(): void {
    pausePlayback();
    buildFlow.sheet.openModal({ name: 'readingApps', onDone: buildFlow.sheet.closeModal });
  }

  function shareBook(): void {
    pausePlayback();
    buildFlow.requestShare();
  }

  return (
    <Screen>
      <AppBar title={t('build.preview')} onBack={onBack}>
        <BarButton
          label={t('build.readingApps.heading')}
          icon={CircleQuestionMark}
          isIconOnly
          onPress={showReadingApps}
        />
        <BarButton
          label={t('build.share')}
          icon={shareIcon}
          isIconOnly
          variant="primary"
          onPress={shareBook}
        />
      </AppBar>
      <BookPreview bookId={document.book.id} pageRef={pageRef} />
      <BuildSheet document={document} flow={buildFlow} />
    </Screen>
  );
}
