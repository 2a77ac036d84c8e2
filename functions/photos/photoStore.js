import { addDays } from 'date-fns/addDays';
import { createRefusal } from '../runtime/refusals.js';
import { encodePhoto } from './encodePhoto.js';

const PHOTO_URL_PREFIX = '/photos/';
const VARIANTS = ['full', 'thumbnail'];
export const PHOTO_GRACE_DAYS = 7;

export function getPhotoUrl(photoId) {
  return PHOTO_URL_PREFIX + photoId;
}

export function getPhotoId(photoUrl) {
  return photoUrl.slice(PHOTO_URL_PREFIX.length);
}

/** The document holds `{ ownerId, referenceCheckAt }`. The bytes are in `photoFiles`. */
export function getPhotoRef(firestore, photoId) {
  return firestore.doc(`photos/${photoId}`);
}

function getFileRef(firestore, photoId, variant) {
  return firestore.doc(`photoFiles/${photoId}_${variant}`);
}

/**
 * Re-encodes and stores a photo, and returns its URL path. Saving a `photoId` again keeps the stored
 * bytes, so a reviewed photo cannot be replaced, and restarts its grace period.
 */
export async function savePhoto(firestore, { photoId, ownerId, bytes }) {
  const photoRef = getPhotoRef(firestore, photoId);
  await firestore.runTransaction(async (transaction) => {
    const photo = await transaction.get(photoRef);
    if (photo.exists && photo.get('ownerId') !== ownerId) {
      throw createRefusal('already-exists', 'photoIdTaken', `Photo ${photoId} has another owner.`);
    }
    transaction.set(photoRef, { ownerId, referenceCheckAt: addDays(new Date(), PHOTO_GRACE_DAYS) });
    if (photo.exists) return;

    const bytesByVariant = await encodePhoto(bytes);
    for (const variant of VARIANTS) {
      transaction.set(getFileRef(firestore, photoId, variant), { bytes: bytesByVariant[variant] });
    }
  });
  return getPhotoUrl(photoId);
}

/** Returns the JPEG bytes of `variant` ('full' or 'thumbnail'), or null for an unknown photo. */
export async function readPhoto(firestore, photoId, variant) {
  const file = await getFileRef(firestore, photoId, variant).get();
  return file.get('bytes') ?? null;
}

export async function deletePhoto(firestore, photoId) {
  const batch = firestore.batch().delete(getPhotoRef(firestore, photoId));
  VARIANTS.forEach((variant) => batch.delete(getFileRef(firestore, photoId, variant)));
  await batch.commit();
}
