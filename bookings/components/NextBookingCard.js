import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import SectionHeader from '../../common/components/SectionHeader';
import { spacing } from '../../common/theme/theme';
import { useUpcomingBookings } from '../hooks/useBookings';
import BookingCard from './BookingCard';

/** My Profile's section for the soonest booking. Renders nothing when none is ahead. */
export default function NextBookingCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [booking] = useUpcomingBookings();
  if (!booking) return null;

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('bookings.nextBooking')}
        actionLabel={t('bookings.seeAll')}
        onAction={() => navigation.navigate('MyBookings')}
      />
      <BookingCard
        booking={booking}
        onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
