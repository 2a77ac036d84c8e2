import { createRefusal } from '../runtime/refusals.js';

/** Returns the place's snapshot, or throws when it was withdrawn or deleted. */
export async function requirePlace(firestore, transaction, placeId) {
  const place = await transaction.get(firestore.doc(`places/${placeId}`));
  if (!place.exists) {
    throw createRefusal('not-found', 'placeNotFound', `Place ${placeId} does not exist.`);
  }
  return place;
}
