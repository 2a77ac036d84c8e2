import {
  BOOKING_LIMITS,
  getBookingQuote,
  getBookingWindow,
  isStay,
} from '@wendwell/functions/domain/booking';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Banner from '../../common/components/Banner';
import Button from '../../common/components/Button';
import ErrorBanner from '../../common/components/ErrorBanner';
import ListGroup from '../../common/components/ListGroup';
import Screen from '../../common/components/Screen';
import { useIsOnline } from '../../common/connectivity/useIsOnline';
import { OFFLINE_ERROR } from '../../common/firebase/errors';
import { joinDetails } from '../../common/translations/formatters';
import { usePartnerReferral } from '../hooks/usePartnerReferral';
import { createRequestResolver, listAvailableTimes } from '../services/bookingForm';
import { formatNightCount, formatSchedule, formatTimeOfDay } from '../services/bookingFormatters';
import BookingHeading from './BookingHeading';
import FormCalendar from './calendar/FormCalendar';
import ExistingBookingBanner from './ExistingBookingBanner';
import FormNoteRow from './FormNoteRow';
import FormPickerRow from './FormPickerRow';
import PendingPaymentBanner from './PendingPaymentBanner';
import PriceCard from './PriceCard';
import RefundTerms from './RefundTerms';

const PARTY_SIZES = Array.from({ length: BOOKING_LIMITS.partySizeMax }, (_, index) => index + 1);

/** Returns the chosen dates, or what to choose next. */
function describeSelection(t, request, place) {
  if (!request.startDate) return t(isStay(place) ? 'bookings.chooseCheckIn' : 'bookings.chooseDay');
  if (isStay(place) && !request.endDate) return t('bookings.chooseCheckOut');
  return joinDetails([formatSchedule(request), formatNightCount(request)]);
}

/** `bookingMode` is 'in_app', which continues to payment, or 'partner_link'. */
export default function BookingRequestForm({ place, bookingMode, savedNote, onSaveNote }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const referral = usePartnerReferral(place.id);
  const form = useForm({
    resolver: createRequestResolver(place),
    defaultValues: { startDate: null, endDate: null, time: null, partySize: 2, note: savedNote },
  });
  const request = useWatch({ control: form.control });
  const bookingWindow = getBookingWindow(place);
  const isInApp = bookingMode === 'in_app';

  const handleContinue = form.handleSubmit((validRequest) => {
    if (isInApp) {
      navigation.navigate('BookingPayment', { placeId: place.id, request: validRequest });
    } else {
      referral.mutate(validRequest, {
        onSuccess(bookingId) {
          onSaveNote(null);
          navigation.replace('BookingDetail', { bookingId });
        },
      });
    }
  });

  const footer = (
    <>
      <ErrorBanner error={isOnline ? referral.error : OFFLINE_ERROR} />
      <Button
        label={t(`bookings.modes.${bookingMode}.continue`)}
        icon={isInApp ? 'lock-closed' : 'open-outline'}
        isLoading={referral.isPending}
        disabled={!isOnline}
        onPress={handleContinue}
      />
    </>
  );

  return (
    <Screen title={t(`bookings.modes.${bookingMode}.title`)} footer={footer}>
      <BookingHeading place={place} details={describeSelection(t, request, place)} />
      <PendingPaymentBanner />
      <ExistingBookingBanner placeId={place.id} startDate={request.startDate} />
      <FormCalendar form={form} place={place} bookingWindow={bookingWindow} />
      <ListGroup>
        {!isStay(place) && (
          <FormPickerRow
            control={form.control}
            name="time"
            icon="time"
            title={t('bookings.time')}
            subtitle={t('bookings.localTime')}
            values={listAvailableTimes(request.startDate, bookingWindow)}
            formatValue={formatTimeOfDay}
          />
        )}
        <FormPickerRow
          control={form.control}
          name="partySize"
          icon="people"
          title={t('bookings.guests')}
          values={PARTY_SIZES}
          formatValue={String}
        />
        <FormNoteRow
          control={form.control}
          title={t(`bookings.modes.${bookingMode}.note`)}
          placeholder={t(`bookings.modes.${bookingMode}.notePlaceholder`)}
          onSave={onSaveNote}
        />
      </ListGroup>
      {isInApp ? (
        <RequestPrice request={request} place={place} />
      ) : (
        <Banner
          icon="information-circle"
          tone="neutral"
          title={t('bookings.partnerTitle')}
          message={t('bookings.partnerMessage')}
        />
      )}
    </Screen>
  );
}

function RequestPrice({ request, place }) {
  const { t } = useTranslation();
  if (isStay(place) && !request.endDate) return null;
  const quote = getBookingQuote(request, place);

  return (
    <PriceCard quote={quote} category={place.category} totalLabel={t('bookings.total')}>
      <RefundTerms quote={quote} />
    </PriceCard>
  );
}
