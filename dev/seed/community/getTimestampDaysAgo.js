import { subHours } from 'date-fns/subHours';
import { Timestamp } from 'firebase-admin/firestore';

/** `dayCount` may be fractional. */
export function getTimestampDaysAgo(dayCount) {
  return Timestamp.fromDate(subHours(new Date(), dayCount * 24));
}
