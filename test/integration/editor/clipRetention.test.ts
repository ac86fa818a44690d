import type { BookDocument } from '@/domain/book';
import { getClipsByPhraseId, getSpokenPhrases } from '@/domain/phrases/spokenPhrases';

import { saveRecordedBook } from '../../support/books/savedBooks';
import {
  enterText,
  findButton,
  findHeading,
  leaveEditor,
  openBodyEdit,
  pressButton,
  toggleCheckbox,
} from '../../support/app/editorDriver';

const REPEATED_BODY = 'はい。雨です。はい。';
const SPACED_BODY = 'あめが ふる。ゆきも ふる。';

/** Returns the clip file of each spoken phrase, in reading order. */
function getClipPaths(document: BookDocument) {
  const clipsByPhraseId = getClipsByPhraseId(document);
  return getSpokenPhrases(document).map(({ id }) => clipsByPhraseId.get(id)?.localPath);
}

/** Leaving the editor detaches the clips of changed phrases. */
async function reopenBodyEdit() {
  await pressButton('Back');
  await pressButton('Edit');
  await pressButton(/^さんぽ.*Draft/);
  await pressButton('Next');
}

test('an edited phrase loses its clip and the others keep theirs', async () => {
  const app = await openBodyEdit({ bodyRaw: REPEATED_BODY }, saveRecordedBook);
  const [titlePath, firstPath, , lastPath] = getClipPaths(app.document);

  await enterText('Body', 'はい。雪です。はい。');

  expect(getClipPaths(await leaveEditor(app))).toEqual([titlePath, firstPath, undefined, lastPath]);
});

test('a typo that is typed and later corrected retains every clip', async () => {
  const app = await openBodyEdit({ bodyRaw: REPEATED_BODY }, saveRecordedBook);
  await enterText('Body', 'はいい。雨です。はい。');
  await reopenBodyEdit();

  await enterText('Body', REPEATED_BODY);

  expect(getClipPaths(await leaveEditor(app))).toEqual(getClipPaths(app.document));
});

test('a split option that is turned on and later off retains every clip', async () => {
  const app = await openBodyEdit({ bodyRaw: SPACED_BODY }, saveRecordedBook);
  await toggleCheckbox('Also spaces');
  await pressButton('Change phrases');
  await findButton('Check phrases, 5 phrases');
  await reopenBodyEdit();

  await toggleCheckbox('Also spaces');

  expect(getClipPaths(await leaveEditor(app))).toEqual(getClipPaths(app.document));
});

test('Convert to full-width retains every clip', async () => {
  const fields = { direction: 'vertical', heading: 'No.1', bodyRaw: 'A,Bが3つ。ｶﾞﾑも。' } as const;
  const app = await openBodyEdit(fields, saveRecordedBook);

  await pressButton('Convert to full-width');

  const document = await leaveEditor(app);
  expect(document.book).toMatchObject({ heading: 'Ｎｏ．１', bodyRaw: 'Ａ，Ｂが３つ。ガムも。' });
  expect(getClipPaths(document)).toEqual(getClipPaths(app.document));
});

test('a split option says how many clips it would detach', async () => {
  await openBodyEdit({ bodyRaw: SPACED_BODY }, saveRecordedBook);

  await toggleCheckbox('Also spaces');

  expect(await findHeading('Set aside 2 recordings?')).toBeOnTheScreen();
});

test('cancelling a split option leaves the book unchanged', async () => {
  const app = await openBodyEdit({ bodyRaw: SPACED_BODY }, saveRecordedBook);
  await toggleCheckbox('Also spaces');

  await pressButton('Cancel');

  expect(await leaveEditor(app)).toEqual(app.document);
});
