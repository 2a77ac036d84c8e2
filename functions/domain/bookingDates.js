import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A booking's dates are 'YYYY-MM-DD' and its time is 'HH:mm', both as read at the place. They are
// never converted to instants on the device, so they compare as strings and cannot shift.

export function isCalendarDate(value) {
  return typeof value === 'string' && /^\d{4}-\d\d-\d\d$/.test(value) && isValid(parseISO(value));
}

export function isTimeOfDay(value) {
  return typeof value === 'string' && /^([01]\d|2[0-3]):[0-5]\d$/.test(value);
}

/** Returns `{ date, time }` in the IANA `timeZone` at `currentTime`, a Date or epoch milliseconds. */
export function getLocalDateTime(currentTime, timeZone) {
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

export function addCalendarMonths(date, monthCount) {
  return lightFormat(addMonths(parseISO(date), monthCount), 'yyyy-MM-dd');
}

export function getNightCount({ startDate, endDate }) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}
