import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Cover } from '@/components/Cover';
import { Icon } from '@/components/Icon';
import type { BookDocument } from '@/domain/book';
import { getCoverItem } from '@/domain/mediaItems';
import { useWindowLayout } from '@/responsive/useWindowLayout';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

/** The cover at the top of the build sheet. Omitted in a short window, to keep the actions in view. */
export function BuildCover({
  document,
  isFinished,
}: {
  document: BookDocument;
  isFinished: boolean;
}): ReactElement | null {
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  if (isShort) return null;
  const { id, title } = document.book;
  return (
    <View style={styles.cover}>
      <Cover
        bookId={id}
        title={title}
        coverPath={getCoverItem(document)?.localPath ?? null}
        size="large"
      />
      {isFinished && (
        <View style={styles.checkMark}>
          <Icon glyph={Check} color="onStatusFill" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cover: { alignSelf: 'center', marginTop: SPACING.xs },
  checkMark: {
    position: 'absolute',
    right: -SPACING.lg,
    bottom: -SPACING.md,
    padding: SPACING.xs,
    borderWidth: SPACING.xs,
    borderColor: colors.card,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.successFill,
  },
}));
