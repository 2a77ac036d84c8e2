import { PLACE_LIMITS, placeContentSchema } from '@wendwell/functions/domain/place';
import { z } from 'zod';
import { toFormPhoto } from '../../common/photos/photoService.js';

/** Place content plus `photos`, cover first, as photoService describes them. */
export const placeFormSchema = placeContentSchema.extend({
  photos: z
    .array(z.looseObject({ id: z.string() }))
    .min(1, 'photoRequired')
    .max(PLACE_LIMITS.photoMax),
});

export const EMPTY_PLACE_FORM_VALUES = {
  photos: [],
  name: '',
  category: null,
  description: '',
  impactTags: [],
  lat: null,
  lng: null,
  address: '',
  town: '',
  countryCode: '',
  website: '',
  partnerUrl: '',
};

/** Returns the form values that show the stored `place`. */
export function toPlaceFormValues(place) {
  const entries = Object.entries(EMPTY_PLACE_FORM_VALUES).map(([fieldName, emptyValue]) => [
    fieldName,
    place[fieldName] ?? emptyValue,
  ]);
  return { ...Object.fromEntries(entries), photos: place.photoUrls.map(toFormPhoto) };
}
