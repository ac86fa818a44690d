import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmDialog, type Confirmation } from '@/components/ConfirmDialog';
import { useModalSubject } from '@/components/useModalSubject';

import { useEditor, useEditorStore } from './EditorContext';

interface LeaveGuardProps {
  /** The dialog to show before leaving, or null while every field is valid. */
  confirmation: Confirmation | null;
}

/** Blocks every navigation that removes the screen until the edits are saved or discarded. */
export function LeaveGuard({ confirmation }: LeaveGuardProps): ReactElement {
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
    else openSaveFailureDialog(action);
  }

  function openSaveFailureDialog(action: NavigationAction): void {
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
    if (confirmation === null) {
      void saveAndLeave(action);
      return;
    }
    fieldDialog.openModal({
      ...confirmation,
      stayLabel: t('editor.keepWriting'),
      onConfirm() {
        discardInvalidFields();
        void saveAndLeave(action);
      },
    });
  }

  usePreventRemove(hasEdits || confirmation !== null, ({ data }) => handleLeaving(data.action));

  return (
    <>
      <ConfirmDialog {...fieldDialog} />
      <ConfirmDialog {...saveFailureDialog} />
    </>
  );
}
