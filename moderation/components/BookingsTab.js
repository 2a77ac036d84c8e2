import { useTranslation } from 'react-i18next';
import EmptyState from '../../common/components/EmptyState';
import QueryList from '../../common/components/QueryList';
import { useModerationQueue } from '../hooks/useModerationQueries';
import { getBookingQueuePage } from '../services/queueService';
import BookingRequestCard from './BookingRequestCard';
import QueueSkeleton from './QueueSkeleton';

export default function BookingsTab() {
  const { t } = useTranslation();
  const queueQuery = useModerationQueue('bookings', getBookingQueuePage);

  return (
    <QueryList
      query={queueQuery}
      skeleton={<QueueSkeleton />}
      emptyState={
        <EmptyState
          icon="calendar-outline"
          title={t('moderation.bookings.empty')}
          message={t('moderation.bookings.emptyMessage')}
        />
      }
      renderItem={({ item }) => <BookingRequestCard booking={item} />}
    />
  );
}
