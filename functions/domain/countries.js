import englishLocale from 'i18n-iso-countries/langs/en.json' with { type: 'json' };
import frenchLocale from 'i18n-iso-countries/langs/fr.json' with { type: 'json' };

/** Each value is a name, or an array that starts with the official name. */
const ISO_NAMES = { en: englishLocale.countries, fr: frenchLocale.countries };

/** Names in everyday use, where they differ from the official one. */
const SHORT_NAMES = {
  en: {
    BN: 'Brunei',
    CD: 'DR Congo',
    CI: 'Côte d’Ivoire',
    CN: 'China',
    CZ: 'Czechia',
    FK: 'Falkland Islands',
    FM: 'Micronesia',
    GM: 'Gambia',
    IR: 'Iran',
    LA: 'Laos',
    MD: 'Moldova',
    MF: 'Saint Martin',
    MK: 'North Macedonia',
    PS: 'Palestine',
    RE: 'Réunion',
    RU: 'Russia',
    ST: 'São Tomé and Príncipe',
    SX: 'Sint Maarten',
    SY: 'Syria',
    TW: 'Taiwan',
    TZ: 'Tanzania',
    US: 'United States',
    VA: 'Vatican City',
    VG: 'British Virgin Islands',
    VI: 'US Virgin Islands',
  },
  fr: {
    AE: 'Émirats arabes unis',
    BN: 'Brunei',
    CD: 'RD Congo',
    CI: 'Côte d’Ivoire',
    CZ: 'Tchéquie',
    MF: 'Saint-Martin',
    RE: 'La Réunion',
    SZ: 'Eswatini',
    TZ: 'Tanzanie',
    US: 'États-Unis',
    VA: 'Vatican',
  },
};

/** Names that people search for and the app never displays. */
const SEARCH_ALIASES = {
  BR: ['Brasil'],
  CD: ['DRC', 'RDC'],
  CV: ['Cabo Verde'],
  DE: ['Deutschland'],
  ES: ['España'],
  GB: ['England', 'Scotland', 'Wales', 'Angleterre', 'Écosse', 'Pays de Galles'],
  IT: ['Italia'],
  MM: ['Burma', 'Birmanie'],
  MO: ['Macau'],
  NL: ['Holland', 'Hollande'],
  SZ: ['Swaziland'],
  TL: ['East Timor', 'Timor oriental'],
  VN: ['Viet Nam'],
};

/** ISO 3166-1 alpha-2 codes, and XK for Kosovo. */
export const COUNTRY_CODES = Object.keys(ISO_NAMES.en);

function getNamesInLanguage(countryCode, language) {
  return [SHORT_NAMES[language][countryCode] ?? [], ISO_NAMES[language][countryCode] ?? []].flat();
}

/** `language` is a tag such as 'fr' or 'fr-CA'; others get English. An unknown code is returned as is. */
export function getCountryName(countryCode, language = 'en') {
  return getNamesInLanguage(countryCode, language.startsWith('fr') ? 'fr' : 'en')[0] ?? countryCode;
}

/** Returns every English and French name and alias of the country. */
export function getCountrySearchNames(countryCode) {
  return [
    ...getNamesInLanguage(countryCode, 'en'),
    ...getNamesInLanguage(countryCode, 'fr'),
    ...(SEARCH_ALIASES[countryCode] ?? []),
  ];
}
