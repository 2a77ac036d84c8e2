import { getCountryName } from '@wendwell/functions/domain/countries';
import { i18n } from './i18n';

const KILOMETRES_PER_MILE = 1.609344;
const FEET_PER_MILE = 5280;
const MINUTE_MS = 60_000;

function roundToTens(value) {
  return Math.max(10, Math.round(value / 10) * 10);
}

/** Rounds to one decimal below 10 and to an integer from 10. */
function roundForDisplay(value) {
  return value < 10 ? Math.round(value * 10) / 10 : Math.round(value);
}

/** `measurementSystem` is expo-localization's: `us` and `uk` give miles, any other kilometres. */
export function formatDistance(distanceKm, measurementSystem) {
  if (measurementSystem === 'us' || measurementSystem === 'uk') {
    const miles = distanceKm / KILOMETRES_PER_MILE;
    return miles < 0.1
      ? i18n.t('units.feet', { value: roundToTens(miles * FEET_PER_MILE) })
      : i18n.t('units.miles', { value: roundForDisplay(miles) });
  }
  const metres = roundToTens(distanceKm * 1000);
  return metres < 1000
    ? i18n.t('units.metres', { value: metres })
    : i18n.t('units.kilometres', { value: roundForDisplay(distanceKm) });
}

export function formatByteCount(byteCount) {
  return i18n.t('units.megabytes', { value: Math.max(0.1, roundForDisplay(byteCount / 1e6)) });
}

export function formatNumber(value) {
  return i18n.t('units.number', { value });
}

export function formatCountry(countryCode) {
  return getCountryName(countryCode, i18n.resolvedLanguage);
}

/** Formats epoch milliseconds as "9 Jan 2027" in the device's time zone. */
export function formatDate(time) {
  return new Date(time).toLocaleDateString(i18n.language, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
}

/** Formats epoch milliseconds as "January 2027" in the device's time zone. */
export function formatMonth(time) {
  return new Date(time).toLocaleDateString(i18n.language, { month: 'long', year: 'numeric' });
}

/** Formats a past `time` as "5 min ago", "2 h ago" or "3 days ago", and as a date after a week. */
export function formatTimeAgo(time, currentTime = Date.now()) {
  const minuteCount = Math.floor((currentTime - time) / MINUTE_MS);
  const hourCount = Math.floor(minuteCount / 60);
  const dayCount = Math.floor(hourCount / 24);

  if (minuteCount < 1) return i18n.t('time.justNow');
  if (hourCount < 1) return i18n.t('time.minutesAgo', { value: minuteCount });
  if (dayCount < 1) return i18n.t('time.hoursAgo', { value: hourCount });
  return dayCount < 7 ? i18n.t('time.daysAgo', { count: dayCount }) : formatDate(time);
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}
