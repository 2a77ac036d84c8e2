import { getNightCount } from '@wendwell/functions/domain/bookingDates';
import { formatMoney } from '@wendwell/functions/domain/money';
import { joinDetails } from '../../common/translations/formatters';
import { i18n } from '../../common/translations/i18n';

/** Formats 'YYYY-MM-DD' with Intl `options`. Reading and writing it as UTC keeps the day the same. */
export function formatCalendarDate(date, options) {
  return new Date(`${date}T00:00:00Z`).toLocaleDateString(i18n.language, {
    ...options,
    timeZone: 'UTC',
  });
}

/** Returns "Tuesday 19 January 2027". */
export function formatFullDate(date) {
  return formatCalendarDate(date, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
}

/** Formats 'HH:mm' for the user's locale. */
export function formatTimeOfDay(time) {
  const options = { hour: '2-digit', minute: '2-digit', timeZone: 'UTC' };
  return new Date(`2000-01-01T${time}:00Z`).toLocaleTimeString(i18n.language, options);
}

/** Returns "19 Jan – 22 Jan" or "19 Jan · 19:30". The last date has its year unless it is this year. */
export function formatSchedule({ startDate, endDate, time }) {
  const options = { day: 'numeric', month: 'short' };
  const lastDate = endDate ?? startDate;
  const isThisYear = lastDate.startsWith(String(new Date().getFullYear()));
  const lastDateText = formatCalendarDate(
    lastDate,
    isThisYear ? options : { ...options, year: 'numeric' },
  );
  return endDate
    ? `${formatCalendarDate(startDate, options)} – ${lastDateText}`
    : joinDetails([lastDateText, time && formatTimeOfDay(time)]);
}

/** Returns "3 nights", or null without a date range. */
export function formatNightCount(request) {
  return request.endDate ? i18n.t('bookings.nights', { count: getNightCount(request) }) : null;
}

export function formatPartySize(partySize) {
  return i18n.t('bookings.guestCount', { count: partySize });
}

export function formatAmount(amount, currency) {
  return formatMoney(amount, currency, i18n.language);
}

/** Returns the short code that a traveller quotes to the team. */
export function formatReference(bookingId) {
  return bookingId.slice(0, 8).toUpperCase();
}
