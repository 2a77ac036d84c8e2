import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../common/components/EmptyState';
import QueryContent from '../../common/components/QueryContent';
import Screen from '../../common/components/Screen';
import Skeleton from '../../common/components/Skeleton';
import SkeletonRows from '../../common/components/SkeletonRows';
import { useOpenExplore } from '../../common/hooks/useOpenExplore';
import { useRecordUsage } from '../../common/hooks/useRecordUsage';
import { radii } from '../../common/theme/theme';
import PlaceDetail from '../components/detail/PlaceDetail';
import { usePlace } from '../hooks/usePlace';
import { usePlaceSummary } from '../hooks/usePlaceIndex';

export default function PlaceDetailScreen({ route }) {
  const { t } = useTranslation();
  const openExplore = useOpenExplore();
  const { placeId } = route.params;
  const placeQuery = usePlace(placeId);
  const summary = usePlaceSummary(placeId);
  const recordUsage = useRecordUsage();
  const place = placeQuery.data === undefined ? summary : placeQuery.data;

  useEffect(() => {
    recordUsage('placeViewed');
  }, [placeId, recordUsage]);

  if (place) return <PlaceDetail key={placeId} place={place} placeQuery={placeQuery} />;

  const skeleton = (
    <>
      <Skeleton height={220} radius={radii.card} />
      <SkeletonRows rowCount={3} imageSize={44} />
    </>
  );

  return (
    <Screen title="">
      <QueryContent query={placeQuery} skeleton={skeleton} errorTitle={t('places.detailsFailed')}>
        {() => (
          <EmptyState
            icon="trail-sign-outline"
            tone="neutral"
            title={t('places.removedTitle')}
            message={t('places.removedMessage')}
            actionLabel={t('places.explore')}
            onAction={openExplore}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
