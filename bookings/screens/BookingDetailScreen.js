import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../common/components/Button';
import EmptyState from '../../common/components/EmptyState';
import QueryContent from '../../common/components/QueryContent';
import Screen from '../../common/components/Screen';
import StaleDataNotice from '../../common/components/StaleDataNotice';
import BookingCard from '../components/BookingCard';
import BookingFacts from '../components/BookingFacts';
import BookingReceipt from '../components/BookingReceipt';
import BookingSkeleton from '../components/BookingSkeleton';
import BookingStatusBanner from '../components/BookingStatusBanner';
import CancelBookingSheet from '../components/CancelBookingSheet';
import PartnerPageButton from '../components/PartnerPageButton';
import { useBooking } from '../hooks/useBookings';

export default function BookingDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const bookingQuery = useBooking(route.params.bookingId);
  const [isCancelling, setIsCancelling] = useState(false);

  function renderFooter(booking) {
    if (booking?.status === 'referred')
      return <PartnerPageButton partnerUrl={booking.partnerUrl} />;
    if (booking?.status !== 'requested') return null;
    return (
      <Button
        label={t('bookings.cancelRequest')}
        variant="danger"
        onPress={() => setIsCancelling(true)}
      />
    );
  }

  function renderBooking(booking) {
    if (!booking) {
      return (
        <EmptyState
          icon="calendar-outline"
          tone="neutral"
          title={t('errors.bookingNotFound')}
          actionLabel={t('bookings.seeMyBookings')}
          onAction={() => navigation.popTo('MyBookings')}
        />
      );
    }
    return (
      <>
        <StaleDataNotice query={bookingQuery} />
        <BookingCard
          booking={booking}
          onPress={() => navigation.push('PlaceDetail', { placeId: booking.placeId })}
        />
        <BookingStatusBanner booking={booking} />
        <BookingFacts booking={booking} />
        {booking.status !== 'referred' && <BookingReceipt booking={booking} />}
        {isCancelling && (
          <CancelBookingSheet booking={booking} onClose={() => setIsCancelling(false)} />
        )}
      </>
    );
  }

  return (
    <Screen
      title={t('bookings.booking')}
      footer={renderFooter(bookingQuery.data)}
      onRefresh={bookingQuery.refetch}
    >
      <QueryContent
        query={bookingQuery}
        skeleton={<BookingSkeleton />}
        errorTitle={t('bookings.loadFailed')}
      >
        {renderBooking}
      </QueryContent>
    </Screen>
  );
}
