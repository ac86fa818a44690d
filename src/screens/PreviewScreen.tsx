import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppBar } from '@/components/AppBar';
import { BarButton } from '@/components/BarButton';
import { BookLoader } from '@/components/BookLoader';
import { LocalPage } from '@/components/LocalPage';
import { Screen } from '@/components/Screen';
import type { BookDocument } from '@/domain/book';
import { BuildSheet } from '@/features/build/BuildSheet';
import { useBuildFlow } from '@/features/build/useBuildFlow';
import { useShareIcon } from '@/features/build/useShareIcon';
import { PageThemeControl } from '@/features/preview/PageThemeControl';
import { usePreviewPage } from '@/features/preview/usePreviewPage';
import { useWindowLayout } from '@/responsive/useWindowLayout';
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
  const bottomInset = useSafeAreaInsets().bottom;
  const { isShort } = useWindowLayout();
  const { pageProps, themeName, applyTheme, pausePlayback } = usePreviewPage(document.book.id);
  const themeControl = (
    <PageThemeControl isInBar={isShort} value={themeName} onChange={applyTheme} />
  );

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
        {isShort && themeControl}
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
      {!isShort && themeControl}
      <LocalPage {...pageProps} />
      <View style={{ height: bottomInset, backgroundColor: pageProps.backgroundColor }} />
      <BuildSheet document={document} flow={buildFlow} />
    </Screen>
  );
}
