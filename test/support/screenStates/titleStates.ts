import { setFaults } from '../browser/previewPage';
import { LONG_TITLE, MISSING_FILE_ERROR, VERTICAL_TITLE } from './sampleTitles';
import type { ScreenState } from './screenState';
import { getField, openTitleEdit, startNewBook } from '../browser/editorActions';

export const TITLE_STATES: ScreenState[] = [
  { name: 'title-new', parameters: { hasSoftKeyboard: true }, enterState: startNewBook },
  {
    name: 'title-edit',
    isMainState: true,
    enterState: (app) => openTitleEdit(app, VERTICAL_TITLE),
  },
  {
    name: 'title-author-too-long',
    isMainState: true,
    parameters: { library: 'edgeCases', hasSoftKeyboard: true },
    expectedConsoleError: MISSING_FILE_ERROR,
    async enterState(app) {
      await openTitleEdit(app, LONG_TITLE);
      await getField(app, 'editor.field.author').pressSequentially('Mrs ');
      return app.getText('editor.fieldError.tooLong', {
        field: app.t('editor.field.author'),
        limit: 100,
      });
    },
  },
  {
    name: 'title-required',
    async enterState(app) {
      await (await openTitleEdit(app, VERTICAL_TITLE)).clear();
      await app.pressButton('common.back');
      return app.getButton('editor.discard.change.confirm');
    },
  },
  {
    name: 'title-photo-permission',
    async enterState(app) {
      await (await startNewBook(app)).fill('さんぽ');
      await setFaults(app.page, { isPhotoAccessDenied: true });
      await app.pressButton('editor.cover.choose');
      return app.getButton('common.openSettings');
    },
  },
];
