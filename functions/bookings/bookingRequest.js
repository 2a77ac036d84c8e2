import { z } from 'zod';

import { BOOKING_LIMITS, isStay, validateBookingRequest } from '../domain/booking.js';
import { documentIdSchema } from '../domain/documentId.js';
import { createOptionalTextSchema } from '../domain/optionalText.js';
import { createRefusal } from '../runtime/refusals.js';

/** Bounds the input's types and sizes. validateBookingRequest holds the rules. */
export const bookingRequestSchema = z.object({
  placeId: documentIdSchema,
  startDate: z.iso.date('startDateRequired'),
  endDate: z.iso.date('endDateRequired').nullish(),
  time: z.iso.time({ precision: -1, error: 'timeRequired' }).nullish(),
  partySize: z.int('partySizeInvalid'),
  // The limit counts code points, and each can be two UTF-16 units.
  note: createOptionalTextSchema(BOOKING_LIMITS.noteMax * 2, 'bookingNoteTooLong'),
});

/** A build without a payment service falls back to the partner link of an `in_app` place. */
function offersBookingMode(place, bookingMode) {
  return bookingMode === 'in_app' ? place.bookingMode === 'in_app' : Boolean(place.partnerUrl);
}

/** Returns the place's fields, and throws unless `request` can be booked there in `bookingMode`. */
export async function readBookablePlace({ firestore }, transaction, request, bookingMode) {
  const place = (await transaction.get(firestore.doc(`places/${request.placeId}`))).data();
  if (place?.status !== 'published' || !offersBookingMode(place, bookingMode)) {
    const message = `Place ${request.placeId} is not published with bookingMode=${bookingMode}.`;
    throw createRefusal('failed-precondition', 'placeNotBookable', message);
  }
  const [firstError] = Object.entries(validateBookingRequest(request, place, Date.now()));
  if (firstError) {
    const [field, errorCode] = firstError;
    const { monthsAheadMax, nightsMax } = BOOKING_LIMITS;
    const message = `Invalid ${field}: ${errorCode}. Limits: ${monthsAheadMax} months ahead, ${nightsMax} nights.`;
    throw createRefusal('invalid-argument', errorCode, message, { field });
  }
  return place;
}

/** Returns the fields that every booking has. It copies the place's, which may later be hidden. */
export function buildBookingFields(request, place) {
  return {
    placeId: request.placeId,
    placeName: place.name,
    category: place.category,
    address: place.address,
    town: place.town,
    countryCode: place.countryCode,
    lat: place.lat,
    lng: place.lng,
    timeZone: place.timeZone,
    coverPhotoUrl: place.photoUrls[0] ?? null,
    startDate: request.startDate,
    endDate: isStay(place) ? request.endDate : null,
    time: isStay(place) ? null : request.time,
    partySize: request.partySize,
    note: request.note,
    amount: null,
    currency: null,
    paymentRef: null,
    refundAmount: null,
    refundStatus: null,
    declineCause: null,
    declineReason: null,
  };
}
