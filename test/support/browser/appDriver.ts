import { expect, type Page } from '@playwright/test';

import { createI18n } from '@/i18n/createI18n';

import { getBookPage } from './previewPage';

type Translate = (key: string, values?: object) => string;

/** Longer than Record's 250 ms repeat filter and the 300 ms minimum of a clip. */
const PHRASE_DURATION_MS = 700;

/** Operates the app by role and label. Buttons are named by translation key, for both languages. */
export function createAppDriver(page: Page, language = 'en') {
  const t = createI18n([language]).t as Translate;
  const bookPage = getBookPage(page);

  /** A modal follows the screen in the document, so the last match is the modal's button. */
  function getButton(key: string, values?: object) {
    return page.getByRole('button', { name: t(key, values), exact: true }).last();
  }

  function getBookRow(title: string) {
    return page.getByRole('button', { name: new RegExp(`^${title.replace(/[()]/g, '\\$&')}.*, `) });
  }

  function getCurrentPhrase() {
    return bookPage.locator('[aria-current]');
  }

  async function openBook(title: string) {
    await getBookRow(title).click();
    await expect(getCurrentPhrase()).toBeVisible();
  }

  async function startRecording() {
    await getButton('recording.transport.record').click();
    await expect(getButton('recording.transport.again')).toBeVisible();
  }

  /** Lets the microphone run for each phrase, then presses the red button. */
  async function recordPhrases(phraseCount: number) {
    for (let index = 0; index < phraseCount; index++) {
      await page.waitForTimeout(PHRASE_DURATION_MS);
      await getButton('recording.transport.next')
        .or(getButton('recording.transport.finish'))
        .click();
    }
  }

  return {
    page,
    bookPage,
    t,
    getButton,
    getBookRow,
    getCurrentPhrase,
    getPhrase: (text: string) => bookPage.getByRole('button', { name: text, exact: true }),
    getText: (key: string, values?: object) =>
      page.getByText(t(key, values), { exact: true }).filter({ visible: true }).first(),
    pressButton: (key: string, values?: object) => getButton(key, values).click(),
    openBook,
    startRecording,
    recordPhrases,
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;
