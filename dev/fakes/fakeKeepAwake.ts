import type { KeepAwake } from '@/services/system';

interface FakeKeepAwake extends KeepAwake {
  isEnabled(): boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  let isCurrentlyEnabled = false;

  return {
    setEnabled(isEnabled) {
      isCurrentlyEnabled = isEnabled;
    },
    isEnabled: () => isCurrentlyEnabled,
  };
}
