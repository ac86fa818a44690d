import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { ALL_STATES } from '../support/screenStates/allStates';
import { DISPLAYS } from '../support/screenStates/displays';
import { test } from '../support/screenStates/screenStateTest';

const DISPLAY_NAMES = ['phone', 'small', 'tablet-landscape'];
const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = 'button, input, textarea, [role=checkbox], [role=radio], [role=slider]';

async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
}

function findSmallTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(
            ({ ariaLabel, offsetWidth, offsetHeight }) =>
              `target-size: ${ariaLabel} is ${offsetWidth} x ${offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}

ALL_STATES.forEach((state, stateIndex) => {
  const displayName = DISPLAY_NAMES[stateIndex % DISPLAY_NAMES.length];

  test(`${state.name} on ${displayName} has no accessibility violation`, async ({
    page,
    showScreenState,
  }) => {
    await showScreenState(state, DISPLAYS[displayName]);

    expect([...(await findSmallTargets(page)), ...(await findAxeViolations(page))]).toEqual([]);
  });
});
