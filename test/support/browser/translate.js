import { createInstance } from 'i18next';
import { readFileSync, readdirSync } from 'node:fs';
import { language } from './environment.js';

const resourceDirectory = new URL(`../../../common/translations/${language}/`, import.meta.url);
const i18n = createInstance();
i18n.init({
  lng: language,
  resources: {},
  showSupportNotice: false,
  interpolation: { escapeValue: false },
});

for (const fileName of readdirSync(resourceDirectory).filter((name) => name.endsWith('.json'))) {
  const bundle = JSON.parse(readFileSync(new URL(fileName, resourceDirectory), 'utf8'));
  i18n.addResourceBundle(language, 'translation', bundle, /* deep */ true);
}

/** Returns the app's text in APP_LANGUAGE, so that one spec can run in every language. */
export const t = i18n.getFixedT(language);
