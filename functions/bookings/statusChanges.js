import { Timestamp } from 'firebase-admin/firestore';

import { getCancellationRefund } from '../domain/booking.js';
import { applyBookingEffects } from './bookingEffects.js';

function getRefundFields(refundAmount) {
  return { refundAmount, refundStatus: refundAmount > 0 ? 'pending' : null };
}

/** `declineCause` is 'host', 'expired', 'placeUnavailable' or 'accountDeleted'. */
export function getDeclineFields(booking, declineCause, declineReason = null) {
  return { status: 'declined', declineCause, declineReason, ...getRefundFields(booking.amount) };
}

export function getCancellationFields(booking) {
  return { status: 'cancelled', ...getRefundFields(getCancellationRefund(booking)) };
}

/** Returns the decline fields for a request that nobody may confirm any more, or else null. */
export async function getLapseFields({ firestore }, transaction, booking, currentTime) {
  const place = await transaction.get(firestore.doc(`places/${booking.placeId}`));
  if (place.get('status') !== 'published') return getDeclineFields(booking, 'placeUnavailable');
  return booking.answerDueAt.toDate() <= currentTime ? getDeclineFields(booking, 'expired') : null;
}

/**
 * The only way out of `requested`. In one transaction, declines the booking if it has lapsed, or
 * else writes `getFields(booking, transaction)` unless that is null. Then refunds and notifies.
 * Returns the resulting status, which is unchanged when the booking had already left `requested`.
 */
export async function closeRequest(context, bookingId, getFields, currentTime = new Date()) {
  const bookingRef = context.firestore.doc(`bookings/${bookingId}`);
  const status = await context.firestore.runTransaction(async (transaction) => {
    const booking = (await transaction.get(bookingRef)).data();
    if (booking.status !== 'requested') return booking.status;

    const fields =
      (await getLapseFields(context, transaction, booking, currentTime)) ??
      getFields(booking, transaction);
    if (fields === null) return booking.status;
    transaction.update(bookingRef, {
      ...fields,
      hasPendingEffects: true,
      updatedAt: Timestamp.now(),
    });
    return fields.status;
  });
  await applyBookingEffects(context, bookingId);
  return status;
}

export function declineIfLapsed(context, bookingId, currentTime) {
  return closeRequest(context, bookingId, () => null, currentTime);
}
