import { TZDate } from '@date-fns/tz';
import { addHours } from 'date-fns/addHours';
import { Timestamp } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';

import { BOOKING_LIMITS } from '../domain/booking.js';
import { getTombstoneRef } from '../users/tombstones.js';
import { applyBookingEffects } from './bookingEffects.js';
import { getDeclineFields, getLapseFields } from './statusChanges.js';

/** A stay has no time, so it can be answered until its check-in day ends. */
const STAY_START_TIME = '23:59';

/**
 * An attempt is `{ userId, outcome, bookingFields, createdAt }`. Its id is also the idempotency key
 * of its charge and the id of its booking. `outcome` goes from 'unknown' to 'booked' or 'notCharged'.
 */
export function getAttemptRef(firestore, bookingId) {
  return firestore.doc(`paymentAttempts/${bookingId}`);
}

export function getAnswerDeadline({ startDate, time, timeZone }, requestTime) {
  const [year, month, day] = startDate.split('-').map(Number);
  const [hour, minute] = (time ?? STAY_START_TIME).split(':').map(Number);
  const startTime = new TZDate(year, month - 1, day, hour, minute, timeZone);
  const expiryTime = addHours(requestTime, BOOKING_LIMITS.answerHours);
  return new Date(Math.min(startTime.getTime(), expiryTime.getTime()));
}

/** Every charge gets a booking. One that cannot be honoured starts as declined, with its refund due. */
async function buildPaidBooking(context, transaction, { userId, bookingFields }, chargeId) {
  const now = Timestamp.now();
  const booking = {
    ...bookingFields,
    userId,
    status: 'requested',
    paymentRef: chargeId,
    hasPendingEffects: true,
    answerDueAt: Timestamp.fromDate(getAnswerDeadline(bookingFields, now.toDate())),
    createdAt: now,
    updatedAt: now,
  };
  if (!userId || (await transaction.get(getTombstoneRef(context.firestore, userId))).exists) {
    return { ...booking, userId: null, note: null, ...getDeclineFields(booking, 'accountDeleted') };
  }
  return { ...booking, ...(await getLapseFields(context, transaction, booking, now.toDate())) };
}

/** Records the payment service's `charge` on the attempt, and returns the attempt's outcome. */
export async function recordCharge(context, bookingId, charge) {
  if (charge.status === 'processing') return 'unknown';
  const { firestore } = context;
  const attemptRef = getAttemptRef(firestore, bookingId);
  const outcome = charge.status === 'succeeded' ? 'booked' : 'notCharged';

  await firestore.runTransaction(async (transaction) => {
    const attempt = (await transaction.get(attemptRef)).data();
    if (attempt.outcome !== 'unknown') return;
    if (outcome === 'booked') {
      const booking = await buildPaidBooking(context, transaction, attempt, charge.id);
      transaction.create(firestore.doc(`bookings/${bookingId}`), booking);
    }
    transaction.update(attemptRef, { outcome, bookingFields: null });
  });
  if (outcome === 'booked') await applyBookingEffects(context, bookingId);
  return outcome;
}

/** Looks an attempt's charge up and records it. Returns 'unknown' when either step fails. */
export async function settleAttempt(context, bookingId) {
  try {
    const charge = await context.paymentGateway.lookUpCharge({ idempotencyKey: bookingId });
    return await recordCharge(context, bookingId, charge);
  } catch (error) {
    warn(`Could not settle the payment for bookingId=${bookingId}: ${error.message}`);
    return 'unknown';
  }
}
