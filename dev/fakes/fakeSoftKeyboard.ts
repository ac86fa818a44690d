import type { SoftKeyboard } from '@/services/system';

interface FakeSoftKeyboard extends SoftKeyboard {
  setHeight(height: number): void;
}

export function createFakeSoftKeyboard(): FakeSoftKeyboard {
  const listeners = new Set<(height: number) => void>();
  let currentHeight = 0;

  return {
    addHeightListener(listener) {
      listeners.add(listener);
      listener(currentHeight);
      return () => listeners.delete(listener);
    },
    setHeight(height) {
      currentHeight = height;
      listeners.forEach((listener) => listener(height));
    },
  };
}
