import { useId, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { getCoverColors } from '@/epub/coverColors';
import { useServices } from '@/state/AppContext';
import { getBookFileUrl } from '@/storage/bookFileUrl';
import { RADIUS, SIZE, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { AppText } from './AppText';

const FIRST_LETTER_OR_DIGIT = /[\p{L}\p{N}]\p{M}*/u;
const MAX_TITLE_LINE_COUNT = 5;

export const COVER_SHAPES = {
  thumbnail: { width: 52, height: 76, borderRadius: RADIUS.thumbnail },
  large: { width: 106, height: 156, borderRadius: RADIUS.cover },
};

interface CoverProps {
  bookId: string;
  title: string;
  /** The cover picture's localPath. */
  coverPath: string | null;
  size: keyof typeof COVER_SHAPES;
}

/** The cover picture, or a generated cover when there is none or it cannot be loaded. */
export function Cover({ bookId, title, coverPath, size }: CoverProps): ReactElement {
  const styles = useStyles();
  const { fileSystem } = useServices();
  const [failedPath, setFailedPath] = useState<string | null>(null);
  return (
    <View aria-hidden style={[styles.cover, COVER_SHAPES[size]]}>
      {coverPath !== null && coverPath !== failedPath ? (
        <Image
          source={{ uri: getBookFileUrl(fileSystem, bookId, coverPath) }}
          onError={() => setFailedPath(coverPath)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <GeneratedCover bookId={bookId} title={title} size={size} />
      )}
    </View>
  );
}

function GeneratedCover({ bookId, title, size }: Omit<CoverProps, 'coverPath'>): ReactElement {
  const styles = useStyles();
  const gradientId = useId();
  const coverColors = getCoverColors(bookId);
  const isThumbnail = size === 'thumbnail';
  return (
    <>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={coverColors.gradientStart} />
            <Stop offset="1" stopColor={coverColors.gradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <AppText
        variant={isThumbnail ? 'heading' : 'button'}
        color="onFill"
        maxScale={1}
        numberOfLines={MAX_TITLE_LINE_COUNT}
        style={styles.title}
      >
        {isThumbnail ? FIRST_LETTER_OR_DIGIT.exec(title)?.[0] : title}
      </AppText>
      <View style={[styles.stroke, { backgroundColor: coverColors.stroke }]} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    overflow: 'hidden',
    borderWidth: SIZE.border,
    borderColor: colors.border,
    backgroundColor: colors.track,
  },
  title: { paddingHorizontal: SPACING.md, textAlign: 'center' },
  stroke: { width: '42%', height: SPACING.xs, borderRadius: RADIUS.pill },
}));
