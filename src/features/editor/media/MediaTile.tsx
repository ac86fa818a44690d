import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { MediaItem } from '@/domain/book';
import { RADIUS, SIZE, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { MediaPreview } from './MediaPreview';
import { useTileDrag, type TileDragOptions } from './useTileDrag';

const REMOVE_BADGE_SIZE = 26;
/** Touch area outside the thumbnail: above it for the remove button, below it for the tile. */
export const TILE_INSETS = { top: 24, bottom: SPACING.lg };

interface MediaTileProps extends Omit<TileDragOptions, 'itemId'> {
  item: MediaItem;
  size: number;
  onOpen(): void;
  onRemove(): void;
}

export function MediaTile({
  item,
  size,
  onOpen,
  onRemove,
  ...dragOptions
}: MediaTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { gesture, animatedStyle } = useTileDrag({ itemId: item.id, ...dragOptions });
  const name = t(`editor.media.name.${item.kind}`, { number: item.order + 1 });
  return (
    <Animated.View style={[styles.tile, animatedStyle]}>
      <GestureDetector gesture={gesture}>
        <Touchable aria-label={name} onPress={onOpen} style={styles.openButton}>
          <MediaPreview item={item} resizeMode="cover" style={{ width: size, height: size }} />
        </Touchable>
      </GestureDetector>
      <Touchable
        aria-label={t('editor.media.removeItem', { name })}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={styles.removeBadge}>
          <Icon glyph={X} color="card" size="small" />
        </View>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    position: 'absolute',
    top: 0,
    left: 0,
    paddingTop: TILE_INSETS.top,
    paddingRight: SPACING.sm,
  },
  openButton: { paddingBottom: TILE_INSETS.bottom },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingBottom: SPACING.xs,
  },
  removeBadge: {
    width: REMOVE_BADGE_SIZE,
    height: REMOVE_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: SIZE.focusBorder,
    borderColor: colors.card,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
}));
