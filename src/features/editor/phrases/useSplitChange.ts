import { useTranslation } from 'react-i18next';

import type { Confirmation } from '@/components/ConfirmDialog';
import { useModalSubject, type ModalSubject } from '@/components/useModalSubject';
import { splitAtCommas } from '@/domain/phrases/commaSplitting';
import type { SplitOptions } from '@/domain/phrases/delimiterBoundaries';
import { countDetachedClips, setSplitOptions } from '@/domain/phrases/splitOptions';
import { useEditorStore } from '@/features/editor/EditorContext';
import { useUndoableEdit } from '@/features/editor/useUndoableEdit';
import type { DraftChange } from '@/state/editor/editorState';

interface SplitChange {
  dialog: ModalSubject<Confirmation>;
  changeOptions(options: Partial<SplitOptions>): void;
  splitLongPhrases(): void;
}

/** Changes how the whole body is split, after asking when that would detach clips. */
export function useSplitChange(): SplitChange {
  const { t } = useTranslation();
  const editor = useEditorStore();
  const { applyEdit } = editor.getState();
  const editWithUndo = useUndoableEdit();
  const dialog = useModalSubject<Confirmation>();

  function confirmChange(change: DraftChange, onConfirm: () => void): void {
    const { draft } = editor.getState();
    const count = countDetachedClips(draft, change(draft));
    if (count === 0) return onConfirm();
    dialog.openModal({
      heading: t('editor.phrases.detach.heading', { count }),
      message: t('editor.phrases.detach.message'),
      confirmLabel: t('editor.phrases.detach.confirm'),
      onConfirm,
    });
  }

  return {
    dialog,
    changeOptions(options) {
      const change: DraftChange = (draft) => setSplitOptions(draft, options);
      confirmChange(change, () => applyEdit(change));
    },
    splitLongPhrases() {
      confirmChange(splitAtCommas, () =>
        editWithUndo(t('editor.phrases.commasDone'), () => applyEdit(splitAtCommas)),
      );
    },
  };
}
