import type { Page } from '@playwright/test';

import type { Faults } from '../../../dev/faults/faults';
import type { OperationName } from '../../../dev/faults/operationGate';
import { getAppUrl, type PreviewParameters } from '../../../dev/preview/parameters';
import type { Activity } from '../../../dev/preview/previewHost';

/** Resolves once the app has hidden its splash screen. */
export async function openApp(page: Page, parameters: Partial<PreviewParameters> = {}) {
  await page.goto(getAppUrl(parameters));
  await page.getByRole('img', { name: 'Nazori is starting' }).waitFor({ state: 'detached' });
}

/** Returns the page inside the visible WebPageView. */
export function getBookPage(page: Page) {
  return page.locator('iframe').filter({ visible: true }).contentFrame();
}

export function setFaults(page: Page, faults: Partial<Faults>) {
  return page.evaluate((changes) => window.nazoriPreview.faults.setState(changes), faults);
}

export function holdOperation(page: Page, name: OperationName, allowedCallCount = 0) {
  const hold = [name, allowedCallCount] as const;
  return page.evaluate((args) => window.nazoriPreview.gate.holdOperation(...args), hold);
}

export function releaseOperation(page: Page, name: OperationName) {
  return page.evaluate((held) => window.nazoriPreview.gate.releaseOperation(held), name);
}

export function endPageProcess(page: Page) {
  return page.evaluate(() => window.nazoriPreview.endPageProcess());
}

export function getActivity(page: Page): Promise<Activity> {
  return page.evaluate(() => window.nazoriPreview.activity);
}
