import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../common/components/Banner';
import { useUpcomingBookings } from '../hooks/useBookings';
import { formatSchedule } from '../services/bookingFormatters';

/** Guards against paying twice: names the user's upcoming booking at `placeId`, if there is one. */
export default function ExistingBookingBanner({ placeId, startDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bookings = useUpcomingBookings().filter((booking) => booking.placeId === placeId);
  const booking = bookings.find((candidate) => candidate.startDate === startDate) ?? bookings[0];
  if (!booking) return null;

  return (
    <Banner
      icon="calendar"
      tone="warning"
      title={t('bookings.alreadyBooked')}
      message={formatSchedule(booking)}
      actionLabel={t('bookings.view')}
      onAction={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    />
  );
}
