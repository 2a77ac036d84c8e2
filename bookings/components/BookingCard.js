import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../common/components/Card';
import Tag from '../../common/components/Tag';
import { joinDetails } from '../../common/translations/formatters';
import { formatPartySize, formatSchedule } from '../services/bookingFormatters';
import { BOOKING_STATUS_STYLES } from '../services/bookingStatusStyles';
import BookingHeading from './BookingHeading';

/** A booking's place, dates, party size and status, above `children`. */
export default function BookingCard({ booking, onPress, children }) {
  const { t } = useTranslation();
  const { placeId, placeName, category, coverPhotoUrl, status } = booking;

  return (
    <Card onPress={onPress}>
      <BookingHeading
        place={{ id: placeId, name: placeName, category, coverPhotoUrl }}
        details={joinDetails([formatSchedule(booking), formatPartySize(booking.partySize)])}
        coverSize={72}
      >
        <Tag
          label={t(`bookingStatuses.${status}`)}
          tone={BOOKING_STATUS_STYLES[status].tone}
          style={styles.tag}
        />
      </BookingHeading>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  tag: { marginTop: 2 },
});
