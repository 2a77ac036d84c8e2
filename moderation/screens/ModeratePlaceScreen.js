import { useTranslation } from 'react-i18next';
import EmptyState from '../../common/components/EmptyState';
import IconButton from '../../common/components/IconButton';
import QueryContent from '../../common/components/QueryContent';
import Screen from '../../common/components/Screen';
import StaleDataNotice from '../../common/components/StaleDataNotice';
import PlaceStatusBanner from '../../places/components/detail/PlaceStatusBanner';
import { usePlace } from '../../places/hooks/usePlace';
import PlaceReviewCard from '../../social/components/PlaceReviewCard';
import PlaceHistory from '../components/PlaceHistory';
import PlaceReview from '../components/PlaceReview';
import StatusActions from '../components/StatusActions';

export default function ModeratePlaceScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { placeId } = route.params;
  const placeQuery = usePlace(placeId);
  const place = placeQuery.data;
  // A rejection is final. The submitter can correct the place and send it as a new one.
  const isOpenToChange = Boolean(place) && place.status !== 'rejected';

  return (
    <Screen
      title={place ? t(`placeStatuses.${place.status}`) : t('moderation.title')}
      headerRight={
        isOpenToChange && (
          <IconButton
            icon="create-outline"
            label={t('moderation.editor.title')}
            onPress={() => navigation.navigate('EditPlace', { placeId })}
          />
        )
      }
      footer={isOpenToChange && <StatusActions key={place.status} place={place} />}
      onRefresh={placeQuery.refetch}
    >
      <StaleDataNotice query={placeQuery} />
      <QueryContent query={placeQuery}>
        {() =>
          place ? (
            <>
              {Boolean(place.rejectReason) && <PlaceStatusBanner place={place} />}
              <PlaceReviewCard place={place} />
              {place.status === 'pending' && <PlaceReview placeId={placeId} />}
              <PlaceHistory placeId={placeId} />
            </>
          ) : (
            <EmptyState
              icon="trail-sign-outline"
              tone="neutral"
              title={t('errors.placeNotFound')}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
