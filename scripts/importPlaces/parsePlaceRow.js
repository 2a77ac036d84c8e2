import { createHash } from 'node:crypto';

import { mapValues } from 'es-toolkit';
import { z } from 'zod';

import { COUNTRY_CODES, getCountrySearchNames } from '../../functions/domain/countries.js';
import {
  CATEGORIES,
  IMPACT_TAGS,
  PLACE_LIMITS,
  optionalAddressSchema,
  placeContentSchema,
} from '../../functions/domain/place.js';
import { getWords, normalizeText } from '../../functions/domain/text.js';

const importedPlaceSchema = placeContentSchema.extend({
  address: optionalAddressSchema,
  photos: z.array(z.string()).max(PLACE_LIMITS.photoMax),
});

const EXPECTED_URL = `an http or https address of at most ${PLACE_LIMITS.urlMax} characters`;
const EXPECTED_VALUES = {
  name: `${PLACE_LIMITS.nameMin} to ${PLACE_LIMITS.nameMax} characters`,
  category: `one of ${CATEGORIES.join(', ')}`,
  description: `${PLACE_LIMITS.descriptionMin} to ${PLACE_LIMITS.descriptionMax} characters`,
  impactTags: `any of ${IMPACT_TAGS.join('; ')}`,
  lat: 'decimal degrees from -90 to 90',
  lng: 'decimal degrees from -180 to 180',
  address: `at most ${PLACE_LIMITS.addressMax} characters`,
  town: `at most ${PLACE_LIMITS.townMax} characters`,
  countryCode: 'a two-letter ISO country code such as FR',
  website: EXPECTED_URL,
  partnerUrl: EXPECTED_URL,
  photos: `at most ${PLACE_LIMITS.photoMax} file paths separated by ";"`,
};
const MAX_QUOTED_LENGTH = 60;
const INVISIBLE_CHARACTER_PATTERN = /(?!\s)\p{Control}|[\u200b\ufeff]/gu;
const EMPTY_CELL_PATTERN = /^(#?n\/a|null|[-–—])$/i;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
/** The labels that the app shows for these categories. */
const CATEGORIES_BY_LABEL = new Map([
  ['stay', 'accommodation'],
  ['eat', 'restaurant'],
]);
const COUNTRIES = COUNTRY_CODES.map((code) => ({
  code,
  names: getCountrySearchNames(code).map(normalizeText),
}));

function cleanCell(cell, column) {
  const text = cell.replace(INVISIBLE_CHARACTER_PATTERN, '').trim();
  if (EMPTY_CELL_PATTERN.test(text)) return '';
  if (column === 'photos') return text;
  return text.normalize('NFC').replace(column === 'description' ? /[^\S\n]+/g : /\s+/g, ' ');
}

function parseCoordinate(text) {
  const numberText = text
    .normalize('NFKC')
    .replace(/^[−–]/, '-')
    .replace(',', '.')
    .replace(/ ?°$/, '');
  return DECIMAL_PATTERN.test(numberText) ? Number(numberText) : null;
}

function splitList(text, separatorPattern) {
  return text
    .split(separatorPattern)
    .map((item) => item.trim())
    .filter(Boolean);
}

/** Returns the code of the one country that `text` names, or else `text`. */
function parseCountry(text) {
  const name = normalizeText(text);
  const countries = COUNTRIES.filter(({ names }) => names.includes(name));
  return countries.length === 1 ? countries[0].code : text;
}

function describeCell(text) {
  if (text === '') return 'an empty cell';
  return text.length > MAX_QUOTED_LENGTH
    ? `${JSON.stringify(`${text.slice(0, MAX_QUOTED_LENGTH)}…`)} (${text.length} characters)`
    : JSON.stringify(text);
}

/** A repeated import finds its earlier places by this id, so the formula must never change. */
function getImportedPlaceId({ name, category, lat, lng }) {
  // A spreadsheet's autocorrection turns straight quotes and hyphens into typographic ones.
  const plainName = name.replace(/[‘’ʼ]/g, "'").replace(/[“”]/g, '"').replace(/[–—]/g, '-');
  const identity = [plainName.toLowerCase(), category, lat.toFixed(5), lng.toFixed(5)].join('|');
  return createHash('sha256').update(identity).digest('hex').slice(0, 20);
}

/** Returns `{ place, errors }`, where each error is `{ column, message }` and any error nulls `place`. */
export function parsePlaceRow(cellsByColumn) {
  const cells = mapValues(cellsByColumn, cleanCell);
  const category = normalizeText(cells.category);
  const result = importedPlaceSchema.safeParse({
    ...cells,
    category: CATEGORIES_BY_LABEL.get(category) ?? category,
    impactTags: splitList(cells.impactTags, /[;,|]/).map((tag) => getWords(tag).join('-')),
    lat: parseCoordinate(cells.lat),
    lng: parseCoordinate(cells.lng),
    countryCode: parseCountry(cells.countryCode),
    photos: splitList(cells.photos, /[;|\n]/),
  });

  if (!result.success) {
    const columns = new Set(result.error.issues.map((issue) => issue.path[0]));
    const errors = [...columns].map((column) => ({
      column,
      message: `Expected ${EXPECTED_VALUES[column]}, found ${describeCell(cells[column])}.`,
    }));
    return { place: null, errors };
  }
  if (result.data.lat === 0 && result.data.lng === 0) {
    const message = 'lat and lng are both 0, which is open sea. Enter the real coordinates.';
    return { place: null, errors: [{ column: 'lat', message }] };
  }
  return { place: { id: getImportedPlaceId(result.data), ...result.data }, errors: [] };
}
