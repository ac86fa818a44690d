import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { BookDocument } from '@/domain/book';

/** Holds the document while the editor covers this screen, so that autosaves cost nothing here. */
export function useFocusedDocument(latestDocument: BookDocument): BookDocument {
  const isFocused = useIsFocused();
  const [document, setDocument] = useState(latestDocument);
  if (isFocused && document !== latestDocument) setDocument(latestDocument);
  return document;
}
