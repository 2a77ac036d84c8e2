import { updateIfExists } from '../runtime/derivedFields.js';
import { hasMatch, processMatches } from '../runtime/queries.js';
import { deletePhoto, getPhotoId, getPhotoUrl } from './photoStore.js';

async function isPhotoReferenced(firestore, photoUrl) {
  return (
    (await hasMatch(
      firestore.collection('places').where('photoUrls', 'array-contains', photoUrl),
    )) || (await hasMatch(firestore.collection('users').where('avatarUrl', '==', photoUrl)))
  );
}

/** Deletes those of `photoUrls` that no place or profile references. */
export async function deleteUnreferencedPhotos(firestore, photoUrls) {
  for (const photoUrl of photoUrls) {
    if (!(await isPhotoReferenced(firestore, photoUrl))) {
      await deletePhoto(firestore, getPhotoId(photoUrl));
    }
  }
}

/** Deletes the query's unreferenced photos, and writes `fields` to the others. */
function sweepPhotos(query, fields) {
  return processMatches(query, async (photo) => {
    await deleteUnreferencedPhotos(query.firestore, [getPhotoUrl(photo.id)]);
    await updateIfExists(photo.ref, fields);
  });
}

/** Checks each upload once, after its grace period. Removing a reference later checks it again. */
export function deleteAbandonedPhotos({ firestore }, currentTime = new Date()) {
  const duePhotos = firestore.collection('photos').where('referenceCheckAt', '<=', currentTime);
  return sweepPhotos(duePhotos, { referenceCheckAt: null });
}

/** Deletes a user's photos, except those of places that stay in the guide. */
export function releaseUserPhotos({ firestore }, userId) {
  const ownPhotos = firestore.collection('photos').where('ownerId', '==', userId);
  return sweepPhotos(ownPhotos, { ownerId: null });
}
