import { hasBookingEnded, isUpcomingBooking } from '@wendwell/functions/domain/booking';

function getStartKey({ startDate, time }) {
  return `${startDate} ${time ?? ''}`;
}

/**
 * Returns `{ upcoming, referred, past }`. `referred` holds the referrals whose dates are still ahead.
 * `past` also holds declined and cancelled bookings, and is latest first; the others are soonest first.
 */
export function groupBookings(bookings, currentTime = Date.now()) {
  const groups = { upcoming: [], referred: [], past: [] };
  const sortedBookings = [...bookings].sort((first, second) =>
    getStartKey(first).localeCompare(getStartKey(second)),
  );

  for (const booking of sortedBookings) {
    if (isUpcomingBooking(booking, currentTime)) {
      groups.upcoming.push(booking);
    } else if (booking.status === 'referred' && !hasBookingEnded(booking, currentTime)) {
      groups.referred.push(booking);
    } else {
      groups.past.unshift(booking);
    }
  }
  return groups;
}
