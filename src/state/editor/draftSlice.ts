import type { BookDocument } from '@/domain/book';
import { normalizeBookText } from '@/domain/editing/normalizeBookText';
import { syncPhrases } from '@/domain/phrases/syncPhrases';
import { TEXT_FIELD_NAMES } from '@/domain/ruby/fieldSpans';
import type { AppLifecycle } from '@/services/system';
import type { LibraryStore } from '@/state/libraryStore';

import { createDraftWriter } from './draftWriter';
import type { DraftChange, DraftState, EditorStore } from './editorState';
import { mergeDraft, replaceInvalidFields } from './mergeDraft';

const AUTOSAVE_DELAY_MS = 600;

export function createDraftSlice(
  { getState, setState }: EditorStore,
  library: LibraryStore,
  appLifecycle: AppLifecycle,
  initialDocument: BookDocument,
): DraftState {
  const writer = createDraftWriter(library, initialDocument);
  let autosaveTimer: ReturnType<typeof setTimeout> | undefined;
  let pendingWriteCount = 0;

  function syncDraft(): void {
    const stored = writer.getStoredDocument();
    const draft = getState().hasEdits ? mergeDraft(stored, getState().draft) : stored;
    setState({ draft, syncedDraft: syncPhrases(draft) });
  }

  async function trackWrite(write: Promise<boolean>): Promise<boolean> {
    clearTimeout(autosaveTimer);
    pendingWriteCount += 1;
    const isSaved = await write;
    pendingWriteCount -= 1;
    setState({ hasSaveFailed: !isSaved });
    syncDraft();
    return isSaved;
  }

  async function saveDraft(): Promise<boolean> {
    const { draft, hasEdits } = getState();
    return hasEdits ? trackWrite(writer.writeDraft(draft)) : true;
  }

  async function finishEditing(): Promise<boolean> {
    const { draft, editCount, hasEdits } = getState();
    if (!hasEdits) return true;
    const isSaved = await trackWrite(writer.writeFinalDraft(normalizeBookText(draft)));
    if (!isSaved) return false;
    // Dismissing the keyboard can commit text, such as an autocorrection, during the write.
    if (getState().editCount !== editCount) return finishEditing();
    setState({ hasEdits: false });
    // Takes the normalized text, so that a late blur finds nothing to edit.
    syncDraft();
    return true;
  }

  function applyKeystroke(change: DraftChange): void {
    setState(({ draft, editCount }) => ({
      draft: change(draft),
      editCount: editCount + 1,
      hasEdits: true,
    }));
    clearTimeout(autosaveTimer);
    autosaveTimer = setTimeout(() => void saveDraft(), AUTOSAVE_DELAY_MS);
  }

  function applyEdit(change: DraftChange): void {
    const { draft } = getState();
    const changedDraft = change(draft);
    if (changedDraft === draft) return;
    applyKeystroke(() => changedDraft);
    const isTextChanged = TEXT_FIELD_NAMES.some(
      (field) => changedDraft.book[field] !== draft.book[field],
    );
    if (isTextChanged) setState({ selections: {} });
    syncDraft();
  }

  function startEditing(): () => void {
    const unsubscribeLibrary = library.subscribe(() => {
      // trackWrite syncs the draft itself.
      if (pendingWriteCount === 0) syncDraft();
    });
    const unsubscribeLifecycle = appLifecycle.addStateListener((state) => {
      if (state === 'background') void saveDraft();
    });
    return () => {
      unsubscribeLibrary();
      unsubscribeLifecycle();
      // Edits remain only when the screen unmounts without navigation, as after a render error.
      void finishEditing();
    };
  }

  return {
    draft: initialDocument,
    syncedDraft: syncPhrases(initialDocument),
    editCount: 0,
    hasEdits: false,
    hasSaveFailed: false,
    applyKeystroke,
    applyEdit,
    saveDraft,
    finishEditing,
    startEditing,
    discardInvalidFields: () => applyEdit((draft) => replaceInvalidFields(draft, initialDocument)),
    discardUnsavedEdits: () => setState({ hasEdits: false, hasSaveFailed: false }),
  };
}
