import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SIZE, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

/** The height that the button covers above the bottom safe area. */
export const ADD_BUTTON_CLEARANCE = SIZE.floatingButton + SPACING.xl;

/** Android's floating action button. */
export function AddBookButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + SPACING.xl;
  return (
    <Touchable
      aria-label={t('library.addBook')}
      onPress={onPress}
      style={[styles.button, { bottom }]}
    >
      <Icon glyph={Plus} color="onFill" size="large" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    position: 'absolute',
    right: SPACING.xl,
    width: SIZE.floatingButton,
    height: SIZE.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.accent,
    boxShadow: `0 3px 10px ${colors.shadow}`,
  },
}));
