import { useWindowDimensions } from 'react-native';

import { useKeyboardHeight } from '@/components/useKeyboardHeight';
import { useEditor } from '@/features/editor/EditorContext';
import { useWindowLayout, type WindowLayout } from '@/responsive/useWindowLayout';
import { useFontScale } from '@/state/AppContext';

/** Height above the keyboard, at the default text size, that fits more than the focused field. */
const MIN_FULL_LAYOUT_HEIGHT = 400;

interface BodyLayout extends WindowLayout {
  /** The keyboard is up for the heading or the body. */
  isTyping: boolean;
  /** So little height remains that everything except the focused field gives way. */
  isMinimal: boolean;
}

export function useBodyLayout(): BodyLayout {
  const windowLayout = useWindowLayout();
  const keyboardHeight = useKeyboardHeight();
  const visibleHeight = useWindowDimensions().height - keyboardHeight;
  const isTyping = useEditor((state) => state.isFieldFocused) && keyboardHeight > 0;
  const isMinimal = visibleHeight < MIN_FULL_LAYOUT_HEIGHT * useFontScale() && isTyping;
  return { ...windowLayout, isTyping, isMinimal };
}
