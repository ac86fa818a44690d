import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { BookDocument } from '@/domain/book';
import { useShowToast, useStores } from '@/state/AppContext';

import { AppBar } from './AppBar';
import { ErrorView } from './ErrorView';
import { LoadingView } from './LoadingView';
import { Screen } from './Screen';

interface BookLoaderProps {
  bookId: string;
  /** Receives the saved document, and again after every save. */
  children(document: BookDocument): ReactElement;
}

/** Opens a book, and shows a whole loading or error screen until its document is available. */
export function BookLoader({ bookId, children }: BookLoaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { library } = useStores();
  const showToast = useShowToast();
  const document = useStore(library, (state) => state.documents[bookId]);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    async function openBook(): Promise<void> {
      const result = await library.getState().openBook(bookId);
      if (result.outcome === 'failed') setHasFailed(true);
      else if (result.isRestored) showToast({ message: t('common.restored') });
    }
    if (!hasFailed) void openBook();
  }, [bookId, hasFailed, library, showToast, t]);

  if (document) return children(document);
  return (
    <Screen>
      <AppBar onBack={navigation.goBack} />
      {hasFailed ? (
        <ErrorView
          heading={t('common.openFailed.heading')}
          message={t('common.openFailed.message')}
          onRetry={() => setHasFailed(false)}
        />
      ) : (
        <LoadingView />
      )}
    </Screen>
  );
}
