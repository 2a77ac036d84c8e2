import { documentIdSchema } from '../domain/documentId.js';
import { readPhoto } from '../photos/photoStore.js';

const CACHE_SECONDS = 7 * 24 * 60 * 60;

export function createPhotoRoute(firestore, variant) {
  return async (request, response) => {
    const { data: photoId } = documentIdSchema.safeParse(request.params.photoId);
    const bytes = photoId && (await readPhoto(firestore, photoId, variant));
    if (!bytes) {
      response.sendStatus(404);
      return;
    }
    response.set('Cache-Control', `public, max-age=${CACHE_SECONDS}, immutable`);
    response.type('jpeg').send(bytes);
  };
}
