import { useTranslation } from 'react-i18next';
import AppText from '../../common/components/AppText';
import Card from '../../common/components/Card';
import ErrorBanner from '../../common/components/ErrorBanner';
import QueryContent from '../../common/components/QueryContent';
import SectionHeader from '../../common/components/SectionHeader';
import SkeletonRows from '../../common/components/SkeletonRows';
import PlaceStatusTag from '../../places/components/PlaceStatusTag';
import { usePlace } from '../../places/hooks/usePlace';
import { usePlaceRecord } from '../hooks/useModerationQueries';
import ModeratedPlaceRow from './ModeratedPlaceRow';
import VoteTally from './VoteTally';

/** The community's votes on a pending place, and the places that it may duplicate. */
export default function PlaceReview({ placeId }) {
  const { t } = useTranslation();
  const { data: review, error, refetch } = usePlaceRecord(placeId, 'review');
  if (!review) return <ErrorBanner error={error} onRetry={refetch} />;

  return (
    <>
      {review.duplicatePlaceIds?.length > 0 && (
        <>
          <SectionHeader title={t('moderation.possibleDuplicate')} />
          {review.duplicatePlaceIds.map((duplicateId) => (
            <DuplicateCard key={duplicateId} placeId={duplicateId} />
          ))}
        </>
      )}
      <SectionHeader title={t('moderation.votes')} />
      <Card>
        <VoteTally review={review} />
      </Card>
    </>
  );
}

function DuplicateCard({ placeId }) {
  const { t } = useTranslation();
  const placeQuery = usePlace(placeId);
  return (
    <Card>
      <QueryContent query={placeQuery} skeleton={<SkeletonRows rowCount={1} imageSize={64} />}>
        {(place) =>
          place ? (
            <ModeratedPlaceRow place={place}>
              <PlaceStatusTag status={place.status} />
            </ModeratedPlaceRow>
          ) : (
            <AppText variant="secondary">{t('errors.placeNotFound')}</AppText>
          )
        }
      </QueryContent>
    </Card>
  );
}
