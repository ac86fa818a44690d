import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { LineContext } from '@/domain/imageLine';
import { RADIUS, SIZE, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

/** A miniature of the page: the words before a picture, its position, and the words after it. */
export function LineExcerpt({
  precedingText,
  followingText,
}: Omit<LineContext, 'position'>): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.page}>
      <AppText variant="secondary" color="pageText">
        {precedingText}
      </AppText>
      <View style={styles.marker}>
        <Icon glyph={ImageIcon} color="accentText" size="small" />
        <View style={styles.rule} />
      </View>
      {followingText !== '' && (
        <AppText variant="secondary" color="pageText">
          {followingText}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: {
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.cover,
    backgroundColor: colors.page,
  },
  marker: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  rule: { flex: 1, height: SIZE.border, backgroundColor: colors.accentText },
}));
