import type { PreviewParameters } from '../../../dev/preview/parameters';

export interface Display extends Pick<PreviewParameters, 'platform' | 'language' | 'insets'> {
  viewport: { width: number; height: number };
  colorScheme: 'light' | 'dark';
  fontScale?: number;
}

const WINDOWS = {
  small: { viewport: { width: 320, height: 568 }, insets: [20, 0, 0, 0] },
  phone: { viewport: { width: 390, height: 844 }, insets: [47, 0, 34, 0] },
  landscape: { viewport: { width: 844, height: 390 }, insets: [0, 47, 21, 47] },
  narrowSplit: { viewport: { width: 320, height: 820 }, insets: [24, 0, 20, 0] },
  halfSplit: { viewport: { width: 507, height: 820 }, insets: [24, 0, 20, 0] },
  tabletPortrait: { viewport: { width: 820, height: 1180 }, insets: [24, 0, 20, 0] },
  tabletLandscape: { viewport: { width: 1180, height: 820 }, insets: [24, 0, 20, 0] },
};

/** Every window size once, and every combination of platform, language and scheme at least once. */
export const DISPLAYS: Record<string, Display> = {
  phone: { ...WINDOWS.phone, platform: 'ios', language: 'en', colorScheme: 'light' },
  small: { ...WINDOWS.small, platform: 'android', language: 'ja', colorScheme: 'dark' },
  'large-text': {
    ...WINDOWS.phone,
    platform: 'android',
    language: 'en',
    colorScheme: 'light',
    fontScale: 2,
  },
  landscape: { ...WINDOWS.landscape, platform: 'ios', language: 'ja', colorScheme: 'dark' },
  'split-320': { ...WINDOWS.narrowSplit, platform: 'ios', language: 'en', colorScheme: 'dark' },
  'split-507': { ...WINDOWS.halfSplit, platform: 'android', language: 'ja', colorScheme: 'light' },
  'tablet-portrait': {
    ...WINDOWS.tabletPortrait,
    platform: 'android',
    language: 'en',
    colorScheme: 'dark',
  },
  'tablet-landscape': {
    ...WINDOWS.tabletLandscape,
    platform: 'ios',
    language: 'ja',
    colorScheme: 'light',
  },
};
