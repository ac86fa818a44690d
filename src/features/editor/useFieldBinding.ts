import { useEffect } from 'react';

import type { AppTextInputProps } from '@/components/AppTextInput';
import type { TextFieldName } from '@/domain/book';

import { useEditor, useEditorStore } from './EditorContext';

type FieldBinding = Pick<
  AppTextInputProps,
  'value' | 'selection' | 'onChangeText' | 'onSelectionChange' | 'onFocus' | 'onBlur'
>;

/** Returns the input props of `field`. The caller renders again on every keystroke in it. */
export function useFieldBinding(field: TextFieldName): FieldBinding {
  const { typeText, trackSelection, clearSelectionRequest, focusField, blurField } =
    useEditorStore().getState();
  const value = useEditor((state) => state.draft.book[field]);
  const requestedSelection = useEditor((state) =>
    state.activeField === field ? state.requestedSelection : null,
  );

  // A controlled `selection` breaks Japanese composition. It is therefore set for one commit only,
  // in which TextInput sends the text and the selection to the native view as one command.
  useEffect(() => {
    if (requestedSelection) clearSelectionRequest();
  }, [requestedSelection, clearSelectionRequest]);

  return {
    value,
    selection: requestedSelection ?? undefined,
    onChangeText: (text) => typeText(field, text),
    onSelectionChange: ({ nativeEvent }) => trackSelection(field, nativeEvent.selection),
    onFocus: () => focusField(field),
    onBlur: () => blurField(field),
  };
}
