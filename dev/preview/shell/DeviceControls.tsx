import type { ReactNode } from 'react';

import { SegmentedControl, SelectControl, SwitchControl } from './controls';
import { DEVICES, type DeviceName } from './devices';
import { updateShellSettings, useShellSettings } from './shellSettings';

const DEVICE_LABELS = Object.fromEntries(
  Object.entries(DEVICES).map(([name, device]) => [name, device.label]),
) as Record<DeviceName, string>;

const FONT_SCALE_LABELS: Record<string, string> = { 100: '100%', 135: '135%', 200: '200%' };
const LANGUAGE_LABELS: Record<string, string> = { en: 'English', ja: '日本語' };

export function DeviceControls(): ReactNode {
  const settings = useShellSettings();

  return (
    <section>
      <h2>Device</h2>
      <SelectControl
        label="Size"
        value={settings.deviceName}
        labelByValue={DEVICE_LABELS}
        onChange={(deviceName) => updateShellSettings({ deviceName })}
      />
      <SegmentedControl
        label="Platform"
        value={settings.platform}
        labelByValue={{ ios: 'iOS', android: 'Android' }}
        onChange={(platform) => updateShellSettings({ platform })}
      />
      <SegmentedControl
        label="Scheme"
        value={settings.colorScheme}
        labelByValue={{ light: 'Light', dark: 'Dark' }}
        onChange={(colorScheme) => updateShellSettings({ colorScheme })}
      />
      <SegmentedControl
        label="Language"
        value={settings.language}
        labelByValue={LANGUAGE_LABELS}
        onChange={(language) => updateShellSettings({ language })}
      />
      <SegmentedControl
        label="Text"
        value={String(Math.round(settings.fontScale * 100))}
        labelByValue={FONT_SCALE_LABELS}
        onChange={(percentage) => updateShellSettings({ fontScale: Number(percentage) / 100 })}
      />
      <SwitchControl
        label="On-screen keyboard"
        isOn={settings.hasSoftKeyboard}
        onChange={(hasSoftKeyboard) => updateShellSettings({ hasSoftKeyboard })}
      />
    </section>
  );
}
