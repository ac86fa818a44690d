import { useStore } from 'zustand';

import type { FaultStore } from './faults';

export function useRenderFault(faults: FaultStore): void {
  const shouldThrow = useStore(faults, (state) => state.shouldThrowOnRender);
  if (shouldThrow) throw new Error('shouldThrowOnRender is true');
}
