import type { Clipboard } from '@/services/system';

interface FakeClipboard extends Clipboard {
  setText(text: string): void;
}

export function createFakeClipboard(): FakeClipboard {
  let currentText = '';

  return {
    readText: async () => currentText,
    setText(text) {
      currentText = text;
    },
  };
}
