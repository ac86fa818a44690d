import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FormSheet } from '@/components/FormSheet';
import type { ModalProps } from '@/components/ModalLayer';
import type { MissingCharacter } from '@/domain/tidy/tidyText';
import { SPACING } from '@/theme/metrics';

export function MissingCharacterSheet({
  characters,
  ...modalProps
}: ModalProps & { characters: MissingCharacter[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSheet
      title={t('editor.missing.heading')}
      confirmLabel={t('common.done')}
      onConfirm={modalProps.onClose}
      {...modalProps}
    >
      <AppText color="secondaryText">{t('editor.missing.message')}</AppText>
      {characters.map(({ offset, excerpt, description }) => (
        <Card key={offset} style={styles.entry}>
          <AppText variant="book">{excerpt}</AppText>
          <AppText variant="secondary" color="secondaryText">
            {t('editor.missing.description', { description })}
          </AppText>
        </Card>
      ))}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.lg },
});
