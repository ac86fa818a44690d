import { createI18n } from '@/i18n/createI18n';
import { TRANSLATIONS } from '@/i18n/translations';

function flattenMessages(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholders(message) {
  return [...new Set(message.match(/{{\w+/g))].sort();
}

// Japanese has no singular plural category.
const englishMessages = new Map(
  flattenMessages(TRANSLATIONS.en).filter(([key]) => !key.endsWith('_one')),
);
const japaneseMessages = new Map(flattenMessages(TRANSLATIONS.ja));

test('English and Japanese have the same keys', () => {
  expect([...japaneseMessages.keys()].sort()).toEqual([...englishMessages.keys()].sort());
});

test('each Japanese message has the placeholders of its English message', () => {
  const mismatchedKeys = [...japaneseMessages]
    .filter(
      ([key, message]) =>
        String(getPlaceholders(message)) !== String(getPlaceholders(englishMessages.get(key))),
    )
    .map(([key]) => key);

  expect(mismatchedKeys).toEqual([]);
});

test('each English plural has a singular form', () => {
  const keys = flattenMessages(TRANSLATIONS.en).map(([key]) => key);
  const singularKeys = keys
    .filter((key) => key.endsWith('_other'))
    .map((key) => key.replace(/_other$/, '_one'));

  expect(keys).toEqual(expect.arrayContaining(singularKeys));
});

test.each([
  [['ja-JP', 'en-US'], 'ja'],
  [['fr-FR', 'ja-JP'], 'ja'],
  [['en-JP', 'ja-JP'], 'en'],
  [['fr-FR'], 'en'],
])('language tags %j select %s', (languageTags, expectedLanguage) => {
  expect(createI18n(languageTags).language).toBe(expectedLanguage);
});

test('interpolation syntax in a title stays text', () => {
  const title = '<b>{{title}}</b> $t(common.back) $&';

  expect(createI18n(['en']).t('library.delete.heading', { title })).toBe(`Delete “${title}”?`);
});
