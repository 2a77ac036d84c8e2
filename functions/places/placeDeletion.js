import { z } from 'zod';
import { documentIdSchema } from '../domain/documentId.js';
import { deleteUnreferencedPhotos } from '../photos/photoCleanup.js';
import { syncReportQueue } from '../reports/reportQueue.js';
import { deleteMatches, processMatches } from '../runtime/queries.js';
import { createRefusal } from '../runtime/refusals.js';
import { getReviewRef } from '../voting/reviewQueue.js';

const DEPENDENT_COLLECTIONS = ['favourites', 'visitConfirmations', 'reports', 'feed'];

function deletePlace(transaction, placeRef) {
  transaction.delete(placeRef);
  transaction.delete(getReviewRef(placeRef.firestore, placeRef.id));
}

export const withdrawPlace = {
  access: 'user',
  inputSchema: z.object({ placeId: documentIdSchema }),
  handler({ firestore, userId }, { placeId }) {
    return firestore.runTransaction(async (transaction) => {
      const place = await transaction.get(firestore.doc(`places/${placeId}`));
      if (!place.exists) return;
      if (place.get('submittedBy') !== userId) {
        const message = `Place ${placeId} has another submitter.`;
        throw createRefusal('permission-denied', 'notSubmitter', message);
      }
      if (place.get('status') !== 'pending') {
        const message = `Place ${placeId} has status=${place.get('status')}, expected pending.`;
        throw createRefusal('failed-precondition', 'placeNotPending', message);
      }
      deletePlace(transaction, place.ref);
    });
  },
};

/** Removes the submitter from their published places, and deletes their other places. */
export function releaseUserPlaces({ firestore }, userId) {
  const ownPlaces = firestore.collection('places').where('submittedBy', '==', userId);
  return processMatches(ownPlaces, ({ ref }) =>
    firestore.runTransaction(async (transaction) => {
      const place = await transaction.get(ref);
      if (place.get('status') === 'published') transaction.update(ref, { submittedBy: null });
      else deletePlace(transaction, ref);
    }),
  );
}

/** Deletes what referred to a deleted place. */
export async function deletePlaceDependents({ firestore }, place) {
  await deleteMatches(firestore.collection(`places/${place.id}/votes`));
  for (const collectionId of DEPENDENT_COLLECTIONS) {
    await deleteMatches(firestore.collection(collectionId).where('placeId', '==', place.id));
  }
  // A moderator's reason can name the submitter.
  await deleteMatches(firestore.collection('auditLog').where('subjectId', '==', place.id));
  await syncReportQueue(firestore, place.id);
  await deleteUnreferencedPhotos(firestore, place.photoUrls);
}
