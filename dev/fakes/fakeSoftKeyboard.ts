import type { SoftKeyboard } from '@/services/system';

export interface FakeSoftKeyboard extends SoftKeyboard {
  setHeight(height: number): void;
}

export function createFakeSoftKeyboard(): FakeSoftKeyboard {
  const listeners = new Set<(height: number) => void>();

  return {
    addHeightListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setHeight: (height) => listeners.forEach((listener) => listener(height)),
  };
}
