import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import type { BookDocument } from '@/domain/book';
import { syncPhrases } from '@/domain/phrases/syncPhrases';

/** Holds the document while the editor covers this screen, so that autosaves cost nothing here. */
export function useFocusedDocument(latestDocument: BookDocument): BookDocument {
  const isFocused = useIsFocused();
  const [document, setDocument] = useState(latestDocument);
  if (isFocused && document !== latestDocument) setDocument(latestDocument);
  // The stored phrases are outdated when the editor's last save failed.
  return useMemo(() => syncPhrases(document), [document]);
}
