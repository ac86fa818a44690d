import type { MediaKind } from '@/domain/book';

export type PlatformName = 'ios' | 'android';
export type Unsubscribe = () => void;

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export type MediaPickResult =
  /** `path` is a temporary file that the caller moves or removes. Its extension is unreliable. */
  | { outcome: 'picked'; path: string }
  | { outcome: 'cancelled' }
  | { outcome: 'permissionDenied' }
  | { outcome: 'failed' };

export interface MediaPicker {
  /** Opens the system photo picker for one item. Pictures are scaled to at most 2,048 px. */
  pickMedia(kinds: readonly MediaKind[]): Promise<MediaPickResult>;
}

/** `requestable`: a request may show the system dialog. `blocked`: only Settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface Permissions {
  /** Shows no dialog. Android never reports `blocked` here. */
  checkMicrophone(): Promise<PermissionStatus>;
  /** Any result except `granted` is a refusal. */
  requestMicrophone(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface ShareSheet {
  /** Offers the file under a name derived from `title`. Resolves on cancel too. */
  shareEpub(path: string, title: string): Promise<void>;
}

export interface Clipboard {
  readText(): Promise<string>;
}

export interface KeepAwake {
  setEnabled(isEnabled: boolean): void;
}

export interface Locale {
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
}

export interface SplashScreen {
  hideSplash(): Promise<void>;
}

/** Losing focus, as in split screen or under a system dialog, is still `foreground`. */
export type LifecycleState = 'foreground' | 'background';

export interface AppLifecycle {
  addStateListener(listener: (state: LifecycleState) => void): Unsubscribe;
}

export interface Clock {
  getDate(): Date;
  /** Milliseconds from an arbitrary origin; unaffected by changes of the system time. */
  getMonotonicMs(): number;
}

export interface SoftKeyboard {
  /** Reports the height that the keyboard covers, from the window's bottom edge; 0 when hidden. */
  addHeightListener(listener: (height: number) => void): Unsubscribe;
}

export type BookFontFileName = 'Andika.ttf' | 'BIZUDGothic-Regular.ttf';

export interface BundledFonts {
  /** Reads a file of assets/fonts/ from the app bundle. */
  readFont(fileName: BookFontFileName): Promise<Uint8Array>;
}
