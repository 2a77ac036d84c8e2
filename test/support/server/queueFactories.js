import { Timestamp } from 'firebase-admin/firestore';
import { writePlaceIndex } from '../../../functions/placeIndex/writePlaceIndex.js';
import { createPlace } from './factories.js';

/** Queues put the oldest entry first, so this date puts a test's entry on their first page. */
export const QUEUE_FRONT_TIME = Timestamp.fromDate(new Date('2020-01-01'));

/**
 * Returns `createQueuedPlace(overrides)`, pending by default, and `deleteQueuedPlaces()`, which
 * keeps one test's places out of the next test's queues.
 */
export function createQueueFixture(context) {
  const placeIds = [];
  return {
    async createQueuedPlace(overrides) {
      const place = await createPlace(context, {
        status: 'pending',
        createdAt: QUEUE_FRONT_TIME,
        ...overrides,
      });
      placeIds.push(place.id);
      return place;
    },
    async deleteQueuedPlaces() {
      const { firestore } = context;
      const batch = firestore.batch();
      for (const id of placeIds.splice(0)) {
        for (const collectionId of ['places', 'reviewQueue', 'reportQueue']) {
          batch.delete(firestore.collection(collectionId).doc(id));
        }
        writePlaceIndex(firestore, batch, [{ id }]);
      }
      await batch.commit();
    },
  };
}
