import { sendAsUser } from '../../auth/services/sessionService.js';
import { uploadPhoto } from '../../common/photos/photoService.js';
import { createPendingPlace, isPlaceStored } from './submissionService.js';

// Well within the 7 days after which the server deletes an upload that no place references.
const UPLOAD_LIFETIME_MS = 24 * 60 * 60 * 1000;

/**
 * Sends `draft` as the place with the same id, so that any number of attempts make one place.
 * `onUpload(photoId, upload)` lets the caller record in `draft.uploadsByPhotoId` what a later
 * attempt can skip. `onProgress` gets a fraction from 0 to 1.
 */
export async function sendDraft(dependencies, userId, draft, { onUpload, onProgress }) {
  const { firebaseClient } = dependencies;
  const { id: placeId, values, uploadsByPhotoId } = draft;
  const sendUserRequest = (sendRequest) => sendAsUser(firebaseClient, userId, sendRequest);

  async function getPhotoUrl(photo) {
    const upload = uploadsByPhotoId[photo.id];
    if (upload?.uploadedAt > Date.now() - UPLOAD_LIFETIME_MS) return upload.photoUrl;
    const photoUrl = await sendUserRequest(() => uploadPhoto(dependencies, photo));
    await onUpload(photo.id, { photoUrl, uploadedAt: Date.now() });
    return photoUrl;
  }

  if (await sendUserRequest(() => isPlaceStored(firebaseClient, placeId))) return;

  const photoUrls = [];
  for (const photo of values.photos) {
    photoUrls.push(await getPhotoUrl(photo));
    onProgress(photoUrls.length / (values.photos.length + 1));
  }
  await sendUserRequest(() =>
    createPendingPlace(firebaseClient, { placeId, userId, values, photoUrls }),
  );
}
