// Node and browsers have these APIs, so tests pass with them and the phone then crashes.
const MISSING_GLOBALS = [
  'Atomics',
  'Buffer',
  'FinalizationRegistry',
  'Iterator',
  'MessageChannel',
  'ReadableStream',
  'SharedArrayBuffer',
  'TextDecoder',
  'TransformStream',
  'WebAssembly',
  'WritableStream',
  'crypto',
  'structuredClone',
];

const MISSING_PROPERTIES = [
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'supportedValuesOf' },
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
  {
    selector: 'Literal[regex.pattern=/\\(\\?<[^=!]/]',
    message: 'Babel compiles named groups to a RegExp subclass, which matchAll ignores on Hermes.',
  },
];

module.exports = { MISSING_GLOBALS, MISSING_PROPERTIES, hermesRules, hermesSyntaxRestrictions };
