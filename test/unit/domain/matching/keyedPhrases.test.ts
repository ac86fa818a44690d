import { createKeyedPhrases } from '@/domain/matching/keyedPhrases';

import { createDocument } from '../support/documents';

test('gives every phrase of a long book the keys of its neighbours', () => {
  const texts = Array.from({ length: 300 }, (_, index) => `${index}`);
  const { phrases } = createDocument(texts.slice(2).join('\n'), { title: '0', heading: '1' });

  expect(createKeyedPhrases(phrases)).toMatchObject(
    texts.map((matchKey, index) => ({
      matchKey,
      previousMatchKey: texts[index - 1] ?? '',
      nextMatchKey: texts[index + 1] ?? '',
    })),
  );
});
