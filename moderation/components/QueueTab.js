import { useTranslation } from 'react-i18next';
import EmptyState from '../../common/components/EmptyState';
import QueryList from '../../common/components/QueryList';
import { useModerationQueue } from '../hooks/useModerationQueries';
import {
  getBookingQueuePage,
  getReportQueuePage,
  getReviewQueuePage,
} from '../services/queueService';
import BookingRequestCard from './BookingRequestCard';
import PendingPlaceCard from './PendingPlaceCard';
import QueueSkeleton from './QueueSkeleton';
import ReportedPlaceCard from './ReportedPlaceCard';

const QUEUES = {
  pending: {
    getPage: getReviewQueuePage,
    emptyIcon: 'checkmark-done',
    renderItem: ({ item }) => <PendingPlaceCard review={item} />,
  },
  reports: {
    getPage: getReportQueuePage,
    emptyIcon: 'flag-outline',
    renderItem: ({ item }) => <ReportedPlaceCard entry={item} />,
  },
  bookings: {
    getPage: getBookingQueuePage,
    emptyIcon: 'calendar-outline',
    renderItem: ({ item }) => <BookingRequestCard booking={item} />,
  },
};

/** `name` is a key of QUEUES. */
export default function QueueTab({ name }) {
  const { t } = useTranslation();
  const { getPage, emptyIcon, renderItem } = QUEUES[name];
  const queueQuery = useModerationQueue(name, getPage);

  return (
    <QueryList
      query={queueQuery}
      skeleton={<QueueSkeleton />}
      emptyState={
        <EmptyState
          icon={emptyIcon}
          title={t(`moderation.${name}.empty`)}
          message={t(`moderation.${name}.emptyMessage`)}
        />
      }
      renderItem={renderItem}
    />
  );
}
