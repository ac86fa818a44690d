import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { FormScrollView } from '@/components/FormScrollView';
import { SectionCaption } from '@/components/SectionCaption';
import { ToastHost } from '@/components/ToastHost';
import { useKeyboardHeight } from '@/components/useKeyboardHeight';
import { useMediaRemoval } from '@/features/editor/media/useMediaRemoval';
import { RubySheet } from '@/features/editor/ruby/RubySheet';
import { useRubySheet } from '@/features/editor/ruby/useRubySheet';
import { useWindowLayout } from '@/responsive/useWindowLayout';
import { SIZE, SPACING } from '@/theme/metrics';

import { BookChoices } from './BookChoices';
import { CoverPicker } from './CoverPicker';
import { TitleFields } from './TitleFields';

export function TitleForm({ isNewBook }: { isNewBook: boolean }): ReactElement {
  const { t } = useTranslation();
  const { sideMargin } = useWindowLayout();
  const keyboardHeight = useKeyboardHeight();
  const insets = useSafeAreaInsets();
  const rubySheet = useRubySheet();
  const removal = useMediaRemoval();
  return (
    <>
      <FormScrollView
        style={{ marginBottom: keyboardHeight }}
        contentStyle={{ paddingHorizontal: sideMargin, paddingBottom: insets.bottom + SPACING.xl }}
      >
        <View style={styles.column}>
          <View style={styles.header}>
            {isNewBook && <SectionCaption title={t('editor.details.step')} />}
            <AppText role="heading" variant="screenTitle">
              {isNewBook ? t('editor.details.newBook') : t('editor.details.heading')}
            </AppText>
          </View>
          <CoverPicker onRemove={removal.requestRemoval} />
          <TitleFields shouldFocusTitle={isNewBook} rubySheet={rubySheet} />
          <BookChoices />
        </View>
      </FormScrollView>
      <ToastHost bottomOffset={Math.max(keyboardHeight, insets.bottom)} />
      <RubySheet {...rubySheet.modal} />
      <ConfirmDialog {...removal.dialog} />
    </>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: SIZE.contentWidth, alignSelf: 'center', gap: SPACING.xl },
  header: { gap: SPACING.xs, paddingTop: SPACING.md },
});
