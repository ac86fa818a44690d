import { useWindowDimensions } from 'react-native';

import { useKeyboardHeight } from '@/components/useKeyboardHeight';
import { useEditor } from '@/features/editor/EditorContext';
import { useWindowLayout, type WindowLayout } from '@/responsive/useWindowLayout';
import { useFontScale } from '@/state/AppContext';

/** Window heights above the keyboard, at the default text size. */
const MIN_FULL_LAYOUT_HEIGHT = 400;
const MIN_BANNER_LAYOUT_HEIGHT = 300;

interface BodyLayout extends WindowLayout {
  /** The keyboard is up for the heading or the body. */
  isTyping: boolean;
  /** The height above the keyboard is too small for the heading and the ruby chips. */
  isMinimal: boolean;
  shouldShowBanner: boolean;
}

export function useBodyLayout(): BodyLayout {
  const windowLayout = useWindowLayout();
  const keyboardHeight = useKeyboardHeight();
  const visibleHeight = (useWindowDimensions().height - keyboardHeight) / useFontScale();
  const isTyping = useEditor((state) => state.isFieldFocused) && keyboardHeight > 0;
  return {
    ...windowLayout,
    isTyping,
    isMinimal: isTyping && visibleHeight < MIN_FULL_LAYOUT_HEIGHT,
    shouldShowBanner: !isTyping || visibleHeight >= MIN_BANNER_LAYOUT_HEIGHT,
  };
}
