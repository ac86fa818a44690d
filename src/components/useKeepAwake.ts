import { useEffect } from 'react';

import { useServices } from '@/state/AppContext';

export function useKeepAwake(isEnabled: boolean): void {
  const { keepAwake } = useServices();
  useEffect(() => {
    if (!isEnabled) return undefined;
    keepAwake.setEnabled(true);
    return () => keepAwake.setEnabled(false);
  }, [isEnabled, keepAwake]);
}
