import { getGeohash } from '@wendwell/functions/domain/geo';
import { getBookingMode, placeContentSchema } from '@wendwell/functions/domain/place';
import { orderBy, serverTimestamp, where } from 'firebase/firestore/lite';
import { callFunction } from '../../common/firebase/callFunction.js';
import {
  countDocuments,
  getDocument,
  getDocumentPage,
  setDocument,
} from '../../common/firebase/documents.js';
import { isRefusal } from '../../common/firebase/errors.js';

const DUPLICATE_CHECK_TIMEOUT_MS = 8_000;

export const submissionKeys = {
  all: ['submissions'],
  list: (userId) => ['submissions', userId, 'list'],
  pendingCount: (userId) => ['submissions', userId, 'pendingCount'],
};

export function getSubmissionPage(firebaseClient, userId, cursor) {
  return getDocumentPage(
    firebaseClient,
    'places',
    [where('submittedBy', '==', userId), orderBy('createdAt', 'desc')],
    { cursor },
  );
}

export function countPendingSubmissions(firebaseClient, userId) {
  return countDocuments(firebaseClient, 'places', [
    where('submittedBy', '==', userId),
    where('status', '==', 'pending'),
  ]);
}

/**
 * Resolves to the `{ name, placeId }` of likely duplicates. A failed check gives none: it must not
 * delay a submission, and the server flags duplicates for the moderators in any case.
 */
export async function findDuplicatePlaces(firebaseClient, { name, category, town, lat, lng }) {
  try {
    const { matches } = await callFunction(
      firebaseClient,
      'findDuplicatePlaces',
      { name, category, town, lat, lng },
      { timeoutMs: DUPLICATE_CHECK_TIMEOUT_MS },
    );
    return matches;
  } catch {
    return [];
  }
}

export async function isPlaceStored(firebaseClient, placeId) {
  return (await getDocument(firebaseClient, `places/${placeId}`)) !== null;
}

/** Creates the pending place `placeId` from the form's `values`. Repeating it changes nothing. */
export async function createPendingPlace(firebaseClient, { placeId, userId, values, photoUrls }) {
  const content = placeContentSchema.parse(values);
  try {
    await setDocument(firebaseClient, `places/${placeId}`, {
      ...content,
      geohash: getGeohash(content),
      bookingMode: getBookingMode(content),
      photoUrls,
      status: 'pending',
      submittedBy: userId,
      createdAt: serverTimestamp(),
    });
  } catch (error) {
    // The rules refuse a second write, which is what a retry is when an earlier attempt arrived late.
    if (!isRefusal(error) || !(await isPlaceStored(firebaseClient, placeId))) throw error;
  }
}

export function withdrawPlace(firebaseClient, placeId) {
  return callFunction(firebaseClient, 'withdrawPlace', { placeId });
}
