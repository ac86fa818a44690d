import './keyboardPanel.css';

import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useStore, type StoreApi } from 'zustand';

const KEY_ROWS = [
  [...'qwertyuiop'],
  [...'asdfghjkl'],
  ['⇧', ...'zxcvbnm', '⌫'],
  ['123', 'space', 'return'],
];

/** Covers what a phone's keyboard would cover. Its keys are only a picture. */
export function KeyboardPanel({ heightStore }: { heightStore: StoreApi<number> }): ReactNode {
  const height = useStore(heightStore);
  if (height === 0) return null;

  return createPortal(
    <div className="keyboard-panel" style={{ height }} aria-hidden>
      {KEY_ROWS.map((labels) => (
        <div key={labels[0]}>
          {labels.map((label) => (
            <span key={label} data-label={label} />
          ))}
        </div>
      ))}
    </div>,
    document.body,
  );
}
