import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import { createTestToken } from '../../../dev/payments/testClient.js';
import { getBookingQuote } from '../../../functions/domain/booking.js';
import { getLocalDateTime } from '../../../functions/domain/bookingDates.js';
import { callHandler } from '../server/callHandler.js';
import { createPlace, createUser } from '../server/factories.js';

/** Returns the date `dayCount` days from today in Ubud, where createPlace puts its places. */
export function getPlaceDate(dayCount) {
  return getLocalDateTime(addDays(new Date(), dayCount), 'Asia/Makassar').date;
}

/** Creates a stay at 38 EUR a night, fully refundable. */
export function createBookablePlace(context, overrides) {
  const terms = { priceFrom: 38, currency: 'EUR', refundPercent: 100, refundNote: null };
  return createPlace(context, { bookingMode: 'in_app', ...terms, ...overrides });
}

/** Returns a request for 2 people: 2 nights at a stay, or 19:30 at any other place. */
export function buildBookingRequest(overrides) {
  const dates = { startDate: getPlaceDate(10), endDate: getPlaceDate(12), time: '19:30' };
  return { ...dates, partySize: 2, note: null, ...overrides };
}

/**
 * Creates a user, a place and a card token. `context` has `paymentGateway` and `paymentServiceUrl`.
 * The result's `submit(overrides)` calls createBooking, and `call(name)` another callable of the user.
 */
export async function prepareCheckout(context, options = {}) {
  const user = options.user ?? (await createUser(context));
  const place = await createBookablePlace(context, options.place);
  const request = buildBookingRequest(options.request);
  const acceptedQuote = getBookingQuote(request, place);
  const paymentToken = await createTestToken(
    context.paymentServiceUrl,
    acceptedQuote,
    options.cardNumber,
  );
  const bookingId = randomUUID();
  const input = { ...request, bookingId, placeId: place.id, acceptedQuote, paymentToken };

  return {
    user,
    place,
    bookingId,
    submit: (overrides) => callHandler(context, user, 'createBooking', { ...input, ...overrides }),
    call: (name) => callHandler(context, user, name, { bookingId }),
  };
}

/** Like prepareCheckout, with the booking paid and `requested`. */
export async function createPaidBooking(context, options) {
  const checkout = await prepareCheckout(context, options);
  await checkout.submit();
  return checkout;
}
