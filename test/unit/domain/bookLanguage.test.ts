import { getBookLanguage } from '@/domain/bookLanguage';

import { createDocument } from './support/documents';

test.each([
  ['is Japanese for a body with kana', 'I like ねこ.', {}, 'ja'],
  ['is Japanese for a title with kanji', 'Cats.', { title: '猫' }, 'ja'],
  ['is English without kana or kanji', 'Cats.', {}, 'en'],
  ['does not depend on the author', 'Cats.', { author: 'せんせい' }, 'en'],
  ['follows the choice of the author', 'ねこ', { language: 'en' }, 'en'],
] as const)('the language %s', (_title, bodyRaw, fields, expectedLanguage) => {
  expect(getBookLanguage(createDocument(bodyRaw, fields).book)).toBe(expectedLanguage);
});
