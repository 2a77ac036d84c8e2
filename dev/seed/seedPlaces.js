import { subHours } from 'date-fns/subHours';
import { uniq } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';

import {
  buildPublishedPlace,
  createMissingPlaces,
} from '../../scripts/importPlaces/writePlaces.js';
import { saveDemoPhoto } from './demoPhotos.js';
import { FEATURED_PLACES } from './featuredPlaces/index.js';
import { generatePlaces } from './generatePlaces.js';

const GENERATED_PLACE_COUNT = 3100;
const HOURS_BETWEEN_FEATURED_PLACES = 53;
const GENERATED_PLACE_AGE_HOURS = 120 * 24;

function getPastTimestamp(ageHours) {
  return Timestamp.fromDate(subHours(new Date(), ageHours));
}

async function saveFeaturedPhotos(firestore) {
  const subjects = uniq(FEATURED_PLACES.flatMap((place) => place.photoSubjects));
  const entries = subjects.map(async (subject) => [
    subject,
    await saveDemoPhoto(firestore, subject),
  ]);
  return new Map(await Promise.all(entries));
}

export async function seedFeaturedPlaces(firestore) {
  const photoUrlsBySubject = await saveFeaturedPhotos(firestore);

  function buildPlace(featuredPlace) {
    const { location, photoSubjects, bookingTerms, ...fields } = featuredPlace;
    const ageHours = 2 + FEATURED_PLACES.indexOf(featuredPlace) * HOURS_BETWEEN_FEATURED_PLACES;
    return buildPublishedPlace(
      {
        website: `https://example.org/${fields.id}`,
        partnerUrl: null,
        isImported: false,
        photoUrls: photoSubjects.map((subject) => photoUrlsBySubject.get(subject)),
        ...fields,
        ...location,
        ...(bookingTerms && { bookingMode: 'in_app', refundNote: null, ...bookingTerms }),
      },
      getPastTimestamp(ageHours),
    );
  }
  return createMissingPlaces(firestore, FEATURED_PLACES, { buildPlace });
}

export function seedGeneratedPlaces(firestore) {
  const publishedAt = getPastTimestamp(GENERATED_PLACE_AGE_HOURS);
  return createMissingPlaces(firestore, generatePlaces(GENERATED_PLACE_COUNT), {
    buildPlace: (place) => buildPublishedPlace(place, publishedAt),
  });
}
