import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { truncateText } from '@/i18n/formatters';
import { SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

/** A longer base text does not fit a narrow phone at the enlarged size. */
const MAX_ENLARGED_LENGTH = 5;
const ENLARGED_TEXT = { fontSize: 44, lineHeight: 52 };

export function RubyPreview({
  baseText,
  reading,
}: {
  baseText: string;
  reading: string;
}): ReactElement {
  return (
    <Card style={[styles.preview, { backgroundColor: useColors().page }]}>
      <AppText variant="book" color="pageText" maxScale={1} numberOfLines={1}>
        {/* The space keeps the line's height while the reading is empty. */}
        {reading.trim() || '\u3000'}
      </AppText>
      <AppText
        variant="book"
        color="pageText"
        maxScale={1}
        style={baseText.length <= MAX_ENLARGED_LENGTH && styles.enlarged}
      >
        {truncateText(baseText)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', padding: SPACING.lg },
  enlarged: { ...ENLARGED_TEXT, marginTop: -SPACING.sm },
});
