import ImageIcon from 'lucide-react-native/icons/image';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BarButton } from '@/components/BarButton';
import { Cover } from '@/components/Cover';
import type { MediaItem } from '@/domain/book';
import { getCoverItem } from '@/domain/mediaItems';
import { useEditor } from '@/features/editor/EditorContext';
import { ImportProgress } from '@/features/editor/media/ImportProgress';
import { useAddMedia } from '@/features/editor/media/useAddMedia';
import { useFontScale } from '@/state/AppContext';
import { SIZE, SPACING } from '@/theme/metrics';

/** At the default text size. With less room, the details move under the cover. */
const MIN_DETAILS_WIDTH = 150;

export function CoverPicker({ onRemove }: { onRemove(cover: MediaItem): void }): ReactElement {
  const { t } = useTranslation();
  const addCover = useAddMedia('cover');
  const draft = useEditor((state) => state.draft);
  const isImporting = useEditor((state) => state.importProgress !== null);
  const cover = getCoverItem(draft);
  return (
    <View style={styles.row}>
      <Cover
        bookId={draft.book.id}
        title={draft.book.title}
        coverPath={cover?.localPath ?? null}
        size="large"
      />
      <View style={[styles.details, { flexBasis: MIN_DETAILS_WIDTH * useFontScale() }]}>
        <AppText variant="rowTitle">{t('editor.cover.label')}</AppText>
        <AppText variant="secondary" color="secondaryText">
          {t('editor.cover.note')}
        </AppText>
        <View style={styles.actions}>
          {isImporting ? (
            <ImportProgress />
          ) : (
            <BarButton
              label={cover ? t('editor.cover.change') : t('editor.cover.choose')}
              icon={ImageIcon}
              onPress={addCover}
            />
          )}
          {cover && !isImporting && (
            <BarButton
              label={t('editor.cover.remove')}
              icon={Trash2}
              isIconOnly
              onPress={() => onRemove(cover)}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xl },
  details: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs },
  actions: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    gap: SPACING.md,
    marginTop: SPACING.md,
  },
});
