import { getAvailableBookingMode } from '@wendwell/functions/domain/booking';
import { useDependencies } from '../../common/dependencies';
import { usePlace } from '../../places/hooks/usePlace';
import BookingRequestForm from '../components/BookingRequestForm';
import UnbookablePlaceScreen from '../components/UnbookablePlaceScreen';
import { useSavedNote } from '../hooks/useSavedNote';

export default function BookingScreen({ route }) {
  const { config } = useDependencies();
  const { placeId } = route.params;
  const placeQuery = usePlace(placeId);
  const [savedNote, saveNote] = useSavedNote(placeId);
  const bookingMode = getAvailableBookingMode(placeQuery.data, config);

  if (bookingMode === 'none') return <UnbookablePlaceScreen placeQuery={placeQuery} />;
  if (savedNote === undefined) return null;
  return (
    <BookingRequestForm
      place={placeQuery.data}
      bookingMode={bookingMode}
      savedNote={savedNote ?? ''}
      onSaveNote={saveNote}
    />
  );
}
