import { createStore } from 'zustand/vanilla';

import type { BookDocument, TextFieldName } from '@/domain/book';
import type { Services } from '@/services/Services';
import type { LibraryStore } from '@/state/libraryStore';

import { createDraftSlice } from './draftSlice';
import type { EditorState, EditorStore } from './editorState';
import { createMediaImportSlice } from './mediaImportSlice';
import { createTextEntrySlice } from './textEntrySlice';

export interface EditorOptions {
  /** An opened book, or a new one that the store creates once its title is valid. */
  initialDocument: BookDocument;
  /** The active field until the author focuses one. */
  initialField: TextFieldName;
}

/** The state of one Title Edit or Body Edit screen. Creating it has no side effect. */
export function createEditorStore(
  { appLifecycle, mediaPicker }: Pick<Services, 'appLifecycle' | 'mediaPicker'>,
  library: LibraryStore,
  { initialDocument, initialField }: EditorOptions,
): EditorStore {
  return createStore<EditorState>()((_setState, _getState, store) => ({
    ...createDraftSlice(store, library, appLifecycle, initialDocument),
    ...createTextEntrySlice(store, initialField),
    ...createMediaImportSlice(store, library, mediaPicker),
  }));
}
