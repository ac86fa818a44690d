import { useTranslation } from 'react-i18next';

import type { Confirmation } from '@/components/ConfirmDialog';
import { useModalSubject, type ModalSubject } from '@/components/useModalSubject';
import type { MediaItem } from '@/domain/book';
import { useEditor } from '@/features/editor/EditorContext';
import { useShowToast, useStores } from '@/state/AppContext';

interface MediaRemoval {
  dialog: ModalSubject<Confirmation>;
  /** Asks first, because removing an item deletes the book's copy of its file. */
  requestRemoval(item: MediaItem): void;
}

export function useMediaRemoval(): MediaRemoval {
  const { t } = useTranslation();
  const { library } = useStores();
  const showToast = useShowToast();
  const bookId = useEditor((state) => state.draft.book.id);
  const dialog = useModalSubject<Confirmation>();

  async function removeItem(item: MediaItem): Promise<void> {
    const result = await library.getState().removeMedia(bookId, item.id);
    if (result.outcome === 'failed') showToast({ message: t('editor.media.removal.failed') });
  }

  function requestRemoval(item: MediaItem): void {
    dialog.openModal({
      heading: t(`editor.media.removal.${item.kind}`),
      message: t('editor.media.removal.message'),
      confirmLabel: t('editor.media.removal.confirm'),
      isDestructive: true,
      onConfirm: () => void removeItem(item),
    });
  }

  return { dialog, requestRemoval };
}
