import type { TFunction } from 'i18next';

import type { LibraryEntry } from '@/storage/bookSummary';

export function getEntryTitle(t: TFunction, entry: LibraryEntry): string {
  return entry.isReadable ? entry.summary.title : t('library.unreadable.title');
}

/** Returns the content of BookDetails as one screen reader label. */
export function getEntryLabel(t: TFunction, entry: LibraryEntry): string {
  const details = entry.isReadable
    ? [
        entry.summary.author,
        t(`library.status.${entry.summary.status}`),
        t('common.recordedCount', {
          recordedCount: entry.summary.recordedPhraseCount,
          phraseCount: entry.summary.spokenPhraseCount,
        }),
      ]
    : [t(`library.unreadable.${entry.reason}`)];
  return [getEntryTitle(t, entry), ...details].filter((part) => part !== '').join(', ');
}
