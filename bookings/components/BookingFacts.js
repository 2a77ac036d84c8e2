import { isStay } from '@wendwell/functions/domain/booking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import ListGroup from '../../common/components/ListGroup';
import ListRow from '../../common/components/ListRow';
import { useDependencies } from '../../common/dependencies';
import { useToastOnError } from '../../common/hooks/useToastOnError';
import { joinDetails } from '../../common/translations/formatters';
import { formatFullAddress } from '../../places/services/placeFormatters';
import { getDirectionsUrl } from '../../places/services/placeLinks';
import { formatFullDate, formatTimeOfDay } from '../services/bookingFormatters';

/** When and where a booking is, and the traveller's note. */
export default function BookingFacts({ booking }) {
  const { t } = useTranslation();
  const { browser } = useDependencies();
  const handleError = useToastOnError();

  return (
    <ListGroup>
      <ListRow
        icon="calendar"
        title={t(isStay(booking) ? 'bookings.checkIn' : 'bookings.date')}
        subtitle={formatFullDate(booking.startDate)}
      />
      {isStay(booking) ? (
        <ListRow
          icon="exit"
          title={t('bookings.checkOut')}
          subtitle={formatFullDate(booking.endDate)}
        />
      ) : (
        <ListRow
          icon="time"
          title={t('bookings.time')}
          subtitle={joinDetails([formatTimeOfDay(booking.time), t('bookings.localTime')])}
        />
      )}
      {Boolean(booking.note) && (
        <ListRow icon="chatbubble" title={t('bookings.yourNote')} subtitle={booking.note} />
      )}
      <ListRow
        icon="navigate"
        title={t('places.directions')}
        subtitle={formatFullAddress(booking)}
        onPress={() =>
          browser
            .openExternal(getDirectionsUrl({ ...booking, name: booking.placeName }, Platform.OS))
            .catch(handleError)
        }
      />
    </ListGroup>
  );
}
