import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View, type LayoutChangeEvent } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { MediaItem } from '@/domain/book';
import { MAX_MEDIA_ITEM_COUNT, moveMediaItem } from '@/domain/mediaItems';
import { useEditorStore } from '@/features/editor/EditorContext';
import { RADIUS, SIZE, SPACING } from '@/theme/metrics';
import { createStylesHook, useColors } from '@/theme/useTheme';

import { MediaTile, TILE_INSETS } from './MediaTile';
import { useAddMedia } from './useAddMedia';
import type { Drag } from './useTileDrag';

const TILE_GAP = SPACING.md;
const MAX_SLOT_WIDTH = 80;

interface MediaStripProps {
  items: MediaItem[];
  isImporting: boolean;
  onOpenItem(item: MediaItem): void;
  onRemoveItem(item: MediaItem): void;
}

/** Every slot fits the width, so a horizontal drag reorders and never scrolls. */
export function MediaStrip({
  items,
  isImporting,
  onOpenItem,
  onRemoveItem,
}: MediaStripProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { applyEdit } = useEditorStore().getState();
  const addMedia = useAddMedia('body');
  const drag = useSharedValue<Drag | null>(null);
  const [slotWidth, setSlotWidth] = useState(SIZE.touchTarget + TILE_GAP);
  const size = slotWidth - TILE_GAP;

  const itemIds = items.map(({ id }) => id);
  const orderKey = itemIds.join();
  useEffect(() => drag.set(null), [drag, orderKey]);

  function fitSlots({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // The width is 0 while the options are hidden.
    if (layout.width === 0) return;
    setSlotWidth(Math.min(MAX_SLOT_WIDTH, (layout.width + TILE_GAP) / MAX_MEDIA_ITEM_COUNT));
  }

  return (
    <View
      onLayout={fitSlots}
      style={[styles.strip, items.length > 0 && styles.tileInsets, { minHeight: size }]}
    >
      {items.map((item) => (
        <MediaTile
          key={item.id}
          item={item}
          itemIds={itemIds}
          size={size}
          slotWidth={slotWidth}
          drag={drag}
          onMove={(order) => applyEdit((draft) => moveMediaItem(draft, item.id, order))}
          onOpen={() => onOpenItem(item)}
          onRemove={() => onRemoveItem(item)}
        />
      ))}
      {items.length < MAX_MEDIA_ITEM_COUNT && (
        <Touchable
          aria-label={t('editor.media.add')}
          aria-busy={isImporting}
          onPress={addMedia}
          style={[
            styles.addTile,
            { width: size, height: size, marginLeft: items.length * slotWidth },
          ]}
        >
          {isImporting ? (
            <ActivityIndicator aria-hidden color={colors.accentText} />
          ) : (
            <Icon glyph={Plus} color="secondaryText" />
          )}
        </Touchable>
      )}
      {items.length === 0 && (
        <AppText variant="secondary" color="secondaryText" style={styles.emptyNote}>
          {t('editor.media.empty', { itemLimit: MAX_MEDIA_ITEM_COUNT })}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: { flexDirection: 'row', alignItems: 'center' },
  // The negative margin lets the tiles' touch areas use the padding of the card.
  tileInsets: {
    boxSizing: 'content-box',
    marginVertical: -SPACING.lg,
    paddingTop: TILE_INSETS.top,
    paddingBottom: TILE_INSETS.bottom,
  },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: SIZE.border,
    borderStyle: 'dashed',
    borderColor: colors.fieldOutline,
    borderRadius: RADIUS.field,
  },
  emptyNote: { flex: 1, paddingLeft: SPACING.lg },
}));
