import type { Book } from '@/domain/book';

import { setBookFields } from '../../support/books/bookDocuments';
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

describe('after an autosave, which stores new text with the old phrases', () => {
  async function autosaveNewLine() {
    const harness = await openRecording({ isRecorded: true });
    await harness.actions.leaveScreen();
    const insertLine = setBookFields({ bodyRaw: 'Inserted\nLine 1\nLine 2\nLine 3' });
    await harness.libraryStore.getState().updateBook(harness.bookId, insertLine);
    return harness;
  }

  test('shows the phrases of the new text at once', async () => {
    const { actions, getView } = await autosaveNewLine();

    actions.enterScreen();

    expect(getView()).toMatchObject({ phraseCount: 5, recordedCount: 4 });
  });

  test('stores the phrases of the new text', async () => {
    const { reopenBook, getRecordedFlags } = await autosaveNewLine();

    await reopenBook();

    expect(getRecordedFlags()).toEqual([true, false, true, true, true]);
  });

  test('records a new phrase although storing the phrases failed', async () => {
    const harness = await autosaveNewLine();
    harness.fileSystem.setCapacity(0);
    harness.actions.enterScreen();
    await harness.advanceTime(0);
    harness.fileSystem.setCapacity(Infinity);

    harness.actions.selectNextUnrecorded();
    await harness.narratePhrases(1);
    await harness.stopAndSave();

    expect(harness.getRecordedFlags()).toEqual([true, true, true, true, true]);
  });
});
