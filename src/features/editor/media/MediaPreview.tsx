import ImageOff from 'lucide-react-native/icons/image-off';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { MediaItem } from '@/domain/book';
import { useEditor } from '@/features/editor/EditorContext';
import { formatDuration } from '@/i18n/formatters';
import { useServices } from '@/state/AppContext';
import { getBookFilePath } from '@/storage/fileLayout';
import { RADIUS, SIZE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

interface MediaPreviewProps {
  item: MediaItem;
  resizeMode: 'cover' | 'contain';
  style: StyleProp<ViewStyle>;
}

/** The picture, a placeholder when its file cannot be loaded, or a video's play tile. */
export function MediaPreview({ item, resizeMode, style }: MediaPreviewProps): ReactElement {
  const styles = useStyles();
  const { fileSystem } = useServices();
  const bookId = useEditor((state) => state.draft.book.id);
  const [hasFailed, setHasFailed] = useState(false);

  if (item.kind === 'video') {
    return (
      <View style={[styles.frame, styles.video, style]}>
        <Icon glyph={Play} color="onFill" size="small" isFilled />
        <AppText variant="count" color="onFill" maxScale={1} numberOfLines={1}>
          {formatDuration(item.durationMs ?? 0)}
        </AppText>
      </View>
    );
  }

  const uri = fileSystem.getFileUrl(getBookFilePath(fileSystem, bookId, item.localPath));
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {hasFailed ? (
        <Icon glyph={ImageOff} color="secondaryText" />
      ) : (
        <Image
          source={{ uri }}
          resizeMode={resizeMode}
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: SIZE.border,
    borderColor: colors.border,
    borderRadius: RADIUS.field,
    backgroundColor: colors.recessed,
  },
  video: { backgroundColor: colors.backdrop },
}));
