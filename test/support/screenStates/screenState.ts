import type { Locator, Page } from '@playwright/test';

import type { PreviewParameters } from '../../../dev/preview/parameters';
import { createAppDriver, type AppDriver } from '../browser/appDriver';
import { openApp } from '../browser/previewPage';
import type { Display } from './displays';

/** Longer than the longest sheet transition. */
const TRANSITION_WAIT_MS = 500;

export interface ScreenState {
  name: string;
  /** Marks a state whose layout differs most between windows. */
  isMainState?: boolean;
  parameters?: Partial<PreviewParameters>;
  expectedConsoleError?: RegExp;
  /** Drives the app from Library, and returns an element that is visible only in this state. */
  enterState(app: AppDriver): Promise<Locator>;
}

export async function showScreenState(page: Page, state: ScreenState, display: Display) {
  const { viewport, colorScheme, ...parameters } = display;
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await openApp(page, { ...parameters, ...state.parameters });
  const stateElement = await state.enterState(createAppDriver(page, display.language));
  await stateElement.waitFor();
  await page.waitForTimeout(TRANSITION_WAIT_MS);
}
