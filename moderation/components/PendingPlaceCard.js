import Card from '../../common/components/Card';
import Tag from '../../common/components/Tag';
import { formatTimeAgo } from '../../common/translations/formatters';
import ModeratedPlaceRow from './ModeratedPlaceRow';
import ReviewFlags from './ReviewFlags';
import StatusActions from './StatusActions';
import VoteTally from './VoteTally';

export default function PendingPlaceCard({ review }) {
  return (
    <Card role="group" aria-label={review.place.name}>
      <ModeratedPlaceRow place={review.place}>
        <ReviewFlags review={review} />
        <Tag icon="time" tone="neutral" label={formatTimeAgo(review.submittedAt)} />
      </ModeratedPlaceRow>
      <VoteTally review={review} />
      <StatusActions place={review.place} size="compact" />
    </Card>
  );
}
