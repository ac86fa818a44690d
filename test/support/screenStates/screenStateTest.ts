import { createAppDriver } from '../browser/appDriver';
import { openApp } from '../browser/previewPage';
import { test as previewTest } from '../browser/previewTest';
import type { Display } from './displays';
import type { ScreenState } from './screenState';

/** Longer than the longest sheet transition. */
const TRANSITION_WAIT_MS = 500;

interface TestFixtures {
  showScreenState(state: ScreenState, display: Display): Promise<void>;
}

export const test = previewTest.extend<TestFixtures>({
  showScreenState: ({ page, allowConsoleError, setMicrophoneInput }, provide) =>
    provide(async (state, { viewport, colorScheme, ...parameters }) => {
      if (state.expectedConsoleError) allowConsoleError(state.expectedConsoleError);
      if (state.microphoneInput) setMicrophoneInput(state.microphoneInput);
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await openApp(page, { ...parameters, ...state.parameters });
      const stateElement = await state.enterState(createAppDriver(page, parameters.language));
      await stateElement.waitFor();
      await page.waitForTimeout(TRANSITION_WAIT_MS);
    }),
});
