import type { ColorName } from '@/theme/colors';
import { SIZE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link';

export const BUTTON_LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onFill',
  secondary: 'text',
  danger: 'onFill',
  link: 'accentText',
};

export const useButtonVariantStyles = createStylesHook((colors) => ({
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.card, borderColor: colors.border, borderWidth: SIZE.border },
  danger: { backgroundColor: colors.danger },
  link: { minHeight: SIZE.touchTarget },
}));
