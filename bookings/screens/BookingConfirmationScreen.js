import { BOOKING_LIMITS } from '@wendwell/functions/domain/booking';
import { useTranslation } from 'react-i18next';
import Banner from '../../common/components/Banner';
import Button from '../../common/components/Button';
import EmptyState from '../../common/components/EmptyState';
import Screen from '../../common/components/Screen';
import SkeletonRows from '../../common/components/SkeletonRows';
import PushPermissionBanner from '../../common/push/PushPermissionBanner';
import AmountRow from '../components/AmountRow';
import BookingCard from '../components/BookingCard';
import BookingStatusBanner from '../components/BookingStatusBanner';
import { useBooking } from '../hooks/useBookings';

export default function BookingConfirmationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { bookingId } = route.params;
  const { data: booking, isPending } = useBooking(bookingId);

  return (
    <Screen
      title=""
      headerVariant="close"
      footer={
        <Button
          label={t('bookings.seeMyBookings')}
          onPress={() => navigation.replace('MyBookings')}
        />
      }
    >
      <EmptyState
        icon="checkmark"
        title={t('bookings.sentTitle')}
        message={t('bookings.sentMessage', { hours: BOOKING_LIMITS.answerHours })}
      />
      {isPending && <SkeletonRows rowCount={1} imageSize={72} />}
      {booking && (
        <BookingCard
          booking={booking}
          onPress={() => navigation.replace('BookingDetail', { bookingId })}
        >
          <AmountRow
            label={t('bookings.paid')}
            amount={booking.amount}
            currency={booking.currency}
            variant="row"
          />
        </BookingCard>
      )}
      {booking?.status === 'declined' && <BookingStatusBanner booking={booking} />}
      <PushPermissionBanner message={t('bookings.pushMessage')} />
      <Banner icon="leaf" title={t('bookings.thanksTitle')} message={t('bookings.thanksMessage')} />
    </Screen>
  );
}
