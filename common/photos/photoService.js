import { callFunction } from '../firebase/callFunction.js';
import { createReasonError } from '../firebase/errors.js';

// A photo in a form is `{ id, path }` while it is a file on the device, with `path` relative to the
// app's permanent storage, and `{ id, photoUrl }` when it is already on the server.

// Allows for 1 MB on a slow mobile connection.
const UPLOAD_TIMEOUT_MS = 90_000;

export function toFormPhoto(photoUrl) {
  return { id: photoUrl.split('/').at(-1), photoUrl };
}

/** Resolves to the `photoUrl` of `photo`. Repeating the upload stores nothing twice. */
export async function uploadPhoto({ firebaseClient, files }, photo) {
  if (photo.photoUrl) return photo.photoUrl;
  if (!(await files.getUri(photo.path))) {
    throw createReasonError('photoFileMissing', `No file at photo.path ${photo.path}`);
  }
  const { photoUrl } = await callFunction(
    firebaseClient,
    'uploadPhoto',
    { photoId: photo.id, base64: await files.readBase64(photo.path) },
    { timeoutMs: UPLOAD_TIMEOUT_MS },
  );
  return photoUrl;
}
