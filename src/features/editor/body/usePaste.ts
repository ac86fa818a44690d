import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { isBlankText } from '@/domain/text/characters';
import { useEditorStore } from '@/features/editor/EditorContext';
import { useUndoableEdit } from '@/features/editor/useUndoableEdit';
import { useServices, useShowToast } from '@/state/AppContext';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Returns a function that pastes the clipboard over the selection of the active field. */
export function usePaste(): () => void {
  const { t } = useTranslation();
  const { clipboard, clock } = useServices();
  const showToast = useShowToast();
  const editWithUndo = useUndoableEdit();
  const { getSelection, replaceText } = useEditorStore().getState();
  const blockedUntilMsRef = useRef(-Infinity);

  function insertClipboardText(text: string): void {
    const selection = getSelection();
    if (isBlankText(text)) showToast({ message: t('editor.paste.empty') });
    else if (selection.start === selection.end) replaceText(selection, text);
    else editWithUndo(t('editor.paste.replaced'), () => replaceText(selection, text));
  }

  async function pasteText(): Promise<void> {
    if (clock.getMonotonicMs() < blockedUntilMsRef.current) return;
    blockedUntilMsRef.current = Infinity;
    const text = await clipboard.readText().catch(() => null);
    if (text === null) showToast({ message: t('editor.paste.failed') });
    else insertClipboardText(text);
    blockedUntilMsRef.current = clock.getMonotonicMs() + DOUBLE_TAP_INTERVAL_MS;
  }

  return () => void pasteText();
}
