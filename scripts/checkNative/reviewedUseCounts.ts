/**
 * References in dependencies to APIs that Hermes lacks, each read and found to be unreachable or
 * guarded. When an upgrade changes a count, read the references again before editing it.
 */
export const REVIEWED_USE_COUNTS: Record<string, number> = {
  // Behind `typeof Buffer` checks, or used only for the `nodebuffer` output type.
  'Buffer in node_modules/jszip/dist/jszip.min.js': 11,
  // Inside parsePatch. The app calls only diffArrays.
  'TextDecoder in node_modules/diff/libesm/patch/parse.js': 1,
  // The polyfill, which tests for the API and then installs it.
  'PluralRules in node_modules/intl-pluralrules/polyfill.js': 5,
  // Provided by that polyfill, which src/i18n/ imports first.
  'PluralRules in node_modules/i18next/dist/esm/i18next.js': 1,
  // Inside the `relativetime` format, which no translation uses.
  'RelativeTimeFormat in node_modules/i18next/dist/esm/i18next.js': 1,
};
