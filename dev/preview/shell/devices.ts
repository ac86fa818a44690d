import type { Insets } from '../parameters';

export interface Device {
  label: string;
  width: number;
  height: number;
  insets: Insets;
  cornerRadius: number;
  hasCameraCutout?: boolean;
}

const TABLET = { insets: [24, 0, 20, 0], cornerRadius: 18 } satisfies Partial<Device>;
const PHONE = { cornerRadius: 46, hasCameraCutout: true };

export const DEVICES = {
  phone: { ...PHONE, label: 'Phone', width: 390, height: 844, insets: [47, 0, 34, 0] },
  smallPhone: {
    label: 'Small phone',
    width: 320,
    height: 568,
    insets: [20, 0, 0, 0],
    cornerRadius: 12,
  },
  phoneLandscape: {
    ...PHONE,
    label: 'Phone, landscape',
    width: 844,
    height: 390,
    insets: [0, 47, 21, 47],
  },
  narrowSplit: { ...TABLET, label: 'Split screen, narrow', width: 320, height: 820 },
  halfSplit: { ...TABLET, label: 'Split screen, half', width: 507, height: 820 },
  tablet: { ...TABLET, label: 'Tablet', width: 820, height: 1180 },
  tabletLandscape: { ...TABLET, label: 'Tablet, landscape', width: 1180, height: 820 },
} satisfies Record<string, Device>;

export type DeviceName = keyof typeof DEVICES;
