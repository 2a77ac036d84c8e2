import { error as logError } from 'firebase-functions/logger';

import { toMinorUnits } from '../domain/money.js';
import { notifyUsers } from '../notifications/notifyUsers.js';

const NOTIFICATION_KINDS_BY_STATUS = {
  requested: 'bookingRequested',
  confirmed: 'bookingConfirmed',
  declined: 'bookingDeclined',
  cancelled: 'bookingCancelled',
};

function notifyTraveller(context, bookingId, { userId, placeId, placeName }, kind) {
  const notification = { kind, subjectId: bookingId, bookingId, placeId, placeName };
  return notifyUsers(context, userId ? [userId] : [], notification);
}

async function runEffects(context, bookingId) {
  const bookingRef = context.firestore.doc(`bookings/${bookingId}`);
  const booking = (await bookingRef.get()).data();
  if (!booking.hasPendingEffects) return;

  await notifyTraveller(context, bookingId, booking, NOTIFICATION_KINDS_BY_STATUS[booking.status]);
  const isRefundDue = booking.refundStatus === 'pending';
  if (isRefundDue) {
    await context.paymentGateway.createRefund({
      idempotencyKey: `${bookingId}-refund`,
      chargeId: booking.paymentRef,
      minorUnits: toMinorUnits(booking.refundAmount, booking.currency),
    });
    await notifyTraveller(context, bookingId, booking, 'paymentRefunded');
  }

  await context.firestore.runTransaction(async (transaction) => {
    // A newer status has effects of its own, so its flag must stay set.
    if ((await transaction.get(bookingRef)).get('status') !== booking.status) return;
    transaction.update(bookingRef, {
      hasPendingEffects: false,
      ...(isRefundDue && { refundStatus: 'refunded' }),
    });
  });
}

/**
 * Sends the notification and the refund that the booking's status calls for. Both are idempotent.
 * A failure is logged and leaves `hasPendingEffects` set, so that settleBookings retries it.
 */
export async function applyBookingEffects(context, bookingId) {
  try {
    await runEffects(context, bookingId);
  } catch (error) {
    logError(`Refund or notification failed for bookingId=${bookingId}: ${error.message}`);
  }
}
