import { chunk, sortBy } from 'es-toolkit';

import { getBookingMode } from '../../functions/domain/place.js';
import { getShardId } from '../../functions/domain/placeIndex.js';
import { getDerivedPlaceFields } from '../../functions/placeIndex/getDerivedPlaceFields.js';
import { writePlaceIndex } from '../../functions/placeIndex/writePlaceIndex.js';
import { getPublicationFields } from '../../functions/places/publicationFields.js';

const BATCH_SIZE = 400;

/** Returns `{ id, ...storedFields }` for a published place, credited to the team unless `fields` differ. */
export function buildPublishedPlace(fields, publishedAt) {
  return {
    bookingMode: getBookingMode(fields),
    priceFrom: null,
    currency: null,
    photoUrls: [],
    submittedBy: null,
    isImported: true,
    createdAt: publishedAt,
    updatedAt: publishedAt,
    ...getDerivedPlaceFields(fields),
    ...getPublicationFields(publishedAt),
    ...fields,
  };
}

/**
 * Creates those of `records` whose `id` is not yet a place, as `await buildPlace(record)`, and
 * returns how many it created. Each batch commits its places together with their index entries,
 * so an interrupted run can be repeated.
 */
export async function createMissingPlaces(firestore, records, { buildPlace, onProgress }) {
  const placesRef = firestore.collection('places');
  const recordsByShard = sortBy(records, [(record) => getShardId(record.id)]);
  let createdCount = 0;
  let processedCount = 0;

  for (const batchRecords of chunk(recordsByShard, BATCH_SIZE)) {
    const placeRefs = batchRecords.map((record) => placesRef.doc(record.id));
    const snapshots = await firestore.getAll(...placeRefs, { fieldMask: ['status'] });
    const places = [];
    for (const record of batchRecords.filter((_, index) => !snapshots[index].exists)) {
      places.push(await buildPlace(record));
    }

    const batch = firestore.batch();
    places.forEach(({ id, ...fields }) => batch.create(placesRef.doc(id), fields));
    writePlaceIndex(firestore, batch, places);
    await batch.commit();

    createdCount += places.length;
    processedCount += batchRecords.length;
    onProgress?.(processedCount, records.length);
  }
  return createdCount;
}
