import './shell.css';

import { useEffect, useState, type ReactNode } from 'react';

import { removeContainer } from '../files/browserFileSystem';
import iconUrl from '../icon.svg';
import { getAppUrl } from '../parameters';
import type { PreviewHost } from '../previewHost';
import { BackgroundOverlay } from './BackgroundOverlay';
import { DeviceControls } from './DeviceControls';
import { DeviceFrame } from './DeviceFrame';
import { DEVICES } from './devices';
import { FaultControls } from './FaultControls';
import { LibraryControls } from './LibraryControls';
import { useShellSettings } from './shellSettings';

export function Shell(): ReactNode {
  const { deviceName, platform, colorScheme, language, fontScale, hasSoftKeyboard, library } =
    useShellSettings();
  const [host, setHost] = useState<PreviewHost>();
  const [isResetting, setIsResetting] = useState(false);
  const device = DEVICES[deviceName];

  useEffect(() => {
    host?.display.setState({ insets: device.insets, fontScale, hasSoftKeyboard });
  }, [host, device, fontScale, hasSoftKeyboard]);

  async function resetLibrary(): Promise<void> {
    if (!confirm('Delete the books and recordings that you added to this library?')) return;
    setIsResetting(true);
    await removeContainer(library);
    setIsResetting(false);
  }

  return (
    // An iframe's prefers-color-scheme follows the color-scheme of the element that embeds it.
    <div className="shell" style={{ colorScheme }}>
      <aside aria-label="Preview controls">
        <header>
          <img src={iconUrl} alt="" />
          <h1>Nazori</h1>
          <p>Browser preview</p>
        </header>
        <DeviceControls />
        <LibraryControls onReset={() => void resetLibrary()} />
        {host && <FaultControls host={host} />}
      </aside>
      <main>
        <DeviceFrame device={device} platform={platform}>
          {!isResetting && (
            <iframe
              title="Nazori"
              src={getAppUrl({ platform, language, library })}
              onLoad={(event) => setHost(event.currentTarget.contentWindow?.nazoriPreview)}
            />
          )}
          {host && <BackgroundOverlay faults={host.faults} />}
        </DeviceFrame>
      </main>
    </div>
  );
}
