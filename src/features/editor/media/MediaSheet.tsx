import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BarButton } from '@/components/BarButton';
import { Button } from '@/components/Button';
import { Checkbox } from '@/components/Checkbox';
import { FormSheet } from '@/components/FormSheet';
import type { ModalProps } from '@/components/ModalLayer';
import { TextField } from '@/components/TextField';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { MediaItem } from '@/domain/book';
import {
  getInlineMediaItems,
  moveMediaItem,
  setMediaDescription,
  setMediaLineIndex,
} from '@/domain/mediaItems';
import { useEditor, useEditorStore } from '@/features/editor/EditorContext';
import { SPACING } from '@/theme/metrics';

import { LineField } from './LineField';
import { MediaPreview } from './MediaPreview';

const PREVIEW_HEIGHT = 150;

interface MediaSheetProps extends ModalProps {
  itemId: string;
  onRemove(item: MediaItem): void;
}

/** The description, line and order of one picture or video. Changes apply at once. */
export function MediaSheet({
  itemId,
  onRemove,
  ...modalProps
}: MediaSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { applyEdit, applyKeystroke } = useEditorStore().getState();
  const item = useEditor((state) => state.draft.mediaItems.find(({ id }) => id === itemId));
  const imageLineIndex = useEditor((state) => state.draft.book.imageLineIndex);

  function setLineIndex(lineIndex: number | null): void {
    applyEdit((draft) => setMediaLineIndex(draft, itemId, lineIndex));
  }

  if (!item) return null;
  return (
    <FormSheet
      title={t(`editor.media.name.${item.kind}`, { number: item.order + 1 })}
      confirmLabel={t('common.done')}
      onConfirm={modalProps.onClose}
      {...modalProps}
    >
      <MediaPreview item={item} resizeMode="contain" style={styles.preview} />
      <TextField
        label={t('editor.media.description')}
        placeholder={t('editor.details.optional')}
        value={item.description}
        returnKeyType="done"
        onChangeText={(text) => applyKeystroke((draft) => setMediaDescription(draft, itemId, text))}
      >
        <AppText variant="secondary" color="secondaryText">
          {t('editor.media.descriptionNote')}
        </AppText>
      </TextField>
      <OrderRow item={item} />
      <View>
        <Checkbox
          label={t('editor.media.ownLine')}
          isChecked={item.lineIndex !== null}
          onChange={(isChecked) => setLineIndex(isChecked ? imageLineIndex : null)}
        />
        {item.lineIndex !== null && (
          <LineField
            label={t('editor.media.line')}
            lineIndex={item.lineIndex}
            onChange={setLineIndex}
          />
        )}
      </View>
      <Button
        label={t('editor.media.remove')}
        variant="secondary"
        icon={Trash2}
        onPress={() => onRemove(item)}
      />
    </FormSheet>
  );
}

/** Reorders without dragging. */
function OrderRow({ item }: { item: MediaItem }): ReactElement | null {
  const { t } = useTranslation();
  const { applyEdit } = useEditorStore().getState();
  const itemCount = useEditor((state) => getInlineMediaItems(state.draft).length);
  const position = t('editor.media.position', { number: item.order + 1, itemCount });
  useAnnouncement(itemCount > 1 ? position : null);

  function moveItem(step: number): void {
    applyEdit((draft) => moveMediaItem(draft, item.id, item.order + step));
  }

  if (itemCount === 1) return null;
  return (
    <View style={styles.orderRow}>
      <View style={styles.orderLabels}>
        <AppText>{t('editor.media.order')}</AppText>
        <AppText variant="secondary" color="secondaryText">
          {position}
        </AppText>
      </View>
      <BarButton
        label={t('editor.media.moveEarlier')}
        icon={ArrowLeft}
        isIconOnly
        isDisabled={item.order === 0}
        onPress={() => moveItem(-1)}
      />
      <BarButton
        label={t('editor.media.moveLater')}
        icon={ArrowRight}
        isIconOnly
        isDisabled={item.order === itemCount - 1}
        onPress={() => moveItem(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { height: PREVIEW_HEIGHT },
  orderRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  orderLabels: { flex: 1 },
});
