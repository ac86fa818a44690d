import type { ComponentType, PropsWithChildren } from 'react';

import type { Player, Recorder } from './audio';
import type { FileSystem } from './FileSystem';
import type { Packer } from './Packer';
import type {
  AppLifecycle,
  BundledFonts,
  Clipboard,
  Clock,
  KeepAwake,
  KeyValueStore,
  Locale,
  MediaPicker,
  Permissions,
  PlatformName,
  ShareSheet,
  SoftKeyboard,
  SplashScreen,
} from './system';
import type { VideoViewProps, WebPageViewProps } from './views';

/** Everything the app needs from its host. Each entry point constructs it and passes it to App. */
export interface Services {
  platform: PlatformName;
  appLifecycle: AppLifecycle;
  bundledFonts: BundledFonts;
  clipboard: Clipboard;
  clock: Clock;
  fileSystem: FileSystem;
  keepAwake: KeepAwake;
  keyValueStore: KeyValueStore;
  locale: Locale;
  mediaPicker: MediaPicker;
  packer: Packer;
  permissions: Permissions;
  player: Player;
  recorder: Recorder;
  shareSheet: ShareSheet;
  softKeyboard: SoftKeyboard;
  splashScreen: SplashScreen;
  /** Hook that returns the system text size as a multiple of the default. */
  useFontScale(): number;
  /** Provides the contexts of react-native-safe-area-context. */
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  VideoView: ComponentType<VideoViewProps>;
  WebPageView: ComponentType<WebPageViewProps>;
}
