import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View, type TextInput } from 'react-native';

import { AppTextInput, type AppTextInputProps } from '@/components/AppTextInput';
import type { RubySpan, TextFieldName } from '@/domain/book';
import { useEditor } from '@/features/editor/EditorContext';
import { RubyChips } from '@/features/editor/ruby/RubyChips';
import { useFieldBinding } from '@/features/editor/useFieldBinding';
import { SPACING } from '@/theme/metrics';

import { TextSuggestion } from './TextSuggestion';
import { useBodyLayout } from './useBodyLayout';

/** Five whole lines at the default text size. */
const MIN_BODY_HEIGHT = 166;

interface TextPaneProps {
  bodyRef: RefObject<TextInput | null>;
  onEditSpan(span: RubySpan): void;
}

export function TextPane({ bodyRef, onEditSpan }: TextPaneProps): ReactElement {
  const { t } = useTranslation();
  const { sideMargin, hasTwoPanes, isTyping, isMinimal, shouldShowBanner } = useBodyLayout();
  const isBodyActive = useEditor((state) => state.activeField === 'bodyRaw');
  return (
    <View style={[styles.pane, { paddingRight: sideMargin }]}>
      {/* Screen readers have the toolbar's button for the same action. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={Keyboard.dismiss}
        style={{ width: sideMargin }}
      />
      <View style={styles.column}>
        <FieldInput
          field="heading"
          label={t('editor.field.heading')}
          placeholder={t('editor.body.headingPlaceholder')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => bodyRef.current?.focus()}
          frameStyle={isMinimal && isBodyActive && styles.hidden}
        />
        <FieldInput
          ref={bodyRef}
          field="bodyRaw"
          label={t('editor.field.bodyRaw')}
          placeholder={t('editor.body.placeholder')}
          variant="book"
          multiline
          frameStyle={[styles.body, !isTyping && styles.idleBody]}
        />
        {!isMinimal && (
          <RubyChips
            fields={['heading', 'bodyRaw']}
            onEditSpan={onEditSpan}
            style={!hasTwoPanes && { marginRight: -sideMargin }}
          />
        )}
        <TextSuggestion isHidden={!shouldShowBanner} />
      </View>
    </View>
  );
}

type FieldInputProps = { field: TextFieldName } & Omit<AppTextInputProps, 'value' | 'onChangeText'>;

/** The only component of Body Edit that renders on a keystroke. */
function FieldInput({ field, ...inputProps }: FieldInputProps): ReactElement {
  return <AppTextInput {...inputProps} {...useFieldBinding(field)} />;
}

const styles = StyleSheet.create({
  pane: { flexGrow: 1, flexDirection: 'row' },
  column: { flex: 1, gap: SPACING.md, paddingVertical: SPACING.md },
  hidden: { display: 'none' },
  body: { flexGrow: 1 },
  idleBody: { minHeight: MIN_BODY_HEIGHT },
});
