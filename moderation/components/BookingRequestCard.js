import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BookingCard from '../../bookings/components/BookingCard';
import { formatAmount } from '../../bookings/services/bookingFormatters';
import Button from '../../common/components/Button';
import ButtonRow from '../../common/components/ButtonRow';
import Tag from '../../common/components/Tag';
import TextButton from '../../common/components/TextButton';
import { spacing } from '../../common/theme/theme';
import ReasonSheet from '../../social/components/ReasonSheet';
import { useModerationAction } from '../hooks/useModerationAction';
import { decideBooking } from '../services/moderationService';
import Remark from './Remark';

const HOUR_MS = 3_600_000;
const URGENT_HOUR_COUNT = 24;

function countHoursUntil(time) {
  return Math.max(1, Math.ceil((time - Date.now()) / HOUR_MS));
}

export default function BookingRequestCard({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isDeclining, setIsDeclining] = useState(false);
  const { mutate, isPending, error } = useModerationAction(decideBooking, ({ decision }) =>
    t(`moderation.bookings.results.${decision}`),
  );
  const hourCount = countHoursUntil(booking.answerDueAt);
  const amount = formatAmount(booking.amount, booking.currency);

  return (
    <View role="group" aria-label={booking.placeName}>
      <BookingCard booking={booking}>
        <Remark
          title={t('moderation.bookings.paid', { amount })}
          text={booking.note}
          userId={booking.userId}
          time={booking.createdAt}
        />
        <View style={styles.row}>
          <Tag
            icon="time"
            tone={hourCount <= URGENT_HOUR_COUNT ? 'danger' : 'neutral'}
            label={t('moderation.bookings.answerWithin', { value: hourCount })}
          />
          <TextButton
            label={t('moderation.bookings.viewPlace')}
            onPress={() => navigation.push('PlaceDetail', { placeId: booking.placeId })}
          />
        </View>
        <ButtonRow>
          <Button
            label={t('moderation.bookings.decline')}
            variant="danger"
            size="compact"
            disabled={isPending}
            onPress={() => setIsDeclining(true)}
          />
          <Button
            label={t('moderation.bookings.confirm')}
            size="compact"
            isLoading={isPending}
            onPress={() => mutate({ bookingId: booking.id, decision: 'confirm' })}
          />
        </ButtonRow>
      </BookingCard>
      <ReasonSheet
        isOpen={isDeclining}
        title={t('moderation.bookings.declineTitle')}
        message={t('moderation.bookings.declineMessage', { amount })}
        confirmLabel={t('moderation.bookings.confirmDecline')}
        suggestions={[t('moderation.bookings.fullyBooked'), t('moderation.bookings.closedThatDay')]}
        isLoading={isPending}
        error={error}
        onConfirm={(reason) =>
          mutate(
            { bookingId: booking.id, decision: 'decline', reason },
            { onSuccess: () => setIsDeclining(false) },
          )
        }
        onClose={() => setIsDeclining(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
