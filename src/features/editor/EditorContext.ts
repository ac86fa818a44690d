import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { EditorState, EditorStore } from '@/state/editor/editorState';

export const EditorContext = createContext<EditorStore | null>(null);

export function useEditorStore(): EditorStore {
  const store = useContext(EditorContext);
  if (store === null) throw new Error('EditorContext has no provider above this component');
  return store;
}

/**
 * `selector` runs on every keystroke, so it must be cheap. Derive anything else during rendering
 * from `syncedDraft`, which does not change while the author types.
 */
export function useEditor<Value>(selector: (state: EditorState) => Value): Value {
  return useStore(useEditorStore(), selector);
}
