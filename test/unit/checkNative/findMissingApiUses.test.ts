import { findMissingApiUses } from '../../../scripts/checkNative/findMissingApiUses';

test.each([
  ['function decode() { return new TextDecoder(); }', 'TextDecoder'],
  ['globalThis.crypto.randomUUID();', 'crypto'],
  ['new Intl.Segmenter();', 'Segmenter'],
  ['getClips().toSorted();', 'toSorted'],
])('finds the missing API in %s', (code, api) => {
  expect(findMissingApiUses(code)).toMatchObject([{ api }]);
});

test.each([
  '(function () { var Buffer = load(); Buffer.from(""); })();',
  'options.crypto = "TextDecoder";',
  'library.Segmenter();',
])('finds nothing in %s', (code) => {
  expect(findMissingApiUses(code)).toEqual([]);
});

test('reports a zero-based position, as a source map expects', () => {
  expect(findMissingApiUses('\n  Buffer;')).toMatchObject([{ lineIndex: 1, columnIndex: 2 }]);
});
