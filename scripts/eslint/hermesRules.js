// Node and browsers have these APIs, so tests pass with them and the phone then crashes.
const MISSING_GLOBALS = [
  'Buffer',
  'ReadableStream',
  'TextDecoder',
  'TransformStream',
  'WritableStream',
  'crypto',
  'structuredClone',
];

const MISSING_PROPERTIES = [
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { property: 'groupBy' },
  { property: 'toSorted' },
];

const message = 'Hermes does not implement this API.';

const hermesRules = {
  'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message }))],
  'no-restricted-properties': ['error', ...MISSING_PROPERTIES.map((api) => ({ ...api, message }))],
};

const hermesSyntaxRestrictions = [
  { selector: 'Literal[regex.flags=/v/]', message: 'Hermes does not implement the regex v flag.' },
];

module.exports = { MISSING_GLOBALS, MISSING_PROPERTIES, hermesRules, hermesSyntaxRestrictions };
