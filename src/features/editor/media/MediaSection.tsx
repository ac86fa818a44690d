import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card, Divider } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { SectionCaption } from '@/components/SectionCaption';
import { useModalSubject } from '@/components/useModalSubject';
import type { MediaItem } from '@/domain/book';
import { setImageLineIndex } from '@/domain/imageLine';
import { getInlineMediaItems, hasUncommonCodec, MAX_MEDIA_ITEM_COUNT } from '@/domain/mediaItems';
import { useEditor, useEditorStore } from '@/features/editor/EditorContext';
import { SPACING } from '@/theme/metrics';

import { ImportProgress } from './ImportProgress';
import { LineField } from './LineField';
import { MediaSheet } from './MediaSheet';
import { MediaStrip } from './MediaStrip';
import { useMediaRemoval } from './useMediaRemoval';

export function MediaSection(): ReactElement {
  const { t } = useTranslation();
  const { applyEdit } = useEditorStore().getState();
  const document = useEditor((state) => state.syncedDraft);
  const isImporting = useEditor((state) => state.importProgress !== null);
  const items = getInlineMediaItems(document);
  const sheet = useModalSubject<MediaItem>();
  const removal = useMediaRemoval();

  function openItem(item: MediaItem): void {
    Keyboard.dismiss();
    sheet.openModal(item);
  }

  function removeItem(item: MediaItem): void {
    sheet.closeModal();
    removal.requestRemoval(item);
  }

  return (
    <View style={styles.section}>
      <SectionCaption
        title={t('editor.media.caption')}
        detail={`${items.length}/${MAX_MEDIA_ITEM_COUNT}`}
      />
      <Card>
        <View style={styles.strip}>
          <MediaStrip
            items={items}
            isImporting={isImporting}
            onOpenItem={openItem}
            onRemoveItem={removeItem}
          />
          {isImporting && <ImportProgress />}
          {items.some(hasUncommonCodec) && (
            <AppText variant="secondary" color="warningText">
              {t('editor.media.uncommonCodec')}
            </AppText>
          )}
        </View>
        <Divider />
        <View style={styles.line}>
          <LineField
            label={t('editor.line.label')}
            lineIndex={document.book.imageLineIndex}
            onChange={(lineIndex) => applyEdit((draft) => setImageLineIndex(draft, lineIndex))}
          />
        </View>
      </Card>
      {sheet.subject && (
        <MediaSheet
          itemId={sheet.subject.id}
          isVisible={sheet.isVisible}
          onClose={sheet.closeModal}
          onRemove={removeItem}
        />
      )}
      <ConfirmDialog {...removal.dialog} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  strip: { gap: SPACING.lg, padding: SPACING.lg },
  line: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
