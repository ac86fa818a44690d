import type { Locator } from '@playwright/test';

import type { PreviewParameters } from '../../../dev/preview/parameters';
import type { AppDriver } from '../browser/appDriver';

export interface ScreenState {
  name: string;
  /** Marks a state whose layout differs most between windows. */
  isMainState?: boolean;
  parameters?: Partial<PreviewParameters>;
  expectedConsoleError?: RegExp;
  /** Mono 44.1 kHz samples. The default is speech. */
  microphoneInput?: Float32Array;
  /** Drives the app from Library, and returns an element that is visible only in this state. */
  enterState(app: AppDriver): Promise<Locator>;
}
