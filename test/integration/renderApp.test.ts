import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/app/renderApp';
import { saveRecordedBook } from '../support/books/savedBooks';
import { createMemoryFileSystem } from '../support/memoryFileSystem';

test('a tap on a phrase of the real page reaches the app, which highlights it', async () => {
  const fileSystem = createMemoryFileSystem();
  await saveRecordedBook(fileSystem, { title: 'Weather', bodyRaw: 'It rains.\nIt stops.' });
  const { user } = await renderApp({ fileSystem });
  await user.press(await screen.findByRole('button', { name: /Weather/ }));

  await user.press(await screen.findByRole('button', { name: 'It stops.' }));

  const highlightedPhrase = await screen.findByRole('button', { value: { text: 'highlighted' } });
  expect(highlightedPhrase).toHaveAccessibleName('It stops.');
});
