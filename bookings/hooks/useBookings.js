import { useUserId } from '../../auth/hooks/useSession';
import { useDependencies } from '../../common/dependencies';
import { useCachedQuery } from '../../common/hooks/useCachedQuery';
import { getAccountKey } from '../../common/storage/jsonStorage';
import { groupBookings } from '../services/bookingLists';
import { bookingKeys, getBookings } from '../services/bookingService';

/** All the user's bookings, with an offline copy. */
export function useBookings() {
  const { firebaseClient } = useDependencies();
  const userId = useUserId();

  return useCachedQuery({
    queryKey: bookingKeys.byUser(userId),
    queryFn: () => getBookings(firebaseClient, userId),
    storageKey: getAccountKey(userId, 'bookings'),
    enabled: userId !== null,
    staleTime: 0,
  });
}

/** One of the user's bookings. `data` is null once the server has said that there is no such booking. */
export function useBooking(bookingId) {
  const query = useBookings();
  const booking = query.data?.find(({ id }) => id === bookingId);
  if (booking) return { ...query, data: booking };

  const isPending = query.isPending || query.isFetching;
  return { ...query, isPending, data: isPending || query.error ? undefined : null };
}

/** Returns the user's requested and confirmed bookings that are still ahead, soonest first. */
export function useUpcomingBookings() {
  return groupBookings(useBookings().data ?? []).upcoming;
}
