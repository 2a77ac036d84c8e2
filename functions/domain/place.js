import { z } from 'zod';

import { COUNTRY_CODES } from './countries.js';
import { normalizeWebUrl } from './url.js';

export const CATEGORIES = ['accommodation', 'restaurant', 'activity', 'ngo', 'other'];

export const IMPACT_TAGS = [
  'local-owned',
  'eco-built',
  'community-project',
  'cooperative',
  'fair-wages',
  'job-training',
  'renewable-energy',
  'organic',
  'fair-trade',
  'regional',
  'wildlife-protection',
  'cultural-heritage',
  'natural-heritage',
];

export const PLACE_LIMITS = {
  nameMin: 2,
  nameMax: 80,
  descriptionMin: 30,
  descriptionMax: 2000,
  addressMax: 200,
  townMax: 80,
  urlMax: 500,
  photoMax: 6,
};

/** Accepts '', null and undefined as "no URL", and outputs an http(s) URL or null. */
const optionalUrlSchema = z
  .string('urlInvalid')
  .trim()
  .max(PLACE_LIMITS.urlMax, { error: 'urlTooLong', abort: true })
  .refine((text) => text === '' || normalizeWebUrl(text) !== null, 'urlInvalid')
  .nullish()
  .transform(normalizeWebUrl)
  .pipe(z.string().max(PLACE_LIMITS.urlMax, 'urlTooLong').nullable());

export const optionalAddressSchema = z
  .string('addressRequired')
  .trim()
  .max(PLACE_LIMITS.addressMax, 'addressTooLong');

function createCoordinateSchema(maxDegrees, errorCode) {
  return z.number('locationRequired').min(-maxDegrees, errorCode).max(maxDegrees, errorCode);
}

/** The fields that a submitter, a moderator or the import writes. Issue messages are error codes. */
export const placeContentSchema = z.object({
  name: z
    .string('nameTooShort')
    .trim()
    .min(PLACE_LIMITS.nameMin, 'nameTooShort')
    .max(PLACE_LIMITS.nameMax, 'nameTooLong'),
  category: z.enum(CATEGORIES, 'categoryRequired'),
  description: z
    .string('descriptionTooShort')
    .trim()
    .min(PLACE_LIMITS.descriptionMin, 'descriptionTooShort')
    .max(PLACE_LIMITS.descriptionMax, 'descriptionTooLong'),
  impactTags: z
    .array(z.enum(IMPACT_TAGS, 'impactTagUnknown'), 'impactTagUnknown')
    .transform((impactTags) => Array.from(new Set(impactTags))),
  lat: createCoordinateSchema(90, 'latitudeOutOfRange'),
  lng: createCoordinateSchema(180, 'longitudeOutOfRange'),
  address: optionalAddressSchema.min(1, 'addressRequired'),
  town: z.string().trim().max(PLACE_LIMITS.townMax, 'townTooLong'),
  countryCode: z
    .string('countryRequired')
    .trim()
    .toUpperCase()
    .pipe(z.enum(COUNTRY_CODES, 'countryRequired')),
  website: optionalUrlSchema,
  partnerUrl: optionalUrlSchema,
});

/** Returns the booking mode that follows from content alone. Only a moderator sets 'in_app'. */
export function getBookingMode({ partnerUrl }) {
  return partnerUrl ? 'partner_link' : 'none';
}
