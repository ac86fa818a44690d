import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useStores } from '@/state/AppContext';

import { useEditorStore } from './EditorContext';

/**
 * Returns a function that runs `edit` and offers Undo in a toast. The next edit withdraws the
 * offer, because Undo would discard that edit too.
 */
export function useUndoableEdit(): (message: string, edit: () => void) => void {
  const { t } = useTranslation();
  const { toasts } = useStores();
  const editor = useEditorStore();

  return (message, edit) => {
    const { draft: previousDraft, applyEdit } = editor.getState();
    edit();

    function undoEdit(): void {
      Keyboard.dismiss();
      applyEdit(() => previousDraft);
    }

    const toast = { message, action: { label: t('common.undo'), onPress: undoEdit } };
    toasts.getState().showToast(toast);

    const { editCount } = editor.getState();
    const unsubscribe = editor.subscribe((state) => {
      if (state.hasEdits && state.editCount === editCount) return;
      unsubscribe();
      if (toasts.getState().toast === toast) toasts.getState().hideToast();
    });
  };
}
