import { toMinorUnits } from '@wendwell/functions/domain/money';
import { randomUUID } from 'expo-crypto';
import { callFunction } from '../../common/firebase/callFunction';
import { isRefusal } from '../../common/firebase/errors';
import { getAccountKey, writeJson } from '../../common/storage/jsonStorage';
import { createCardToken } from './cardTokenService';

// A payment's outcome is 'booked', 'notCharged' or 'unknown'.

export function isSettledOutcome(outcome) {
  return outcome === 'booked' || outcome === 'notCharged';
}

/** Holds `{ bookingId, placeName }` from just before a charge until its outcome is known. */
export function getPendingPaymentKey(userId) {
  return getAccountKey(userId, 'pendingPayment');
}

async function createBooking(firebaseClient, input) {
  try {
    const { outcome } = await callFunction(firebaseClient, 'createBooking', input);
    return outcome;
  } catch (error) {
    if (isRefusal(error)) throw error;
    return 'unknown';
  }
}

/** Resolves to `{ bookingId, placeName, outcome }`. It rejects only when nothing was charged. */
export async function payForBooking(dependencies, { userId, place, request, quote, card }) {
  const { amount, currency } = quote;
  const minorUnits = toMinorUnits(amount, currency);
  const paymentToken = await createCardToken(dependencies, { card, minorUnits, currency });

  const payment = { bookingId: randomUUID(), placeName: place.name };
  await writeJson(dependencies.storage, getPendingPaymentKey(userId), payment);

  const outcome = await createBooking(dependencies.firebaseClient, {
    ...request,
    bookingId: payment.bookingId,
    placeId: place.id,
    acceptedQuote: quote,
    paymentToken,
  });
  return { ...payment, outcome };
}

export async function checkPayment(firebaseClient, bookingId) {
  const { outcome } = await callFunction(firebaseClient, 'checkPayment', { bookingId });
  return outcome;
}
