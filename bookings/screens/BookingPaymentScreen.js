import { getAvailableBookingMode } from '@wendwell/functions/domain/booking';
import { useCallback } from 'react';
import { useDependencies } from '../../common/dependencies';
import { useRecordUsage } from '../../common/hooks/useRecordUsage';
import { playSuccessHaptic } from '../../common/services/haptics';
import { usePlace } from '../../places/hooks/usePlace';
import PaymentForm from '../components/PaymentForm';
import UnbookablePlaceScreen from '../components/UnbookablePlaceScreen';
import { useSavedNote } from '../hooks/useSavedNote';

const FORM_ROUTE_NAMES = ['Booking', 'BookingPayment'];

export default function BookingPaymentScreen({ navigation, route }) {
  const { config } = useDependencies();
  const { placeId, request } = route.params;
  const placeQuery = usePlace(placeId);
  const [, saveNote] = useSavedNote(placeId);
  const recordUsage = useRecordUsage();

  const handleBooked = useCallback(
    (bookingId) => {
      playSuccessHaptic();
      recordUsage('bookingRequested');
      saveNote(null);
      // Both forms leave the history, so that going back cannot pay again.
      const routes = [
        ...navigation.getState().routes.filter(({ name }) => !FORM_ROUTE_NAMES.includes(name)),
        { name: 'BookingConfirmation', params: { bookingId } },
      ];
      navigation.reset({ index: routes.length - 1, routes });
    },
    [navigation, recordUsage, saveNote],
  );

  if (getAvailableBookingMode(placeQuery.data, config) !== 'in_app') {
    return <UnbookablePlaceScreen placeQuery={placeQuery} />;
  }
  return <PaymentForm place={placeQuery.data} request={request} onBooked={handleBooked} />;
}
