import { getPairId } from '../domain/documentId.js';

// An activity is `{ type: 'new_place' | 'new_favourite', actorId, placeId }`. A feed item is one
// follower's copy of it.

/** Returns when the activity happened, or null when it no longer belongs in any feed. */
export async function readActivityTime(firestore, transaction, { type, actorId, placeId }) {
  const place = await transaction.get(firestore.doc(`places/${placeId}`));
  if (place.get('status') !== 'published') return null;
  if (type === 'new_place') {
    return place.get('submittedBy') === actorId ? place.get('publishedAt') : null;
  }
  const favourite = await transaction.get(
    firestore.doc(`favourites/${getPairId(actorId, placeId)}`),
  );
  return favourite.get('createdAt') ?? null;
}

/** The id is derived from the content, so a repeated write adds no second item. */
export function writeFeedItem(firestore, transaction, item) {
  const itemId = [item.ownerId, item.type, item.actorId, item.placeId].join('_');
  transaction.set(firestore.doc(`feed/${itemId}`), item);
}
