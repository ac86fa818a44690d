import { useEffect, useState } from 'react';

import { useServices } from '@/state/AppContext';

/** Returns the height that the on-screen keyboard covers; 0 while it is hidden. */
export function useKeyboardHeight(): number {
  const { softKeyboard } = useServices();
  const [keyboardHeight, setKeyboardHeight] = useState(0);
  useEffect(() => softKeyboard.addHeightListener(setKeyboardHeight), [softKeyboard]);
  return keyboardHeight;
}
