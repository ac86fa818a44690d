import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmDialog, type Confirmation } from '@/components/ConfirmDialog';
import { useModalSubject } from '@/components/useModalSubject';

import { useEditor, useEditorStore } from './EditorContext';

interface LeaveGuardProps {
  /** What to ask before leaving, while a field is invalid. */
  question: Confirmation | null;
}

/** Holds back every way of leaving the screen until the edits are saved or given up. */
export function LeaveGuard({ question }: LeaveGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { finishEditing, discardInvalidFields, discardUnsavedEdits } = useEditorStore().getState();
  const hasEdits = useEditor((state) => state.hasEdits);
  const fieldDialog = useModalSubject<Confirmation>();
  const saveFailureDialog = useModalSubject<Confirmation>();

  async function saveAndLeave(action: NavigationAction): Promise<void> {
    const isSaved = await finishEditing();
    // After a double tap, the first call has left already.
    if (!navigation.isFocused()) return;
    if (isSaved) navigation.dispatch(action);
    else askAboutFailedSave(action);
  }

  function askAboutFailedSave(action: NavigationAction): void {
    saveFailureDialog.openModal({
      heading: t('editor.saveFailed.heading'),
      message: t('editor.saveFailed.message'),
      stayLabel: t('editor.saveFailed.stay'),
      confirmLabel: t('editor.saveFailed.leave'),
      onConfirm() {
        discardUnsavedEdits();
        navigation.dispatch(action);
      },
    });
  }

  function handleLeaving(action: NavigationAction): void {
    Keyboard.dismiss();
    if (question === null) {
      void saveAndLeave(action);
      return;
    }
    fieldDialog.openModal({
      ...question,
      stayLabel: t('editor.keepWriting'),
      onConfirm() {
        discardInvalidFields();
        void saveAndLeave(action);
      },
    });
  }

  usePreventRemove(hasEdits || question !== null, ({ data }) => handleLeaving(data.action));

  return (
    <>
      <ConfirmDialog {...fieldDialog} />
      <ConfirmDialog {...saveFailureDialog} />
    </>
  );
}
