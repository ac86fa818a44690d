import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Banner } from '@/components/Banner';
import { convertToFullWidth, findHalfWidthCharacters } from '@/domain/editing/fullWidth';
import { useEditor, useEditorStore } from '@/features/editor/EditorContext';
import { useUndoableEdit } from '@/features/editor/useUndoableEdit';

/** Lists the characters that a vertical book would show sideways. */
export function HalfWidthBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { applyEdit } = useEditorStore().getState();
  const editWithUndo = useUndoableEdit();
  const book = useEditor((state) => state.syncedDraft.book);
  const characters = book.direction === 'vertical' ? findHalfWidthCharacters(book) : [];

  function convertText(): void {
    Keyboard.dismiss();
    editWithUndo(t('editor.halfWidth.done'), () => applyEdit(convertToFullWidth));
  }

  if (characters.length === 0) return null;
  return (
    <Banner
      tone="warning"
      message={t('editor.halfWidth.banner', { characters: characters.join(' ') })}
      action={{ label: t('editor.halfWidth.action'), onPress: convertText }}
    />
  );
}
