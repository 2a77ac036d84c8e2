import { useTranslation } from 'react-i18next';
import EmptyState from '../../common/components/EmptyState';
import QueryContent from '../../common/components/QueryContent';
import Screen from '../../common/components/Screen';
import { useGoBack } from '../../common/hooks/useGoBack';
import BookingSkeleton from './BookingSkeleton';

/** Stands in for a booking form while `placeQuery` loads, fails or gives a place that is not bookable. */
export default function UnbookablePlaceScreen({ placeQuery }) {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <Screen title={t('bookings.booking')}>
      <QueryContent
        query={placeQuery}
        skeleton={<BookingSkeleton />}
        errorTitle={t('places.detailsFailed')}
      >
        {() => (
          <EmptyState
            icon="calendar-outline"
            tone="neutral"
            title={t('bookings.unavailableTitle')}
            message={t('errors.placeNotBookable')}
            actionLabel={t('bookings.backToPlace')}
            onAction={goBack}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
