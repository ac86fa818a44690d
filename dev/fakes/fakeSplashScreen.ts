import type { SplashScreen } from '@/services/system';

interface FakeSplashScreen extends SplashScreen {
  isVisible(): boolean;
}

export function createFakeSplashScreen(): FakeSplashScreen {
  let isVisible = true;

  return {
    isVisible: () => isVisible,
    async hideSplash() {
      isVisible = false;
    },
  };
}
