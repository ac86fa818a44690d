import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SIZE, SPACING } from '@/theme/metrics';
import { BAR_FONT_SCALE } from '@/theme/typography';

import { AppText } from './AppText';
import type { ButtonProps } from './Button';
import { BUTTON_LABEL_COLORS, useButtonVariantStyles } from './buttonVariants';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface BarButtonProps extends ButtonProps {
  /** Shows the icon in a circle; `label` is then for screen readers only. */
  isIconOnly?: boolean;
}

/** The capsule or circle used in bars and sheet headers. */
export function BarButton({
  label,
  variant = 'secondary',
  icon,
  isIconOnly = false,
  style,
  ...touchableProps
}: BarButtonProps): ReactElement {
  const variantStyle = useButtonVariantStyles()[variant];
  const color = BUTTON_LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.circle, !isIconOnly && styles.capsule, variantStyle, style]}
      {...touchableProps}
    >
      {icon && <Icon glyph={icon} color={color} />}
      {!isIconOnly && (
        <AppText variant="button" color={color} maxScale={BAR_FONT_SCALE} numberOfLines={1}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    minWidth: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  capsule: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.xl },
});
