import type { StoreApi } from 'zustand/vanilla';

import type { BookDocument, TextFieldName, TextRange } from '@/domain/book';
import type { RubyTarget } from '@/domain/ruby/rubyRules';
import type { ImportRefusal, MediaRole } from '@/state/library/libraryState';

export type DraftChange = (draft: BookDocument) => BookDocument;

export interface DraftState {
  /** The stored book with the author's edits. It changes on every keystroke. */
  draft: BookDocument;
  /** `draft` at the last pause in typing, with its phrases split and its clips matched. */
  syncedDraft: BookDocument;
  editCount: number;
  /** True from the first edit until `finishEditing` succeeds. */
  hasEdits: boolean;
  hasSaveFailed: boolean;
  /** Applies a keystroke. `syncedDraft` follows after the next autosave. */
  applyKeystroke(change: DraftChange): void;
  /** Applies any other edit. `syncedDraft` follows at once. */
  applyEdit(change: DraftChange): void;
  /** Resolves to false when the write fails. An invalid field keeps its stored value. */
  saveDraft(): Promise<boolean>;
  /**
   * Normalizes the text, matches the clips and saves. A new book without a valid title is deleted
   * instead. Resolves to false when the write fails.
   */
  finishEditing(): Promise<boolean>;
  /** Gives each invalid field the value that it had when the editor opened. */
  discardInvalidFields(): void;
  discardUnsavedEdits(): void;
  /** Follows the library and the app life cycle until the returned function is called. */
  startEditing(): () => void;
}

export interface TextEntryState {
  /** The field that the toolbar acts on. It stays active after it loses focus. */
  activeField: TextFieldName;
  isFieldFocused: boolean;
  /** A field without an entry has its caret at the end. */
  selections: Partial<Record<TextFieldName, TextRange>>;
  /** A selection that the input of `activeField` has yet to show. */
  requestedSelection: TextRange | null;
  getSelection(): RubyTarget;
  trackSelection(field: TextFieldName, selection: TextRange): void;
  requestSelection(selection: TextRange): void;
  clearSelectionRequest(): void;
  focusField(field: TextFieldName): void;
  /** Also normalizes the text. */
  blurField(field: TextFieldName): void;
  typeText(field: TextFieldName, text: string): void;
  /** Replaces `range` of the active field, and puts the caret after the new text. */
  replaceText(range: TextRange, text: string): void;
}

export type MediaError = ImportRefusal | 'titleRequired' | 'storage';

export interface MediaImportState {
  /** From 0 to 1 while the picker is open or a file is imported, else null. */
  importProgress: number | null;
  isPhotoAccessDenied: boolean;
  /** Opens the picker and imports the result. Resolves to null when there is nothing to report. */
  addMedia(role: MediaRole): Promise<MediaError | null>;
  acknowledgePhotoDenial(): void;
}

export type EditorState = DraftState & TextEntryState & MediaImportState;
export type EditorStore = StoreApi<EditorState>;
