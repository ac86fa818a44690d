import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorView } from '@/components/ErrorView';
import { LoadingView } from '@/components/LoadingView';
import { Screen } from '@/components/Screen';
import { ToastHost } from '@/components/ToastHost';
import { ADD_BUTTON_CLEARANCE, AddBookButton } from '@/features/library/AddBookButton';
import { BookList } from '@/features/library/BookList';
import { EmptyLibrary } from '@/features/library/EmptyLibrary';
import { LibraryHeader } from '@/features/library/LibraryHeader';
import { RecoveryBanner } from '@/features/library/RecoveryBanner';
import { useEditMode } from '@/features/library/useEditMode';
import type { ScreenProps } from '@/routes';
import { useIsAndroid, useStores } from '@/state/AppContext';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const { status, runStartup } = useStore(stores.startup);
  const entries = useStore(stores.library, (state) => state.entries);
  const isAndroid = useIsAndroid();
  const bottomInset = useSafeAreaInsets().bottom + (isAndroid ? ADD_BUTTON_CLEARANCE : 0);
  const { isEditing, setIsEditing } = useEditMode(entries.length);

  function addBook(): void {
    setIsEditing(false);
    navigation.navigate('TitleEdit', {});
  }

  function openBook(bookId: string): void {
    // A second tap during the push transition would open another screen over the first.
    if (!navigation.isFocused()) return;
    setIsEditing(false);
    navigation.navigate(isEditing ? 'TitleEdit' : 'Recording', { bookId });
  }

  return (
    <Screen>
      <LibraryHeader
        entries={status === 'ready' ? entries : null}
        isEditing={isEditing}
        onToggleEditing={() => setIsEditing(!isEditing)}
        onAddBook={addBook}
      />
      {status === 'loading' && <LoadingView />}
      {status === 'failed' && (
        <ErrorView
          heading={t('library.loadFailed.heading')}
          message={t('library.loadFailed.message')}
          onRetry={() => void runStartup()}
        />
      )}
      {status === 'ready' && (
        <>
          <RecoveryBanner />
          {entries.length === 0 && <EmptyLibrary onAddBook={addBook} />}
          <BookList
            entries={entries}
            isEditing={isEditing}
            bottomInset={bottomInset}
            onOpenBook={openBook}
          />
          {isAndroid && <AddBookButton onPress={addBook} />}
        </>
      )}
      <ToastHost bottomOffset={bottomInset} />
    </Screen>
  );
}
