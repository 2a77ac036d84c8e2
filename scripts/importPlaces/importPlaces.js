import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { uniq } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';

import { savePhoto } from '../../functions/photos/photoStore.js';
import { buildPublishedPlace, createMissingPlaces } from './writePlaces.js';

/** The photo's id depends on its content, so a resumed import stores no second copy. */
async function importPhoto(firestore, placeId, photoPath) {
  const bytes = await readFile(photoPath);
  const photoId = createHash('sha256').update(placeId).update(bytes).digest('hex').slice(0, 32);
  return savePhoto(firestore, { photoId, ownerId: null, bytes });
}

/** Publishes those of parsePlacesCsv's `places` that do not exist yet, and returns their count. */
export function importPlaces(firestore, places, { onProgress } = {}) {
  const publishedAt = Timestamp.now();

  async function buildPlace({ photos, ...fields }) {
    const photoUrls = await Promise.all(
      photos.map((photo) => importPhoto(firestore, fields.id, photo)),
    );
    return buildPublishedPlace({ ...fields, photoUrls: uniq(photoUrls) }, publishedAt);
  }
  return createMissingPlaces(firestore, places, { buildPlace, onProgress });
}
