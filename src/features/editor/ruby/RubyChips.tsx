import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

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
  style?: StyleProp<ViewStyle>;
}

/** One chip for each ruby span of `fields`. The row scrolls to the spans at the caret. */
export function RubyChips({ fields, onEditSpan, style }: RubyChipsProps): ReactElement | null {
  const styles = useStyles();
  const editor = useEditorStore();
  const document = useEditor((state) => state.syncedDraft);
  const listRef = useRef<FlashListRef<RubySpan>>(null);
  const spans = fields.flatMap((field) => getFieldSpans(document, field));

  useEffect(() => {
    let caretIndex = -1;
    const scrollToCaret = async (): Promise<void> =>
      listRef.current?.scrollToIndex({ index: caretIndex });
    return editor.subscribe(({ draft, syncedDraft, selections, activeField }) => {
      const selection = selections[activeField];
      // The offsets of `spans` are outdated while the author types.
      if (!selection || draft.book !== syncedDraft.book) return;
      const index = spans.findLastIndex(
        (span, spanIndex) =>
          spanIndex === 0 || (span.field === activeField && span.start <= selection.start),
      );
      if (index === caretIndex) return;
      caretIndex = index;
      // A long jump ends at an estimated offset; the second call uses the measured widths.
      void scrollToCaret().then(scrollToCaret);
    });
  }, [editor, spans]);

  if (spans.length === 0) return null;
  return (
    <View style={[styles.row, style]}>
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
