import { useTranslation } from 'react-i18next';
import Card from '../../common/components/Card';
import EmptyState from '../../common/components/EmptyState';
import QueryList from '../../common/components/QueryList';
import Tag from '../../common/components/Tag';
import { formatTimeAgo } from '../../common/translations/formatters';
import { useModerationQueue } from '../hooks/useModerationQueries';
import { getReviewQueuePage } from '../services/queueService';
import ModeratedPlaceRow from './ModeratedPlaceRow';
import QueueSkeleton from './QueueSkeleton';
import ReviewFlags from './ReviewFlags';
import StatusActions from './StatusActions';
import VoteTally from './VoteTally';

export default function PendingTab() {
  const { t } = useTranslation();
  const queueQuery = useModerationQueue('pending', getReviewQueuePage);

  return (
    <QueryList
      query={queueQuery}
      skeleton={<QueueSkeleton />}
      emptyState={
        <EmptyState
          icon="checkmark-done"
          title={t('moderation.pending.empty')}
          message={t('moderation.pending.emptyMessage')}
        />
      }
      renderItem={({ item: review }) => (
        <Card role="group" aria-label={review.place.name}>
          <ModeratedPlaceRow place={review.place}>
            <ReviewFlags review={review} />
            <Tag icon="time" tone="neutral" label={formatTimeAgo(review.submittedAt)} />
          </ModeratedPlaceRow>
          <VoteTally review={review} />
          <StatusActions place={review.place} size="compact" />
        </Card>
      )}
    />
  );
}
