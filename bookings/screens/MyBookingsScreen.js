import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import EmptyState from '../../common/components/EmptyState';
import QueryList from '../../common/components/QueryList';
import Screen from '../../common/components/Screen';
import SectionHeader from '../../common/components/SectionHeader';
import SkeletonRows from '../../common/components/SkeletonRows';
import { useOpenExplore } from '../../common/hooks/useOpenExplore';
import { spacing } from '../../common/theme/theme';
import BookingCard from '../components/BookingCard';
import PendingPaymentBanner from '../components/PendingPaymentBanner';
import { useBookings } from '../hooks/useBookings';
import { usePendingPayment } from '../hooks/usePendingPayment';
import { groupBookings } from '../services/bookingLists';

/** Returns one item a booking, in display order. The first of each group has its `groupName`. */
function listItems(bookings) {
  return Object.entries(groupBookings(bookings)).flatMap(([groupName, group]) =>
    group.map((booking, index) => ({
      id: booking.id,
      booking,
      groupName: index === 0 ? groupName : null,
    })),
  );
}

export default function MyBookingsScreen({ navigation }) {
  const { t } = useTranslation();
  const openExplore = useOpenExplore();
  const bookingsQuery = useBookings();
  const [pendingPayment] = usePendingPayment();

  function renderItem({ item: { booking, groupName }, index }) {
    return (
      <>
        {groupName && (
          <SectionHeader
            title={t(`bookings.groups.${groupName}`)}
            style={[styles.groupHeader, index > 0 && styles.laterGroupHeader]}
          />
        )}
        <BookingCard
          booking={booking}
          onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
        />
      </>
    );
  }

  return (
    <Screen title={t('bookings.myBookings')} isScrollable={false}>
      <QueryList
        query={{ ...bookingsQuery, data: bookingsQuery.data && listItems(bookingsQuery.data) }}
        header={pendingPayment && <PendingPaymentBanner />}
        skeleton={<SkeletonRows imageSize={72} />}
        errorTitle={t('bookings.loadFailed')}
        renderItem={renderItem}
        emptyState={
          <EmptyState
            icon="calendar-outline"
            title={t('bookings.emptyTitle')}
            message={t('bookings.emptyMessage')}
            actionLabel={t('places.explore')}
            onAction={openExplore}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  groupHeader: { marginBottom: spacing.md },
  laterGroupHeader: { marginTop: spacing.md },
});
