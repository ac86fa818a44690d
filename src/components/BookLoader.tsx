import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { BookDocument } from '@/domain/book';
import { useShowToast, useStores } from '@/state/AppContext';
import type { BookFailure } from '@/state/library/libraryState';

import { AppBar } from './AppBar';
import { ErrorView } from './ErrorView';
import { LoadingView } from './LoadingView';
import { Screen } from './Screen';

const FAILURE_MESSAGE_KEYS = {
  damaged: 'library.unreadable.damaged',
  newerVersion: 'library.unreadable.newerVersion',
  missing: 'common.openFailed.message',
  storage: 'common.openFailed.message',
} as const;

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
  const [failureReason, setFailureReason] = useState<BookFailure['reason'] | null>(null);

  useEffect(() => {
    async function openBook(): Promise<void> {
      const result = await library.getState().openBook(bookId);
      if (result.outcome === 'failed') setFailureReason(result.reason);
      else if (result.isRestored) showToast({ message: t('common.restored') });
    }
    if (failureReason === null) void openBook();
  }, [bookId, failureReason, library, showToast, t]);

  if (document) return children(document);
  return (
    <Screen>
      <AppBar onBack={navigation.goBack} />
      {failureReason ? (
        <ErrorView
          heading={t('common.openFailed.heading')}
          message={t(FAILURE_MESSAGE_KEYS[failureReason])}
          onRetry={() => setFailureReason(null)}
        />
      ) : (
        <LoadingView />
      )}
    </Screen>
  );
}
