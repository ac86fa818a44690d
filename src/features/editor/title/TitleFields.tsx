import Languages from 'lucide-react-native/icons/languages';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { BarButton } from '@/components/BarButton';
import { TextField } from '@/components/TextField';
import { MAX_AUTHOR_LENGTH, MAX_TITLE_LENGTH } from '@/domain/bookFields';
import { normalizeBookText } from '@/domain/editing/normalizeBookText';
import { hasKanaOrKanji } from '@/domain/text/characters';
import { useEditor, useEditorStore } from '@/features/editor/EditorContext';
import { RubyChips } from '@/features/editor/ruby/RubyChips';
import type { RubySheetControls } from '@/features/editor/ruby/useRubySheet';
import { useFieldBinding } from '@/features/editor/useFieldBinding';
import { useFieldError } from '@/features/editor/useFieldError';
import type { EditorState } from '@/state/editor/editorState';
import { SPACING } from '@/theme/metrics';

interface TitleFieldsProps {
  shouldFocusTitle: boolean;
  rubySheet: RubySheetControls;
}

function shouldOfferRuby({ draft, getSelection }: EditorState): boolean {
  const { start, end } = getSelection();
  const hasTitleRuby = draft.rubySpans.some((span) => span.field === 'title');
  return start !== end || hasTitleRuby || hasKanaOrKanji(draft.book.title);
}

export function TitleFields({ shouldFocusTitle, rubySheet }: TitleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { applyEdit, applyKeystroke } = useEditorStore().getState();
  const authorRef = useRef<TextInput>(null);
  const titleBinding = useFieldBinding('title');
  const author = useEditor((state) => state.draft.book.author);
  const hasEdits = useEditor((state) => state.hasEdits);
  const isRubyOffered = useEditor(shouldOfferRuby);
  const titleError = useFieldError('title');
  const authorError = useFieldError('author');

  function typeAuthor(text: string): void {
    applyKeystroke((draft) => ({ ...draft, book: { ...draft.book, author: text } }));
  }

  return (
    <>
      <TextField
        label={t('editor.field.title')}
        placeholder={t('editor.details.required')}
        lengthLimit={MAX_TITLE_LENGTH}
        error={hasEdits ? titleError : null}
        autoFocus={shouldFocusTitle}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => authorRef.current?.focus()}
        {...titleBinding}
      >
        {isRubyOffered && (
          <View style={styles.rubyRow}>
            <BarButton
              label={t('editor.toolbar.ruby')}
              icon={Languages}
              onPress={rubySheet.openForSelection}
            />
            <View style={styles.chips}>
              <RubyChips fields={['title']} onEditSpan={rubySheet.editSpan} />
            </View>
          </View>
        )}
      </TextField>
      <TextField
        ref={authorRef}
        label={t('editor.field.author')}
        placeholder={t('editor.details.optional')}
        value={author}
        lengthLimit={MAX_AUTHOR_LENGTH}
        error={authorError}
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={typeAuthor}
        onBlur={() => applyEdit(normalizeBookText)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  rubyRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  chips: { flex: 1 },
});
