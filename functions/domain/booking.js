import {
  addCalendarMonths,
  getLocalDateTime,
  getNightCount,
  isCalendarDate,
  isTimeOfDay,
} from './bookingDates.js';
import { fromMinorUnits, toMinorUnits } from './money.js';

export const BOOKING_LIMITS = {
  partySizeMax: 20,
  noteMax: 300,
  monthsAheadMax: 18,
  nightsMax: 30,
  answerHours: 72,
};

export const DEFAULT_REFUND_PERCENT = 100;

/** Returns how this build can book `place`: 'in_app', 'partner_link' or 'none'. */
export function getAvailableBookingMode(place, { paymentServiceUrl }) {
  if (place?.status !== 'published') return 'none';
  if (place.bookingMode === 'in_app' && paymentServiceUrl) return 'in_app';
  return place.partnerUrl ? 'partner_link' : 'none';
}

/** A stay is booked for a date range and priced per night; all else for a time and per person. */
export function isStay({ category }) {
  return category === 'accommodation';
}

/** Returns the first and last bookable start dates, and the time of day at the place. */
export function getBookingWindow(place, currentTime = Date.now()) {
  const { date, time } = getLocalDateTime(currentTime, place.timeZone);
  return {
    firstDate: date,
    lastDate: addCalendarMonths(date, BOOKING_LIMITS.monthsAheadMax),
    localTime: time,
  };
}

export function getStartDateError(startDate, { firstDate, lastDate }) {
  if (!isCalendarDate(startDate)) return 'startDateRequired';
  if (startDate < firstDate) return 'startDateInPast';
  return startDate > lastDate ? 'startDateTooFar' : null;
}

export function getEndDateError({ startDate, endDate }) {
  if (!isCalendarDate(endDate)) return 'endDateRequired';
  if (!isCalendarDate(startDate)) return null;
  if (endDate <= startDate) return 'endDateNotAfterStart';
  return getNightCount({ startDate, endDate }) > BOOKING_LIMITS.nightsMax ? 'stayTooLong' : null;
}

export function getTimeError({ startDate, time }, { firstDate, localTime }) {
  if (!isTimeOfDay(time)) return 'timeRequired';
  return startDate === firstDate && time <= localTime ? 'timeInPast' : null;
}

function getPartySizeError(partySize) {
  const isValid =
    Number.isInteger(partySize) && partySize >= 1 && partySize <= BOOKING_LIMITS.partySizeMax;
  return isValid ? null : 'partySizeInvalid';
}

function getNoteError(note) {
  return Array.from(note.trim()).length > BOOKING_LIMITS.noteMax ? 'bookingNoteTooLong' : null;
}

/**
 * Returns `{ fieldName: errorCode }`, empty when `request` is valid at `currentTime` (a Date or epoch
 * milliseconds). `place` supplies the `category` and the `timeZone` in which "past" is judged.
 */
export function validateBookingRequest(request, place, currentTime = Date.now()) {
  const bookingWindow = getBookingWindow(place, currentTime);
  const errors = {
    startDate: getStartDateError(request.startDate, bookingWindow),
    endDate: isStay(place) ? getEndDateError(request) : null,
    time: isStay(place) ? null : getTimeError(request, bookingWindow),
    partySize: getPartySizeError(request.partySize),
    note: getNoteError(request.note ?? ''),
  };
  return Object.fromEntries(Object.entries(errors).filter(([, errorCode]) => errorCode !== null));
}

/** Returns the price and refund terms of a valid `request`, as shown before payment and then stored. */
export function getBookingQuote(request, place) {
  const { priceFrom, currency } = place;
  const unitCount = isStay(place) ? getNightCount(request) : request.partySize;
  return {
    unitPrice: priceFrom,
    unitCount,
    amount: fromMinorUnits(toMinorUnits(priceFrom, currency) * unitCount, currency),
    currency,
    refundPercent: place.refundPercent ?? DEFAULT_REFUND_PERCENT,
    refundNote: place.refundNote ?? null,
  };
}

/** Returns what a traveller's cancellation refunds, rounded up to a whole minor unit. */
export function getCancellationRefund({ amount, currency, refundPercent }) {
  return fromMinorUnits(
    Math.ceil((toMinorUnits(amount, currency) * refundPercent) / 100),
    currency,
  );
}

/** Returns whether the booking's last day is over at the place. */
export function hasBookingEnded({ startDate, endDate, timeZone }, currentTime) {
  return (endDate ?? startDate) < getLocalDateTime(currentTime, timeZone).date;
}

/** A referral is not a reservation, so it is never upcoming. */
export function isUpcomingBooking(booking, currentTime) {
  return (
    ['requested', 'confirmed'].includes(booking.status) && !hasBookingEnded(booking, currentTime)
  );
}
