import { screen } from '@testing-library/react-native';

import { enterText, leaveEditor, openBodyEdit, pressButton } from '../../support/app/editorDriver';

const AOZORA_BODY = '［＃２字下げ］小さな狐《きつね》がいました。';

describe('Tidy text', () => {
  test('turns Aozora readings into ruby and removes the notes', async () => {
    const app = await openBodyEdit({ bodyRaw: AOZORA_BODY });

    await pressButton('Tidy text');

    expect(await leaveEditor(app)).toMatchObject({
      book: { bodyRaw: '小さな狐がいました。' },
      rubySpans: [{ start: 3, end: 4, reading: 'きつね' }],
    });
  });

  test('is undone in one step', async () => {
    const app = await openBodyEdit({ bodyRaw: AOZORA_BODY });
    await pressButton('Tidy text');

    await pressButton('Undo');

    expect(await leaveEditor(app)).toMatchObject({ book: { bodyRaw: AOZORA_BODY }, rubySpans: [] });
  });

  test('withdraws Undo once the author types again', async () => {
    await openBodyEdit({ bodyRaw: AOZORA_BODY });
    await pressButton('Tidy text');
    const undoButton = screen.getByRole('button', { name: 'Undo' });

    await enterText('Heading', '一');

    expect(undoButton).not.toBeOnTheScreen();
  });

  test('lists each ※ that stands for a missing character', async () => {
    await openBodyEdit({ bodyRaw: '草を※［＃「てへん＋劣」、12-3］った。' });
    await pressButton('Tidy text');

    await pressButton('See where');

    expect(await screen.findByText('※ stands for 「てへん＋劣」')).toBeOnTheScreen();
  });
});

describe('half-width characters', () => {
  test('are listed for a vertical book', async () => {
    await openBodyEdit({ direction: 'vertical', bodyRaw: '3人と3びきのA' });

    expect(screen.getByText(/sideways in vertical writing: 3 A$/)).toBeVisible();
  });

  test('are not mentioned for a horizontal book', async () => {
    await openBodyEdit({ bodyRaw: '3人と3びきのA' });

    expect(screen.queryByText(/sideways in vertical writing/)).not.toBeOnTheScreen();
  });
});
