import { useState, type ReactElement, type ReactNode } from 'react';
import { TouchableWithoutFeedback, View, type StyleProp, type ViewStyle } from 'react-native';

import { getTouchableStyle } from '@/components/Touchable';
import { PAINT_DELAY_MS } from '@/page/runAfterPaintDelay';

interface TransportTouchableProps {
  label: string;
  isDisabled: boolean;
  onPressIn(): void;
  onPress(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * The Touchable of a transport button. Pressable renders its release in the task of the press,
 * and React Native sends the page's command only after that task, so this one has `delayPressOut`.
 */
export function TransportTouchable({
  label,
  isDisabled,
  onPressIn,
  onPress,
  style,
  children,
}: TransportTouchableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);

  function handlePressIn(): void {
    setIsPressed(true);
    onPressIn();
  }

  return (
    <TouchableWithoutFeedback
      disabled={isDisabled}
      delayPressIn={0}
      delayPressOut={PAINT_DELAY_MS}
      // The microphone would record Android's click sound.
      touchSoundDisabled
      onPressIn={handlePressIn}
      onPressOut={() => setIsPressed(false)}
      onPress={onPress}
    >
      <View
        role="button"
        aria-label={label}
        style={getTouchableStyle(style, { isDisabled, isPressed })}
      >
        {children}
      </View>
    </TouchableWithoutFeedback>
  );
}
