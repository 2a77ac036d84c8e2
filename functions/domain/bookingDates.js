import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A booking's dates are 'YYYY-MM-DD' and its time is 'HH:mm', both as read at the place. They are
// never converted to instants on the device, so they compare as strings and cannot shift.

const WESTERNMOST_OFFSET_MS = 12 * 60 * 60 * 1000;

export function isCalendarDate(value) {
  return typeof value === 'string' && /^\d{4}-\d\d-\d\d$/.test(value) && isValid(parseISO(value));
}

export function isTimeOfDay(value) {
  return typeof value === 'string' && /^([01]\d|2[0-3]):[0-5]\d$/.test(value);
}

function formatInTimeZone(currentTime, timeZone) {
  // Hermes supports `format` with a time zone on both platforms, but not the offset names that
  // time zone libraries read.
  const text = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  }).format(new Date(currentTime));
  const [month, day, year, hour, minute] = text.match(/\d+/g).map((part) => part.padStart(2, '0'));
  return { date: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
}

/**
 * Returns `{ date, time }` in the IANA `timeZone` at `currentTime`, a Date or epoch milliseconds.
 * A phone may not know a recently named zone. It then gets the earliest local time on Earth, so that
 * it refuses nothing valid, and the server applies the real zone.
 */
export function getLocalDateTime(currentTime, timeZone) {
  try {
    return formatInTimeZone(currentTime, timeZone);
  } catch {
    const isoText = new Date(currentTime - WESTERNMOST_OFFSET_MS).toISOString();
    return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
  }
}

export function addCalendarMonths(date, monthCount) {
  return lightFormat(addMonths(parseISO(date), monthCount), 'yyyy-MM-dd');
}

export function getNightCount({ startDate, endDate }) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}
