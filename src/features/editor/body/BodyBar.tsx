import { useNavigation } from '@react-navigation/native';
import BookType from 'lucide-react-native/icons/book-type';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AppBar } from '@/components/AppBar';
import { BarButton } from '@/components/BarButton';
import { useEditor, useEditorStore } from '@/features/editor/EditorContext';

import { useBodyLayout } from './useBodyLayout';

interface BodyBarProps {
  onBack(): void;
  onOpenDetails(): void;
  onRecord(): void;
}

/** Hidden while typing in phone landscape, where it would leave no room for the text. */
export function BodyBar({ onBack, onOpenDetails, onRecord }: BodyBarProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow, isCompact, isShort, isTyping } = useBodyLayout();
  const { finishEditing } = useEditorStore().getState();
  const title = useEditor((state) => state.draft.book.title);

  /** Title Edit starts from the stored book, so this screen must hold no edits of its own. */
  async function saveAndOpenDetails(): Promise<void> {
    Keyboard.dismiss();
    const isSaved = await finishEditing();
    if (isSaved && navigation.isFocused()) onOpenDetails();
  }

  if (isShort && isTyping) return null;
  return (
    <AppBar title={title} onBack={onBack}>
      <BarButton
        label={t('editor.details.heading')}
        icon={BookType}
        isIconOnly={isCompact}
        onPress={() => void saveAndOpenDetails()}
      />
      <BarButton
        label={t('editor.body.record')}
        variant="primary"
        icon={isNarrow ? undefined : Mic}
        onPress={onRecord}
      />
    </AppBar>
  );
}
