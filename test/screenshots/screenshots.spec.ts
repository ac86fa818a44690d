import path from 'node:path';

import { getOutputDirectory } from '../support/browser/previewServer';
import { ALL_STATES } from '../support/screenStates/allStates';
import { DISPLAYS } from '../support/screenStates/displays';
import { test } from '../support/screenStates/screenStateTest';

const [PHONE_DISPLAY, SMALL_DISPLAY, ...OTHER_DISPLAYS] = Object.keys(DISPLAYS);

/** A screen's main state is shown on every display; any other state on two fixed and one rotating. */
function getDisplayNames(state, stateIndex) {
  if (state.isMainState) return Object.keys(DISPLAYS);
  return [PHONE_DISPLAY, SMALL_DISPLAY, OTHER_DISPLAYS[stateIndex % OTHER_DISPLAYS.length]];
}

ALL_STATES.forEach((state, stateIndex) => {
  for (const displayName of getDisplayNames(state, stateIndex)) {
    test(`${state.name} on ${displayName}`, async ({ page, showScreenState }) => {
      await showScreenState(state, DISPLAYS[displayName]);
      await page.screenshot({
        path: path.join(getOutputDirectory('screenshots'), displayName, `${state.name}.png`),
      });
    });
  }
});
