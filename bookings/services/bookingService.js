import { where } from 'firebase/firestore/lite';
import { callFunction } from '../../common/firebase/callFunction';
import { getDocuments } from '../../common/firebase/documents';

export const bookingKeys = {
  all: ['bookings'],
  byUser: (userId) => ['bookings', 'user', userId],
};

export function getBookings(firebaseClient, userId) {
  return getDocuments(firebaseClient, 'bookings', [where('userId', '==', userId)]);
}

export function cancelBooking(firebaseClient, bookingId) {
  return callFunction(firebaseClient, 'cancelBooking', { bookingId });
}

/** Resolves to `{ bookingId, partnerUrl }`. */
export function recordReferral(firebaseClient, { referralId, placeId, request }) {
  return callFunction(firebaseClient, 'recordReferral', { ...request, referralId, placeId });
}
