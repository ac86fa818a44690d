import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { MediaItem } from '@/domain/book';
import { RADIUS, SIZE, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { MediaPreview } from './MediaPreview';
import { useTileDrag, type TileDragOptions } from './useTileDrag';

const REMOVE_BUTTON_SIZE = 26;
/** Extends away from the thumbnail. MediaSheet has a full-size button for the same action. */
const REMOVE_HIT_SLOP = {
  top: SPACING.xl,
  right: SPACING.sm,
  bottom: SPACING.xxs,
  left: SPACING.xs,
};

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
        <Touchable aria-label={name} onPress={onOpen}>
          <MediaPreview item={item} resizeMode="cover" style={{ width: size, height: size }} />
        </Touchable>
      </GestureDetector>
      <Touchable
        aria-label={t('editor.media.removeItem', { name })}
        hitSlop={REMOVE_HIT_SLOP}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <Icon glyph={X} color="card" size="small" />
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: { position: 'absolute', top: 0, left: 0 },
  removeButton: {
    position: 'absolute',
    top: -SPACING.md,
    right: -SPACING.sm,
    width: REMOVE_BUTTON_SIZE,
    height: REMOVE_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: SIZE.focusBorder,
    borderColor: colors.card,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
}));
