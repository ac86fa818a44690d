import { useFocusEffect, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { WebPageHandle } from '@/services/views';
import { useServices, useShowToast, useStores } from '@/state/AppContext';
import { createRecordingStore } from '@/state/recording/createRecordingStore';

import { createRenderStore } from './createRenderStore';
import { describeNotice } from './describeNotice';
import { RecordingContext } from './RecordingContext';

/** Creates the book's recording store and ties it to the screen's focus and removal. */
export function RecordingProvider({
  bookId,
  children,
}: {
  bookId: string;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { library: libraryStore, undoStatesByBookId } = useStores();
  const showToast = useShowToast();
  const pageRef = useRef<WebPageHandle>(null);
  const [context] = useState(() => {
    const store = createRecordingStore({ bookId, libraryStore, services, undoStatesByBookId });
    return { store, renderStore: createRenderStore(store), pageRef };
  });
  const { store } = context;

  useFocusEffect(
    useCallback(() => {
      store.getState().enterScreen();
      return () => void store.getState().leaveScreen();
    }, [store]),
  );

  // The screen stays until its clips are saved, so that no second store sees the same capture.
  const isCaptureActive = useStore(store, (state) => state.isCaptureActive);
  usePreventRemove(isCaptureActive, ({ data }) => {
    void store
      .getState()
      .leaveScreen()
      .then(() => {
        const { notice } = store.getState();
        if (notice) showToast({ message: describeNotice(t, notice).message });
        if (navigation.isFocused()) navigation.dispatch(data.action);
      });
  });

  return <RecordingContext value={context}>{children}</RecordingContext>;
}
