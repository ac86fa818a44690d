import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useWindowLayout } from '@/responsive/useWindowLayout';
import type { LibraryEntry } from '@/storage/bookSummary';
import { DURATION_MS, ICON_SIZE, RADIUS, SIZE, SPACING } from '@/theme/metrics';
import { BAR_FONT_SCALE } from '@/theme/typography';
import { createStylesHook } from '@/theme/useTheme';

import { BookDetails } from './BookDetails';
import { getEntryLabel, getEntryTitle } from './entryLabels';

const DELETE_BUTTON_WIDTH = 88;
const REVEAL_TIMING = { duration: DURATION_MS.transition };

interface BookRowProps {
  entry: LibraryEntry;
  isEditing: boolean;
  isDeleteRevealed: boolean;
  onOpen(): void;
  onToggleDelete(): void;
  onDelete(): void;
}

export function BookRow({
  entry,
  isEditing,
  isDeleteRevealed,
  onOpen,
  onToggleDelete,
  onDelete,
}: BookRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sideMargin } = useWindowLayout();
  const revealStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isDeleteRevealed ? -DELETE_BUTTON_WIDTH : 0, REVEAL_TIMING) },
    ],
  }));

  return (
    <View style={styles.container}>
      <Animated.View style={[styles.slidingLayer, { paddingHorizontal: sideMargin }, revealStyle]}>
        <View style={styles.row}>
          {isEditing && (
            <Touchable
              aria-label={t('library.revealDelete', { title: getEntryTitle(t, entry) })}
              aria-expanded={isDeleteRevealed}
              onPress={onToggleDelete}
              style={styles.markerTarget}
            >
              <View style={styles.marker}>
                <Icon glyph={Minus} color="onFill" size="small" />
              </View>
            </Touchable>
          )}
          <Touchable
            aria-label={getEntryLabel(t, entry)}
            onPress={isDeleteRevealed ? onToggleDelete : onOpen}
            style={styles.details}
          >
            <BookDetails entry={entry} />
            <Icon
              glyph={isEditing && entry.isReadable ? Pencil : ChevronRight}
              color="secondaryText"
            />
          </Touchable>
        </View>
        <Divider />
      </Animated.View>
      {isEditing && (
        // Stays mounted under the sliding layer, so that it is visible while the layer slides back.
        <View aria-hidden={!isDeleteRevealed} style={styles.deleteLayer}>
          <Touchable isDisabled={!isDeleteRevealed} onPress={onDelete} style={styles.deleteButton}>
            <AppText variant="button" color="onFill" maxScale={BAR_FONT_SCALE}>
              {t('common.delete')}
            </AppText>
          </Touchable>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flexGrow: 1, overflow: 'hidden' },
  slidingLayer: { flexGrow: 1, zIndex: 1, backgroundColor: colors.background },
  row: { flexGrow: 1, flexDirection: 'row' },
  markerTarget: {
    width: SIZE.touchTarget,
    marginLeft: -SPACING.md,
    paddingLeft: SPACING.md,
    justifyContent: 'center',
  },
  marker: {
    width: ICON_SIZE.large,
    height: ICON_SIZE.large,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.danger,
  },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.lg,
  },
  deleteLayer: {
    position: 'absolute',
    top: SIZE.border,
    right: 0,
    bottom: SIZE.border,
    width: DELETE_BUTTON_WIDTH,
  },
  deleteButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
}));
