import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { Phrase } from '@/domain/book';
import { getTrailingExcerpt } from '@/domain/text/excerpts';
import { useFontScale } from '@/state/AppContext';
import { RADIUS, SIZE, SPACING } from '@/theme/metrics';
import { getTextStyle, hasJapaneseGlyphs } from '@/theme/typography';
import { createStylesHook } from '@/theme/useTheme';

interface SplitPointTextProps {
  phrase: Phrase;
  /** The ascending bodyRaw offsets at which `phrase` can be split. */
  offsets: number[];
  /** Index into `offsets`. */
  selectedIndex: number;
  onSelect(index: number): void;
}

/** The phrase with a caret at the split point. A tap moves the caret after the tapped segment. */
export function SplitPointText({
  phrase,
  offsets,
  selectedIndex,
  onSelect,
}: SplitPointTextProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const textStyle = getTextStyle('book', hasJapaneseGlyphs(phrase.text), useFontScale());
  const segments = [phrase.start, ...offsets].map((start, index) =>
    phrase.text.slice(start - phrase.start, (offsets[index] ?? phrase.end) - phrase.start),
  );
  const hasSplitPoint = offsets.length > 0;
  const precedingText = getTrailingExcerpt(segments.slice(0, selectedIndex + 1).join(''));
  useAnnouncement(hasSplitPoint ? t('editor.phrases.splitPoint', { precedingText }) : null);

  if (!hasSplitPoint) return <AppText variant="book">{phrase.text.trim()}</AppText>;
  return (
    <Text allowFontScaling={false} style={[textStyle, styles.text]}>
      {segments.map((segment, index) => (
        <Fragment key={index}>
          <Text
            // Without a role, each pressable segment would be announced as a link.
            role="none"
            suppressHighlighting
            onPress={() => onSelect(Math.min(index, offsets.length - 1))}
          >
            {segment}
          </Text>
          {index === selectedIndex && (
            <View style={[styles.caretCell, { height: textStyle.fontSize }]}>
              <View style={styles.caret} />
            </View>
          )}
        </Fragment>
      ))}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  text: { color: colors.text },
  caretCell: { width: SPACING.sm, alignItems: 'center' },
  // An inline view stands on the baseline; the negative margin extends the caret below it.
  caret: {
    flexGrow: 1,
    width: SIZE.focusBorder,
    marginBottom: -SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentText,
  },
}));
