import {
  getEndDateError,
  getStartDateError,
  getTimeError,
  isStay,
  validateBookingRequest,
} from '@wendwell/functions/domain/booking';

const FIRST_HOUR = 4;

/** Every half hour from 04:00 to 23:30. */
const TIME_SLOTS = Array.from({ length: 24 - FIRST_HOUR }, (_, index) =>
  String(FIRST_HOUR + index).padStart(2, '0'),
).flatMap((hour) => [`${hour}:00`, `${hour}:30`]);

/** Returns a react-hook-form resolver that applies the server's own rule. */
export function createRequestResolver(place) {
  return function resolveRequest(request) {
    const errors = Object.entries(validateBookingRequest(request, place, Date.now())).map(
      ([fieldName, errorCode]) => [fieldName, { type: 'validate', message: errorCode }],
    );
    return { values: errors.length === 0 ? request : {}, errors: Object.fromEntries(errors) };
  };
}

/**
 * Returns `{ dates, errorCode }` for a tap on `date`, where `dates` is the new `{ startDate, endDate }`.
 * For a stay, a later day completes the range, and any other day starts a new one.
 */
export function selectDate({ startDate, endDate }, date, place, bookingWindow) {
  if (isStay(place) && startDate && !endDate && date > startDate) {
    const dates = { startDate, endDate: date };
    return { dates, errorCode: getEndDateError(dates) };
  }
  return {
    dates: { startDate: date, endDate: null },
    errorCode: getStartDateError(date, bookingWindow),
  };
}

export function listAvailableTimes(startDate, bookingWindow) {
  return TIME_SLOTS.filter((time) => getTimeError({ startDate, time }, bookingWindow) === null);
}
