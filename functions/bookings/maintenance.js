import { subMinutes } from 'date-fns/subMinutes';

import { processMatches, writeMatches } from '../runtime/queries.js';
import { applyBookingEffects } from './bookingEffects.js';
import { settleAttempt } from './paymentAttempts.js';
import { closeRequest, declineIfLapsed, getCancellationFields } from './statusChanges.js';

/** Longer than createBooking can run, so that a look-up never voids a charge that is under way. */
const ATTEMPT_TIMEOUT_MINUTES = 2;

function settleStaleAttempts(context, currentTime) {
  const staleAttempts = context.firestore
    .collection('paymentAttempts')
    .where('outcome', '==', 'unknown')
    .where('createdAt', '<=', subMinutes(currentTime, ATTEMPT_TIMEOUT_MINUTES));
  return processMatches(staleAttempts, (attempt) => settleAttempt(context, attempt.id));
}

function declineOverdueRequests(context, currentTime) {
  const overdueRequests = context.firestore
    .collection('bookings')
    .where('status', '==', 'requested')
    .where('answerDueAt', '<=', currentTime);
  return processMatches(overdueRequests, ({ id }) => declineIfLapsed(context, id, currentTime));
}

function retryPendingEffects(context) {
  const bookings = context.firestore.collection('bookings').where('hasPendingEffects', '==', true);
  return processMatches(bookings, (booking) => applyBookingEffects(context, booking.id));
}

/** The scheduled function: finishes whatever a crash, an outage or a silent host left open. */
export async function settleBookings(context, currentTime = new Date()) {
  await settleStaleAttempts(context, currentTime);
  await declineOverdueRequests(context, currentTime);
  await retryPendingEffects(context);
}

/** Declines and refunds the open requests of a place that is no longer published. */
export function declinePlaceRequests(context, placeId) {
  const requests = context.firestore
    .collection('bookings')
    .where('placeId', '==', placeId)
    .where('status', '==', 'requested');
  return processMatches(requests, (booking) => declineIfLapsed(context, booking.id));
}

function anonymizeAttempts({ firestore }, userId) {
  const attempts = firestore.collection('paymentAttempts').where('userId', '==', userId);
  return writeMatches(attempts, (batch, attempt) => {
    const hasNote = Boolean(attempt.get('bookingFields')?.note);
    batch.update(attempt.ref, { userId: null, ...(hasNote && { 'bookingFields.note': null }) });
  });
}

/** Cancels a deleted user's open requests, and keeps only anonymous records of their payments. */
export async function releaseUserBookings(context, userId) {
  await anonymizeAttempts(context, userId);
  const bookings = context.firestore.collection('bookings').where('userId', '==', userId);
  await processMatches(bookings, async (booking) => {
    if (booking.get('status') === 'referred') {
      await booking.ref.delete();
    } else {
      await closeRequest(context, booking.id, getCancellationFields);
      await booking.ref.update({ userId: null, note: null, declineReason: null });
    }
  });
}
