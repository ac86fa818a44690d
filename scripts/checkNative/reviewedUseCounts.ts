/**
 * References in dependencies to APIs that Hermes lacks, each read and found to be unreachable or
 * guarded. When an upgrade changes a count, read the references again before editing it.
 */
export const REVIEWED_USE_COUNTS: Record<string, number> = {
  // Behind `typeof Buffer` checks, or used only for the `nodebuffer` output type.
  'Buffer in node_modules/jszip/dist/jszip.min.js': 11,
  // Behind existence checks.
  'MessageChannel in node_modules/jszip/dist/jszip.min.js': 1,
  'MessageChannel in node_modules/scheduler/cjs/scheduler.native.production.js': 2,
  'SharedArrayBuffer in node_modules/buffer/index.js': 3,
  // Reached only with the `callback` option, which the app does not pass.
  'MessageChannel in node_modules/diff/libesm/util/yield.js': 1,
  // Inside parsePatch. The app calls only diffArrays.
  'TextDecoder in node_modules/diff/libesm/patch/parse.js': 1,
  // The polyfill, which tests for the API and then installs it.
  'PluralRules in node_modules/intl-pluralrules/polyfill.js': 5,
  // Provided by that polyfill, which src/i18n/ imports first.
  'PluralRules in node_modules/i18next/dist/esm/i18next.js': 1,
  // Inside a try block.
  'Locale in node_modules/i18next/dist/esm/i18next.js': 1,
  // Inside the `list` and `relativetime` formats, which no translation uses.
  'ListFormat in node_modules/i18next/dist/esm/i18next.js': 1,
  'RelativeTimeFormat in node_modules/i18next/dist/esm/i18next.js': 1,
};
