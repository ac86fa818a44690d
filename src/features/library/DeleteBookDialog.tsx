import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/Dialog';
import type { ModalProps } from '@/components/ModalLayer';
import { truncateText } from '@/i18n/formatters';
import { useShowToast, useStores } from '@/state/AppContext';
import type { LibraryEntry } from '@/storage/bookSummary';

import { getEntryTitle } from './entryLabels';

export function DeleteBookDialog({
  entry,
  ...modalProps
}: ModalProps & { entry: LibraryEntry }): ReactElement {
  const { t } = useTranslation();
  const { library } = useStores();
  const showToast = useShowToast();
  const clipCount = entry.isReadable ? entry.summary.recordedPhraseCount : 0;

  async function deleteBook(): Promise<void> {
    modalProps.onClose();
    const result = await library.getState().deleteBook(entry.id);
    if (result.outcome === 'failed') showToast({ message: t('library.delete.failed') });
  }

  return (
    <Dialog
      heading={t('library.delete.heading', { title: truncateText(getEntryTitle(t, entry)) })}
      message={
        clipCount > 0
          ? t('library.delete.withRecordings', { count: clipCount })
          : t('library.delete.message')
      }
      actions={[
        { label: t('library.delete.confirm'), variant: 'danger', onPress: () => void deleteBook() },
        { label: t('common.cancel'), variant: 'secondary', onPress: modalProps.onClose },
      ]}
      {...modalProps}
    />
  );
}
