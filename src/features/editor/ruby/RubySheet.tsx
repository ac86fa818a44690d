import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';

import { Button } from '@/components/Button';
import { Checkbox } from '@/components/Checkbox';
import { FormSheet } from '@/components/FormSheet';
import type { ModalProps } from '@/components/ModalLayer';
import { TextField } from '@/components/TextField';
import type { ModalSubject } from '@/components/useModalSubject';
import { addRuby, deleteRuby, editRuby } from '@/domain/ruby/rubyEditing';
import { MAX_READING_LENGTH, type RubyRefusal } from '@/domain/ruby/rubyRules';
import { useEditorStore } from '@/features/editor/EditorContext';
import { truncateText } from '@/i18n/formatters';

import { RubyPreview } from './RubyPreview';
import type { RubyRequest } from './useRubySheet';

export function RubySheet({
  subject,
  isVisible,
  closeModal,
}: ModalSubject<RubyRequest>): ReactElement | null {
  function closeSheet(): void {
    Keyboard.dismiss();
    closeModal();
  }

  if (subject === null) return null;
  return <RubyForm key={subject.id} request={subject} isVisible={isVisible} onClose={closeSheet} />;
}

function RubyForm({ request, ...modalProps }: ModalProps & { request: RubyRequest }): ReactElement {
  const { t } = useTranslation();
  const editor = useEditorStore();
  const { target, span, baseText, repeatCount } = request;
  const inputRef = useRef<TextInput>(null);
  const [reading, setReading] = useState(span?.reading ?? '');
  const [shouldApplyToRepeats, setShouldApplyToRepeats] = useState(false);
  // Set only on saving, because a romaji composition passes through Latin letters.
  const [refusal, setRefusal] = useState<RubyRefusal | null>(null);

  function changeReading(text: string): void {
    setReading(text);
    setRefusal(null);
  }

  function saveRuby(): void {
    if (!modalProps.isVisible) return;
    const { draft, applyEdit } = editor.getState();
    const result = span
      ? editRuby(draft, span.id, reading, { shouldApplyToRepeats })
      : addRuby(draft, target, reading, { shouldApplyToRepeats });
    if (!result.isAccepted) return setRefusal(result.reason);
    applyEdit(() => result.document);
    modalProps.onClose();
  }

  function deleteSpan(spanId: string): void {
    editor.getState().applyEdit((draft) => deleteRuby(draft, spanId));
    modalProps.onClose();
  }

  return (
    <FormSheet
      title={span ? t('editor.ruby.edit') : t('editor.ruby.add')}
      confirmLabel={t('editor.ruby.save')}
      onConfirm={saveRuby}
      onCancel={modalProps.onClose}
      // On Android, autoFocus inside a modal raises no keyboard. Editing keeps Delete in view.
      onShown={span ? undefined : () => inputRef.current?.focus()}
      {...modalProps}
    >
      <RubyPreview baseText={baseText} reading={reading} />
      <TextField
        ref={inputRef}
        label={t('editor.ruby.reading')}
        placeholder={t('editor.ruby.readingPlaceholder')}
        value={reading}
        lengthLimit={MAX_READING_LENGTH}
        error={refusal && t(`editor.ruby.refusal.${refusal}`, { limit: MAX_READING_LENGTH })}
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={changeReading}
        onSubmitEditing={saveRuby}
      >
        {repeatCount > 0 && (
          <Checkbox
            label={t('editor.ruby.repeats', { repeatCount, baseText: truncateText(baseText) })}
            isChecked={shouldApplyToRepeats}
            onChange={setShouldApplyToRepeats}
          />
        )}
      </TextField>
      {span && (
        <Button
          label={t('editor.ruby.delete')}
          variant="secondary"
          icon={Trash2}
          onPress={() => deleteSpan(span.id)}
        />
      )}
    </FormSheet>
  );
}
