import type { Book } from '@/domain/book';

import { openRecording } from '../../support/recording/recordingHarness';

/** Opens the editor with "Line 2" current, and returns the current text after coming back. */
async function getCurrentTextAfterEdit(fields: Partial<Book>) {
  const { actions, tapPhraseAt, editBook, getDocument, getView } = await openRecording();
  await tapPhraseAt(2);
  await actions.leaveScreen();
  await editBook(fields);
  actions.enterScreen();
  return getDocument().phrases.find((phrase) => phrase.id === getView().currentPhraseId)?.text;
}

test('returns to the same phrase after lines are inserted before it', async () => {
  const text = await getCurrentTextAfterEdit({ bodyRaw: 'A\nB\nLine 1\nLine 2\nLine 3' });

  expect(text).toBe('Line 2');
});

test('returns to the phrase that replaced the current one', async () => {
  const text = await getCurrentTextAfterEdit({ bodyRaw: 'A\nLine 1\nChanged\nLine 3' });

  expect(text).toBe('Changed');
});

test('returns to the following phrase when the current one is deleted', async () => {
  const text = await getCurrentTextAfterEdit({ bodyRaw: 'Line 1\nLine 3' });

  expect(text).toBe('Line 3');
});

test('returns to the last phrase when the end of the book is deleted', async () => {
  const text = await getCurrentTextAfterEdit({ bodyRaw: 'Line 1' });

  expect(text).toBe('Line 1');
});

test('returns to the same relative position when every phrase changes', async () => {
  const text = await getCurrentTextAfterEdit({ bodyRaw: 'A\nB\nC\nD\nE\nF' });

  expect(text).toBe('C');
});

test('discards the open clip when an edit replaces its phrase', async () => {
  const { narratePhrases, editBook, advanceTime, getRecordedFlags, getView } =
    await openRecording();
  await narratePhrases(2);

  await editBook({ bodyRaw: 'Changed\nLine 2\nLine 3' });
  await advanceTime(0);

  expect(getView().phase).toBe('idle');
  expect(getRecordedFlags()).toEqual([true, false, false, false]);
});
