import { useShallow } from 'zustand/react/shallow';
import { useIsOnline } from '../../common/connectivity/useIsOnline';
import { createStoreContext } from '../../common/createStoreContext';
import { OFFLINE_ERROR } from '../../common/firebase/errors';

/** Selects from the state of createPlaceIndexStore. */
export const [PlaceIndexContext, usePlaceIndex] = createStoreContext();

/** Returns the summary of the published place `placeId`, or undefined. */
export function usePlaceSummary(placeId) {
  return usePlaceIndex((index) => index.summariesById.get(placeId));
}

/**
 * Returns all summaries in the shape of a query result. `data` is an empty array only when the
 * server has confirmed that the guide is empty.
 */
export function usePlaceSummariesQuery() {
  const isOnline = useIsOnline();

  return usePlaceIndex(
    useShallow(({ summaries, isLoaded, hasSynced, isSyncing, syncError, sync }) => {
      const data = hasSynced || summaries.length > 0 ? summaries : undefined;
      const error = isOnline ? syncError : OFFLINE_ERROR;
      const isPending = !data && !(isLoaded && error);
      return { data, error, isPending, isFetching: !data && isSyncing, refetch: sync };
    }),
  );
}
