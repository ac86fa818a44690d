import { writeNewBook } from '../browser/editorActions';
import { holdOperation, releaseOperation, setFaults } from '../browser/previewPage';
import { BUILT_TITLE, DRAFT_TITLE, MISSING_FILE_ERROR, NO_BODY_TITLE } from './sampleTitles';
import type { ScreenState } from './screenState';

function getSpinner({ page, t }) {
  return page.getByRole('progressbar', { name: t('common.loading') });
}

async function revealDeleteButton(app) {
  await app.pressButton('common.edit');
  await app.pressButton('library.revealDelete', { title: BUILT_TITLE });
  return app.getButton('common.delete');
}

async function scrollToUnreadableBook(app) {
  await app.getBookRow(NO_BODY_TITLE).hover();
  await app.page.mouse.wheel(0, 5000);
  await app.getText('library.unreadable.damaged').scrollIntoViewIfNeeded();
  return app.getText('library.unreadable.damaged');
}

export const LIBRARY_STATES: ScreenState[] = [
  {
    name: 'library-loading',
    parameters: { heldOperation: 'readFile' },
    enterState: async (app) => getSpinner(app),
  },
  {
    name: 'library-load-failed',
    parameters: { heldOperation: 'writeFile' },
    async enterState(app) {
      await setFaults(app.page, { shouldFailWrites: true });
      await releaseOperation(app.page, 'writeFile');
      return app.getText('library.loadFailed.heading');
    },
  },
  {
    name: 'library-empty',
    parameters: { library: 'empty' },
    enterState: async (app) => app.getButton('library.newBook'),
  },
  {
    name: 'library-one-book',
    parameters: { library: 'empty' },
    async enterState(app) {
      await writeNewBook(app, 'こうえんへ いきました。');
      await app.pressButton('common.back');
      return app.getText('library.bookCount', { count: 1 });
    },
  },
  { name: 'library', isMainState: true, enterState: async (app) => app.getBookRow(BUILT_TITLE) },
  {
    name: 'library-200-books',
    parameters: { library: 'large' },
    enterState: async (app) => app.getBookRow(BUILT_TITLE),
  },
  {
    name: 'library-long-title',
    parameters: { library: 'edgeCases' },
    expectedConsoleError: MISSING_FILE_ERROR,
    enterState: async (app) => app.getButton('common.edit'),
  },
  {
    name: 'library-unreadable-book',
    parameters: { library: 'edgeCases' },
    expectedConsoleError: MISSING_FILE_ERROR,
    enterState: scrollToUnreadableBook,
  },
  {
    name: 'open-loading',
    async enterState(app) {
      await app.getBookRow(DRAFT_TITLE).waitFor();
      await holdOperation(app.page, 'readFile');
      await app.getBookRow(DRAFT_TITLE).click();
      return getSpinner(app);
    },
  },
  {
    name: 'open-failed',
    parameters: { library: 'edgeCases' },
    expectedConsoleError: MISSING_FILE_ERROR,
    async enterState(app) {
      await (await scrollToUnreadableBook(app)).click();
      return app.getText('common.openFailed.heading');
    },
  },
  { name: 'library-edit-mode', enterState: revealDeleteButton },
  {
    name: 'library-delete-confirmation',
    async enterState(app) {
      await (await revealDeleteButton(app)).click();
      return app.getButton('library.delete.confirm');
    },
  },
  {
    name: 'library-recovered',
    async enterState(app) {
      await app.openBook(DRAFT_TITLE);
      await app.startRecording();
      await app.recordPhrases(3);
      await app.page.reload();
      return app.getButton('common.close');
    },
  },
  {
    name: 'error-boundary',
    expectedConsoleError: /shouldThrowOnRender/,
    async enterState(app) {
      await setFaults(app.page, { shouldThrowOnRender: true });
      await app.getBookRow(DRAFT_TITLE).click();
      return app.getText('common.crash.heading');
    },
  },
];
