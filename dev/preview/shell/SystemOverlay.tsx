import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FaultStore } from '../../faults/faults';
import iconUrl from '../icon.svg';

/** Shows what the system would put in front of the app. */
export function SystemOverlay({ faults }: { faults: FaultStore }): ReactNode {
  const { isCallActive, isInBackground } = useStore(faults);

  return (
    <>
      {isInBackground && (
        <div className="background-overlay">
          <img src={iconUrl} alt="" />
          <p>Nazori is in the background</p>
          <button onClick={() => faults.setState({ isInBackground: false })}>Return to app</button>
        </div>
      )}
      {isCallActive && (
        <button className="call-indicator" onClick={() => faults.setState({ isCallActive: false })}>
          End call
        </button>
      )}
    </>
  );
}
