import { BOOKING_LIMITS, hasBookingEnded } from '@wendwell/functions/domain/booking';
import { useTranslation } from 'react-i18next';
import Banner from '../../common/components/Banner';
import { BOOKING_STATUS_STYLES } from '../services/bookingStatusStyles';

function getExplanationKey(booking) {
  if (booking.status === 'declined') return booking.declineCause;
  return booking.status === 'confirmed' && hasBookingEnded(booking, Date.now())
    ? 'ended'
    : booking.status;
}

/** Says what the booking's status means for the traveller. */
export default function BookingStatusBanner({ booking }) {
  const { t } = useTranslation();
  const key = getExplanationKey(booking);

  return (
    <Banner
      {...BOOKING_STATUS_STYLES[booking.status]}
      title={t(`bookings.explanations.${key}.title`)}
      message={
        booking.declineReason ??
        t(`bookings.explanations.${key}.message`, { hours: BOOKING_LIMITS.answerHours })
      }
    />
  );
}
