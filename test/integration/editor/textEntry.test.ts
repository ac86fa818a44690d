import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  addReading,
  enterText,
  findButton,
  openBodyEdit,
  pressButton,
  selectText,
} from '../../support/app/editorDriver';

/** toHaveDisplayValue collapses whitespace, which is what these tests examine. */
function getFieldText(label: string) {
  return screen.getByLabelText(label).props.value;
}

describe('Space', () => {
  test('inserts a full-width space at the caret on each press', async () => {
    await openBodyEdit({ bodyRaw: '雨。\n雪。' });
    selectText('Body', 3);

    await pressButton('Space');
    await pressButton('Space');

    expect(getFieldText('Body')).toBe('雨。\n\u3000\u3000雪。');
  });

  test('keeps selected text', async () => {
    await openBodyEdit({ bodyRaw: '雨と雪' });
    selectText('Body', 2, 3);

    await pressButton('Space');

    expect(getFieldText('Body')).toBe('雨と\u3000雪');
  });

  test('goes to the heading when that was focused last', async () => {
    await openBodyEdit({ heading: '一朝' });
    selectText('Heading', 1);

    await pressButton('Space');

    expect(getFieldText('Heading')).toBe('一\u3000朝');
  });
});

describe('Paste', () => {
  test('inserts normalized text at the caret', async () => {
    const app = await openBodyEdit({ bodyRaw: '「」' });
    app.clipboard.setText('\ufeffか\u3099\r\nき');
    selectText('Body', 1);

    await pressButton('Paste');

    expect(getFieldText('Body')).toBe('「が\nき」');
  });

  test('pastes once on a double tap', async () => {
    const app = await openBodyEdit({ bodyRaw: '' });
    app.clipboard.setText('雨。');

    await pressButton('Paste');
    await pressButton('Paste');

    expect(getFieldText('Body')).toBe('雨。');
  });

  test('offers Undo after replacing a selection', async () => {
    const app = await openBodyEdit({ bodyRaw: '雨です。' });
    app.clipboard.setText('雪');
    selectText('Body', 0, 1);
    await pressButton('Paste');

    await pressButton('Undo');

    expect(getFieldText('Body')).toBe('雨です。');
  });

  test('says when the clipboard is empty', async () => {
    await openBodyEdit();

    await pressButton('Paste');

    expect(await screen.findByText('Nothing to paste. Copy some text first.')).toBeVisible();
  });
});

describe('typing', () => {
  test('normalizes text only when the field loses focus', async () => {
    await openBodyEdit();

    await enterText('Body', 'か\u3099\r\n');
    expect(getFieldText('Body')).toBe('か\u3099\r\n');

    fireEvent(screen.getByLabelText('Body'), 'blur');
    expect(getFieldText('Body')).toBe('が\n');
  });

  test('keeps the selection on its text through normalization', async () => {
    await openBodyEdit();
    await enterText('Body', 'か\u3099\r\n村の道');
    selectText('Body', 4, 5);
    fireEvent(screen.getByLabelText('Body'), 'blur');

    await addReading('むら');

    expect(await findButton('Edit ruby: 村, むら')).toBeOnTheScreen();
  });

  test('splits the body at a pause and not on a keystroke', async () => {
    await openBodyEdit({ bodyRaw: '雨。' });
    const checkButton = await findButton(/Check phrases/);

    await enterText('Body', '雨。雪。');

    expect(checkButton).toHaveAccessibleName('Check phrases, 2 phrases');
    expect(await findButton('Check phrases, 3 phrases')).toBeVisible();
  });

  test('keeps the body field mounted when the window widens to two panes', async () => {
    const app = await openBodyEdit();
    const body = screen.getByLabelText('Body');

    await app.resizeWindow({ width: 1180, height: 820 });

    expect(body).toBeOnTheScreen();
  });

  test('hides the options while the keyboard is up', async () => {
    const app = await openBodyEdit();
    const checkbox = screen.getByRole('checkbox', { name: 'Also spaces' });

    selectText('Body', 0);
    act(() => app.softKeyboard.setHeight(300));

    expect(checkbox).not.toBeVisible();
  });
});
