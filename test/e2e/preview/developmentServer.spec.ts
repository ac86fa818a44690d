/** The other browser tests use a production build, which omits React's development checks. */
import { expect } from '@playwright/test';

import { startDevelopmentServer } from '../../support/browser/previewServer';
import { test } from '../../support/browser/previewTest';

let server;

test.use({ viewport: { width: 1440, height: 900 } });
test.beforeAll(async () => {
  server = await startDevelopmentServer();
});
test.afterAll(() => server.close());

test('the development server restarts the app after each change of platform', async ({ page }) => {
  test.slow(true, 'Vite bundles the dependencies at the first request');
  await page.goto(server.url);
  const frame = page.getByTitle('Nazori');
  const libraryHeading = frame.contentFrame().getByRole('heading', { name: 'Library' });
  await libraryHeading.waitFor();

  for (const platform of ['Android', 'iOS', 'Android']) {
    await page.getByRole('radio', { name: platform }).check();

    await expect(frame).toHaveAttribute('src', new RegExp(`platform=${platform}`, 'i'));
    await libraryHeading.waitFor();
  }
});
