import { getPairId } from '@wendwell/functions/domain/documentId';
import { serverTimestamp, where } from 'firebase/firestore/lite';
import { deleteDocument, getDocuments, setDocument } from '../../common/firebase/documents.js';

/** Resolves to the ids of the places that `userId` has favourited, newest first. */
export async function getFavouritePlaceIds(firebaseClient, userId) {
  const favourites = await getDocuments(firebaseClient, 'favourites', [
    where('userId', '==', userId),
  ]);
  return favourites
    .sort((first, second) => second.createdAt - first.createdAt)
    .map(({ placeId }) => placeId);
}

export function writeFavourite(firebaseClient, { userId, placeId, isFavourite }) {
  const path = `favourites/${getPairId(userId, placeId)}`;
  return isFavourite
    ? setDocument(firebaseClient, path, { userId, placeId, createdAt: serverTimestamp() })
    : deleteDocument(firebaseClient, path);
}

/** Returns `placeIds`, newest first, after the `{ placeId, isFavourite }` in `change`. */
export function applyFavouriteChange(placeIds, change) {
  const otherPlaceIds = placeIds.filter((placeId) => placeId !== change.placeId);
  return change.isFavourite ? [change.placeId, ...otherPlaceIds] : otherPlaceIds;
}
