import type { TextFieldName, TextRange } from '@/domain/book';
import { getNormalizedRange, normalizeBookText } from '@/domain/editing/normalizeBookText';
import { insertText } from '@/domain/editing/textChange';
import { continueTyping, type TypingSequence } from '@/domain/editing/typingSequence';

import type { EditorStore, TextEntryState } from './editorState';

export function createTextEntrySlice(
  { getState, setState }: EditorStore,
  initialField: TextFieldName,
): TextEntryState {
  let typingSequence: TypingSequence | null = null;

  function getFieldSelection(field: TextFieldName): TextRange {
    const { draft, selections } = getState();
    const textLength = draft.book[field].length;
    return selections[field] ?? { start: textLength, end: textLength };
  }

  function trackSelection(field: TextFieldName, { start, end }: TextRange): void {
    setState(({ selections }) => ({ selections: { ...selections, [field]: { start, end } } }));
  }

  function requestSelection(selection: TextRange): void {
    // iOS reports no selection change that JavaScript has caused.
    trackSelection(getState().activeField, selection);
    setState({ requestedSelection: selection });
  }

  return {
    activeField: initialField,
    isFieldFocused: false,
    selections: {},
    requestedSelection: null,
    trackSelection,
    requestSelection,
    clearSelectionRequest: () => setState({ requestedSelection: null }),
    focusField: (field) => setState({ activeField: field, isFieldFocused: true }),

    getSelection() {
      const field = getState().activeField;
      return { field, ...getFieldSelection(field) };
    },

    blurField(field) {
      const { activeField, draft, applyEdit } = getState();
      if (field === activeField) setState({ isFieldFocused: false });
      const selection = getNormalizedRange(draft.book, field, getFieldSelection(field));
      applyEdit(normalizeBookText);
      trackSelection(field, selection);
    },

    typeText(field, text) {
      const keystroke = { field, text, previousSelection: getFieldSelection(field) };
      getState().applyKeystroke((draft) => {
        typingSequence = continueTyping(typingSequence, draft, keystroke);
        return typingSequence.document;
      });
    },

    replaceText(range, text) {
      const { activeField, draft, applyEdit } = getState();
      const { document, selection } = insertText(draft, activeField, range, text);
      applyEdit(() => document);
      requestSelection(selection);
    },
  };
}
