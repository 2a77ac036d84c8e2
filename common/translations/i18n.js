// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { englishBundles } from './en';
import { frenchBundles } from './fr';

const BUNDLES_BY_LANGUAGE = { en: englishBundles, fr: frenchBundles };
const DEFAULT_LOCALE = 'en-GB';

/** Returns the tag of the first of `deviceLocales` whose language the app has. */
export function selectLocale(deviceLocales) {
  const locale = deviceLocales.find(({ languageCode }) => languageCode in BUNDLES_BY_LANGUAGE);
  return locale?.languageTag ?? DEFAULT_LOCALE;
}

/** `i18n.language` is the locale (`fr-CA`) and `i18n.resolvedLanguage` its language (`fr`). */
export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {},
  fallbackLng: 'en',
  showSupportNotice: false,
  // React Native renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});

for (const [language, bundles] of Object.entries(BUNDLES_BY_LANGUAGE)) {
  for (const bundle of bundles) {
    i18n.addResourceBundle(language, 'translation', bundle, /* deep */ true);
  }
}
i18n.changeLanguage(selectLocale(getLocales()));
