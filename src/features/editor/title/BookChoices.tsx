import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { Book } from '@/domain/book';
import { useEditor, useEditorStore } from '@/features/editor/EditorContext';
import { SPACING } from '@/theme/metrics';

/** The writing direction and the language of the book. */
export function BookChoices(): ReactElement {
  const { t } = useTranslation();
  const { applyEdit } = useEditorStore().getState();
  const { direction, language } = useEditor((state) => state.syncedDraft.book);

  function setBookFields(fields: Partial<Book>): void {
    applyEdit((draft) => ({ ...draft, book: { ...draft.book, ...fields } }));
  }

  return (
    <>
      <ChoiceGroup label={t('editor.direction.label')}>
        <SegmentedControl
          label={t('editor.direction.label')}
          options={[
            { value: 'horizontal', label: t('editor.direction.horizontal') },
            {
              value: 'vertical',
              label: t('editor.direction.vertical'),
              badge: t('editor.direction.test'),
            },
          ]}
          value={direction}
          onChange={(value) => setBookFields({ direction: value })}
        />
        {direction === 'vertical' && (
          <AppText variant="secondary" color="secondaryText">
            {t('editor.direction.verticalNote')}
          </AppText>
        )}
      </ChoiceGroup>
      <ChoiceGroup label={t('editor.language.label')}>
        <SegmentedControl
          label={t('editor.language.label')}
          options={[
            { value: 'auto', label: t('editor.language.auto') },
            { value: 'ja', label: t('editor.language.ja') },
            { value: 'en', label: t('editor.language.en') },
          ]}
          value={language}
          onChange={(value) => setBookFields({ language: value })}
        />
      </ChoiceGroup>
    </>
  );
}

function ChoiceGroup({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View style={styles.group}>
      <AppText variant="label">{label}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
});
