import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { OPACITY } from '@/theme/metrics';

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  isDisabled?: boolean;
  onPress(): void;
}

/** The base of every control: a button role, and the pressed and disabled appearance. */
export function Touchable({
  style,
  isDisabled = false,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => getTouchableStyle(style, { isDisabled, isPressed: pressed })}
      {...pressableProps}
    />
  );
}

/** `style` can override the disabled opacity. */
export function getTouchableStyle(
  style: StyleProp<ViewStyle>,
  { isDisabled, isPressed }: { isDisabled: boolean; isPressed: boolean },
): StyleProp<ViewStyle> {
  return [isDisabled && styles.disabled, style, isPressed && !isDisabled && styles.pressed];
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
