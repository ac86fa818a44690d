import { setFaults } from '../browser/previewPage';
import { DRAFT_TITLE, STALE_TITLE, VERTICAL_TITLE } from './sampleTitles';
import type { ScreenState } from './screenState';
import {
  getField,
  openBodyEdit,
  selectFirstCharacter,
  writeNewBook,
} from '../browser/editorActions';

const AOZORA_TEXT = '　狐《きつね》は草を※［＃「てへん＋劣」、12-3］って、森《もり》へ帰りました。';

export const BODY_STATES: ScreenState[] = [
  { name: 'body-empty', enterState: (app) => writeNewBook(app) },
  { name: 'body-edit', isMainState: true, enterState: (app) => openBodyEdit(app, DRAFT_TITLE) },
  {
    name: 'body-keyboard',
    isMainState: true,
    parameters: { hasSoftKeyboard: true },
    async enterState(app) {
      await (await openBodyEdit(app, DRAFT_TITLE)).focus();
      return app.getButton('editor.toolbar.hideKeyboard');
    },
  },
  {
    name: 'body-required',
    async enterState(app) {
      await writeNewBook(app);
      await app.pressButton('common.back');
      return app.getButton('editor.body.leaveAsDraft');
    },
  },
  {
    name: 'body-save-failed',
    parameters: { hasSoftKeyboard: true },
    async enterState(app) {
      const body = await openBodyEdit(app, DRAFT_TITLE);
      await setFaults(app.page, { shouldFailWrites: true });
      await body.pressSequentially('あ');
      return app.getText('editor.saveFailed.banner');
    },
  },
  {
    name: 'body-periods-offer',
    async enterState(app) {
      await writeNewBook(
        app,
        'I like cats. You like dogs, and we both like long walks by the sea.',
      );
      return app.getButton('editor.phrases.turnOn');
    },
  },
  {
    name: 'body-tidy-offer',
    async enterState(app) {
      await writeNewBook(app, AOZORA_TEXT);
      return app.getButton('editor.tidy.action');
    },
  },
  {
    name: 'body-missing-characters',
    async enterState(app) {
      await writeNewBook(app, AOZORA_TEXT);
      await app.pressButton('editor.tidy.action');
      await app.pressButton('editor.missing.action');
      return app.getText('editor.missing.message');
    },
  },
  {
    name: 'body-half-width',
    async enterState(app) {
      await (await openBodyEdit(app, VERTICAL_TITLE)).fill('9月15日、ABC公園で月を見ました!');
      await app.getButton('editor.halfWidth.action').scrollIntoViewIfNeeded();
      return app.getButton('editor.halfWidth.action');
    },
  },
  {
    name: 'body-detach-confirmation',
    async enterState(app) {
      await openBodyEdit(app, STALE_TITLE);
      await app.page.getByRole('checkbox', { name: app.t('editor.phrases.spaces') }).click();
      return app.getButton('editor.phrases.detach.confirm');
    },
  },
  {
    name: 'ruby-add',
    isMainState: true,
    parameters: { hasSoftKeyboard: true },
    async enterState(app) {
      await writeNewBook(app, '村のはずれに、小さな村がありました。');
      await selectFirstCharacter(app);
      await app.pressButton('editor.toolbar.ruby');
      await getField(app, 'editor.ruby.reading').fill('むら');
      return app.getButton('editor.ruby.save');
    },
  },
  {
    name: 'ruby-refused',
    async enterState(app) {
      await openBodyEdit(app, DRAFT_TITLE);
      await app.page
        .getByRole('button', { name: app.t('editor.ruby.edit') })
        .first()
        .click();
      await getField(app, 'editor.ruby.reading').fill('yama');
      await app.pressButton('editor.ruby.save');
      return app.getText('editor.ruby.refusal.notKana');
    },
  },
  {
    name: 'check-phrases',
    isMainState: true,
    async enterState(app) {
      await openBodyEdit(app, DRAFT_TITLE);
      await app.page.getByRole('button', { name: app.t('editor.phrases.check') }).click();
      await app.page.getByRole('button', { name: /^4\. / }).click();
      return app.getButton('editor.phrases.split');
    },
  },
];
