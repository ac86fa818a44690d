import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BarButton } from '@/components/BarButton';
import { useWindowLayout } from '@/responsive/useWindowLayout';
import { useIsAndroid } from '@/state/AppContext';
import type { LibraryEntry } from '@/storage/bookSummary';
import { SPACING } from '@/theme/metrics';
import { BAR_FONT_SCALE } from '@/theme/typography';

interface LibraryHeaderProps {
  /** Null until the library has loaded. */
  entries: LibraryEntry[] | null;
  isEditing: boolean;
  onToggleEditing(): void;
  onAddBook(): void;
}

export function LibraryHeader({
  entries,
  isEditing,
  onToggleEditing,
  onAddBook,
}: LibraryHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isAndroid = useIsAndroid();
  const { sideMargin } = useWindowLayout();
  return (
    <View style={[styles.header, { paddingHorizontal: sideMargin }]}>
      <View style={styles.titleColumn}>
        <AppText role="heading" variant="screenTitle" numberOfLines={1}>
          {t('library.title')}
        </AppText>
        {entries && <BookCount entries={entries} />}
      </View>
      {entries && (
        <View style={styles.actions}>
          {entries.length > 0 && (
            <BarButton
              label={t(isEditing ? 'common.done' : 'common.edit')}
              onPress={onToggleEditing}
            />
          )}
          {!isAndroid && (
            <BarButton
              label={t('library.addBook')}
              icon={Plus}
              isIconOnly
              variant="primary"
              onPress={onAddBook}
            />
          )}
        </View>
      )}
    </View>
  );
}

function BookCount({ entries }: { entries: LibraryEntry[] }): ReactElement {
  const { t } = useTranslation();
  const builtCount = entries.filter(
    (entry) => entry.isReadable && entry.summary.status === 'built',
  ).length;
  const bookCountText = t('library.bookCount', { count: entries.length });
  return (
    <AppText variant="count" color="secondaryText" maxScale={BAR_FONT_SCALE}>
      {builtCount > 0 ? t('library.withBuiltCount', { bookCountText, builtCount }) : bookCountText}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
  titleColumn: { flex: 1 },
  actions: { flexDirection: 'row', gap: SPACING.md, paddingTop: SPACING.sm },
});
