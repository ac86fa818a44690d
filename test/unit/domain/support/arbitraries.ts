import fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 20260301, numRuns: 500 };

const WORDS = [
  'ごん',
  'は',
  '山',
  '𠮟',
  'ｶﾞ',
  'cat',
  'I',
  'Mr',
  'a.m',
  '3',
  '１',
  '二',
  '三',
  '😢',
];
const PUNCTUATION = Array.from('。、．，！？!?｡､.,「」｢｣()“”"\'…＊');
const WHITESPACE = [' ', '\u3000', '\t'];

const tokenArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(...WORDS), weight: 4 },
  { arbitrary: fc.constantFrom(...PUNCTUATION), weight: 3 },
  { arbitrary: fc.constantFrom(...WHITESPACE), weight: 1 },
);

const lineArbitrary = fc.string({ unit: tokenArbitrary, maxLength: 20, size: 'max' });

/** Mixed Japanese and English with dense punctuation and blank lines. */
export const bodyArbitrary = fc
  .array(lineArbitrary, { minLength: 1, maxLength: 5 })
  .map((lines) => lines.join('\n'));

/** A paragraph from a vocabulary so small that most of its phrases occur elsewhere too. */
const repetitiveParagraphArbitrary = fc.string({
  unit: fc.constantFrom('ごんは、', 'また ごんは、', 'はしった。', 'Run. Run!'),
  minLength: 1,
  maxLength: 4,
});

export const repetitiveParagraphsArbitrary = fc.array(repetitiveParagraphArbitrary, {
  minLength: 2,
  maxLength: 8,
});

export const splitOptionsArbitrary = fc.record({
  splitOnSpace: fc.boolean(),
  splitOnPeriod: fc.boolean(),
});
