import './deviceFrame.css';

import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';

import type { PlatformName } from '@/services/system';

import type { Device } from './devices';

/** The bezel and a margin, on both sides together. */
const FRAME_ALLOWANCE_PX = 72;

type DeviceFrameProps = PropsWithChildren<{ device: Device; platform: PlatformName }>;

function StatusBar({ height }: { height: number }): ReactNode {
  return (
    <div className="status-bar" style={{ height }} aria-hidden>
      9:41
      <svg viewBox="0 0 72 14" fill="none" stroke="currentColor" strokeLinecap="round">
        <path d="M2 11V9.5M6.5 11V7.5M11 11V5M15.5 11V2.5" strokeWidth="3" />
        <path d="M24.5 5a10 10 0 0 1 14 0M27.5 8.2a5.8 5.8 0 0 1 8 0" strokeWidth="2" />
        <path d="M31.5 11.3h0" strokeWidth="3" />
        <rect x="45.5" y="1" width="23" height="12" rx="3.8" opacity="0.45" />
        <rect x="48" y="3.5" width="18" height="7" rx="1.6" fill="currentColor" />
        <path d="M70.6 5.7v2.6" strokeWidth="1.4" opacity="0.45" />
      </svg>
    </div>
  );
}

/** Draws the device around its screen, scaled down when the window is too small for it. */
export function DeviceFrame({ device, platform, children }: DeviceFrameProps): ReactNode {
  const { width, height, cornerRadius, hasCameraCutout } = device;
  const [topInset, , bottomInset] = device.insets;
  const [available, setAvailable] = useState({ width: Infinity, height: Infinity });
  const scale = Math.min(
    1,
    available.width / (width + FRAME_ALLOWANCE_PX),
    available.height / (height + FRAME_ALLOWANCE_PX),
  );

  const observeViewport = useCallback((viewport: HTMLDivElement) => {
    const observer = new ResizeObserver(() => setAvailable(viewport.getBoundingClientRect()));
    observer.observe(viewport);
    return () => observer.disconnect();
  }, []);

  return (
    <div className="device-viewport" ref={observeViewport}>
      <div
        className="device"
        data-platform={platform}
        data-orientation={width > height ? 'landscape' : 'portrait'}
        style={{ width, height, borderRadius: cornerRadius, transform: `scale(${scale})` }}
      >
        {topInset > 0 && <StatusBar height={topInset} />}
        {hasCameraCutout && <div className="camera-cutout" />}
        {bottomInset > 0 && <div className="home-bar" />}
        {children}
      </div>
      <p className="device-caption">
        {width} × {height} · {Math.round(scale * 100)}%
      </p>
    </div>
  );
}
