import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FaultStore } from '../../faults/faults';
import iconUrl from '../icon.svg';

export function BackgroundOverlay({ faults }: { faults: FaultStore }): ReactNode {
  const isInBackground = useStore(faults, (state) => state.isInBackground);
  if (!isInBackground) return null;

  return (
    <div className="background-overlay">
      <img src={iconUrl} alt="" />
      <p>Nazori is in the background</p>
      <button onClick={() => faults.setState({ isInBackground: false })}>Return to app</button>
    </div>
  );
}
