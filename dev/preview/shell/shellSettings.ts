import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { PreviewParameters } from '../parameters';
import type { DeviceName } from './devices';

interface ShellSettings extends Omit<PreviewParameters, 'insets' | 'heldOperation'> {
  deviceName: DeviceName;
  colorScheme: 'light' | 'dark';
}

function getDefaultSettings(): ShellSettings {
  return {
    deviceName: 'phone',
    platform: 'ios',
    colorScheme: matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light',
    language: navigator.language.startsWith('ja') ? 'ja' : 'en',
    fontScale: 1,
    hasSoftKeyboard: false,
    library: 'samples',
  };
}

export const useShellSettings = create<ShellSettings>()(
  persist(getDefaultSettings, {
    name: 'nazori-shell',
    storage: createJSONStorage(() => sessionStorage),
  }),
);

export function updateShellSettings(changes: Partial<ShellSettings>): void {
  useShellSettings.setState(changes);
}
