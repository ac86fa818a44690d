import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';

import { TRANSLATIONS } from './translations';

const DEFAULT_LANGUAGE = 'en';

/** Translates into the first of `languageTags` (BCP 47) that the app supports. */
export function createI18n(languageTags: string[]): i18n {
  const language = languageTags
    .map((tag) => tag.replace(/-.*/, ''))
    .find((languageCode) => languageCode in TRANSLATIONS);
  const instance = createInstance();
  // With inline resources, init completes before it returns.
  void instance.init({
    lng: language ?? DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: { en: { translation: TRANSLATIONS.en }, ja: { translation: TRANSLATIONS.ja } },
    interpolation: { escapeValue: false },
  });
  return instance;
}
