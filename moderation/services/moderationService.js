import { callFunction } from '../../common/firebase/callFunction';
import { uploadPhoto } from '../../common/photos/photoService';

// Each function takes the app's dependencies, so that useModerationAction can run any of them.

export function moderatePlace({ firebaseClient }, decision) {
  return callFunction(firebaseClient, 'moderatePlace', decision);
}

export function resolveReports({ firebaseClient }, resolution) {
  return callFunction(firebaseClient, 'resolveReports', resolution);
}

export function decideBooking({ firebaseClient }, decision) {
  return callFunction(firebaseClient, 'decideBooking', decision);
}

/** Uploads the new ones of `photos`, which are as in photoService, then saves the edit. */
export async function editPlace(dependencies, { photos, ...edit }) {
  const photoUrls = [];
  for (const photo of photos) photoUrls.push(await uploadPhoto(dependencies, photo));
  await callFunction(dependencies.firebaseClient, 'editPlace', { ...edit, photoUrls });
}

export function saveDonation({ firebaseClient }, { donationId, donation }) {
  return callFunction(firebaseClient, 'saveDonation', { donationId, donation });
}

export function deleteDonation({ firebaseClient }, donationId) {
  return callFunction(firebaseClient, 'deleteDonation', { donationId });
}

export function setModeratorRole({ firebaseClient }, { email, isModerator }) {
  return callFunction(firebaseClient, 'setModeratorRole', { email, isModerator });
}
