import { Timestamp } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { z } from 'zod';

import { currencySchema } from '../domain/amount.js';
import { getBookingQuote } from '../domain/booking.js';
import { MODERATION_LIMITS } from '../domain/moderation.js';
import { toMinorUnits } from '../domain/money.js';
import { createRefusal } from '../runtime/refusals.js';
import { bookingRequestSchema, buildBookingFields, readBookablePlace } from './bookingRequest.js';
import { getAttemptRef, recordCharge, settleAttempt } from './paymentAttempts.js';

const acceptedQuoteSchema = z.object({
  amount: z.number().max(Number.MAX_SAFE_INTEGER),
  currency: currencySchema,
  refundPercent: z.int(),
  refundNote: z.string().max(MODERATION_LIMITS.refundNoteMax).nullable(),
});

/** Returns the caller's attempt, which is first created from `getFields(transaction)` if it is new. */
function ensureAttempt({ firestore, userId }, bookingId, getFields) {
  const attemptRef = getAttemptRef(firestore, bookingId);
  return firestore.runTransaction(async (transaction) => {
    const storedAttempt = (await transaction.get(attemptRef)).data();
    if (storedAttempt && storedAttempt.userId !== userId) {
      throw createRefusal(
        'not-found',
        'bookingNotFound',
        `Booking ${bookingId} is not the caller's.`,
      );
    }
    if (storedAttempt) return storedAttempt;

    const attempt = { ...(await getFields(transaction)), userId, createdAt: Timestamp.now() };
    transaction.create(attemptRef, attempt);
    return attempt;
  });
}

async function buildOpenAttempt(context, transaction, input) {
  if (!context.paymentGateway) {
    throw createRefusal(
      'failed-precondition',
      'placeNotBookable',
      'PAYMENT_SERVICE_URL is not set.',
    );
  }
  const place = await readBookablePlace(context, transaction, input, 'in_app');
  const quote = getBookingQuote(input, place);
  if (Object.entries(input.acceptedQuote).some(([name, value]) => quote[name] !== value)) {
    const message = `acceptedQuote differs from the current quote ${JSON.stringify(quote)}.`;
    throw createRefusal('failed-precondition', 'quoteChanged', message);
  }
  return { outcome: 'unknown', bookingFields: { ...buildBookingFields(input, place), ...quote } };
}

async function chargeAttempt(context, { bookingId, paymentToken }, { amount, currency }) {
  try {
    const charge = await context.paymentGateway.createCharge({
      idempotencyKey: bookingId,
      token: paymentToken,
      minorUnits: toMinorUnits(amount, currency),
      currency,
    });
    return await recordCharge(context, bookingId, charge);
  } catch (error) {
    warn(`The charge for bookingId=${bookingId} is unconfirmed: ${error.message}`);
    return settleAttempt(context, bookingId);
  }
}

/** Returns `{ outcome }`. Repeating a `bookingId` never charges again, and a refusal charges nothing. */
export const createBooking = {
  access: 'user',
  dailyLimit: 30,
  inputSchema: bookingRequestSchema.extend({
    bookingId: z.uuid(),
    paymentToken: z.string().min(1).max(500),
    acceptedQuote: acceptedQuoteSchema,
  }),
  async handler(context, input) {
    const attempt = await ensureAttempt(context, input.bookingId, (transaction) =>
      buildOpenAttempt(context, transaction, input),
    );
    if (attempt.outcome !== 'unknown') return { outcome: attempt.outcome };
    return { outcome: await chargeAttempt(context, input, attempt.bookingFields) };
  },
};

/** Returns `{ outcome }` for a createBooking call whose reply the app never received. */
export const checkPayment = {
  access: 'user',
  dailyLimit: 3000,
  inputSchema: z.object({ bookingId: z.uuid() }),
  async handler(context, { bookingId }) {
    // Closing an attempt that was never opened stops a delayed createBooking from charging.
    const attempt = await ensureAttempt(context, bookingId, () => ({
      outcome: 'notCharged',
      bookingFields: null,
    }));
    if (attempt.outcome !== 'unknown') return { outcome: attempt.outcome };
    return { outcome: await settleAttempt(context, bookingId) };
  },
};
