import { useUserId } from '../../auth/hooks/useSession';
import { getAccountKey } from '../../common/storage/jsonStorage';
import { useStoredValue } from '../../common/storage/useStoredValue';

/** Returns `[note, saveNote]` for an unsent note to a host, so that leaving the form loses no text. */
export function useSavedNote(placeId) {
  return useStoredValue(getAccountKey(useUserId(), `bookingNote:${placeId}`));
}
