import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SIZE, SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import { BUTTON_LABEL_COLORS, useButtonVariantStyles, type ButtonVariant } from './buttonVariants';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const variantStyle = useButtonVariantStyles()[variant];
  const color = BUTTON_LABEL_COLORS[variant];
  return (
    <Touchable aria-label={label} style={[styles.button, variantStyle, style]} {...touchableProps}>
      {icon && <Icon glyph={icon} color={color} />}
      <AppText variant="button" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
