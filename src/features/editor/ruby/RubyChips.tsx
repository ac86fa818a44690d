import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { RubySpan, TextFieldName } from '@/domain/book';
import { getFieldSpans } from '@/domain/ruby/fieldSpans';
import { getBaseText } from '@/domain/ruby/rubyRules';
import { useEditor, useEditorStore } from '@/features/editor/EditorContext';
import { truncateText } from '@/i18n/formatters';
import { RADIUS, SIZE, SPACING } from '@/theme/metrics';
import { BAR_FONT_SCALE } from '@/theme/typography';
import { createStylesHook } from '@/theme/useTheme';

const CHIP_HEIGHT = 36;

interface RubyChipsProps {
  fields: TextFieldName[];
  onEditSpan(span: RubySpan): void;
}

/** One chip for each ruby span of `fields`. The row scrolls to the spans at the caret. */
export function RubyChips({ fields, onEditSpan }: RubyChipsProps): ReactElement | null {
  const styles = useStyles();
  const editor = useEditorStore();
  const document = useEditor((state) => state.settledDraft);
  const listRef = useRef<FlashListRef<RubySpan>>(null);
  const spans = fields.flatMap((field) => getFieldSpans(document, field));

  useEffect(
    () =>
      editor.subscribe((state, previousState) => {
        const isSettled = state.draft.book === state.settledDraft.book;
        const hasCaretMoved = state.isFieldFocused && state.selections !== previousState.selections;
        if (!isSettled || !hasCaretMoved) return;
        const { field, start } = state.getSelection();
        const index = spans.findLastIndex((span) => span.field === field && span.start <= start);
        void listRef.current?.scrollToIndex({ index: Math.max(0, index) });
      }),
    [editor, spans],
  );

  if (spans.length === 0) return null;
  return (
    <View style={styles.row}>
      <FlashList
        ref={listRef}
        horizontal
        data={spans}
        keyExtractor={(span) => span.id}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: span }) => (
          <RubyChip
            baseText={truncateText(getBaseText(document.book, span))}
            reading={span.reading}
            onPress={() => onEditSpan(span)}
          />
        )}
      />
    </View>
  );
}

interface RubyChipProps {
  baseText: string;
  reading: string;
  onPress(): void;
}

function RubyChip({ baseText, reading, onPress }: RubyChipProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('editor.ruby.chip', { baseText, reading })}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.chip}>
        <AppText maxScale={BAR_FONT_SCALE} numberOfLines={1}>
          {baseText}
        </AppText>
        <AppText variant="secondary" color="accentText" maxScale={BAR_FONT_SCALE} numberOfLines={1}>
          {reading}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { height: SIZE.touchTarget, marginVertical: (CHIP_HEIGHT - SIZE.touchTarget) / 2 },
  target: { height: SIZE.touchTarget, justifyContent: 'center', paddingRight: SPACING.md },
  chip: {
    height: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderWidth: SIZE.border,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
}));
