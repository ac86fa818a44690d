import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Faults, MicrophoneAccess } from '../../faults/faults';
import type { PreviewHost } from '../previewHost';
import { SelectControl, SwitchControl } from './controls';

const MICROPHONE_LABELS: Record<MicrophoneAccess, string> = {
  allowed: 'Allowed',
  notAsked: 'Not asked yet',
  denied: 'Denied',
  blocked: 'Blocked',
};

const SWITCHES: [name: Exclude<keyof Faults, 'microphoneAccess'>, label: string][] = [
  ['isMicrophoneStartSlow', 'Microphone starts slowly'],
  ['isCallActive', 'Phone call'],
  ['isInBackground', 'App in the background'],
  ['isDiskFull', 'Disk full'],
  ['shouldFailWrites', 'Writes fail'],
  ['isStorageSlow', 'Slow storage'],
  ['isPhotoAccessDenied', 'Photo access denied'],
  ['shouldFailVideoLoad', 'Video fails to load'],
  ['shouldThrowOnRender', 'Page view throws'],
];

export function FaultControls({ host }: { host: PreviewHost }): ReactNode {
  const faults = useStore(host.faults);

  return (
    <section>
      <h2>Faults</h2>
      <SelectControl
        label="Microphone"
        value={faults.microphoneAccess}
        labelByValue={MICROPHONE_LABELS}
        onChange={(microphoneAccess) => host.faults.setState({ microphoneAccess })}
      />
      {SWITCHES.map(([name, label]) => (
        <SwitchControl
          key={name}
          label={label}
          isOn={faults[name]}
          onChange={(isOn) => host.faults.setState({ [name]: isOn })}
        />
      ))}
      <button onClick={host.endPageProcess}>End the page’s process</button>
    </section>
  );
}
