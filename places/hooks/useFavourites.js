import { useMemo } from 'react';
import { useIsOnline } from '../../common/connectivity/useIsOnline';
import { createStoreContext } from '../../common/createStoreContext';
import { OFFLINE_ERROR } from '../../common/firebase/errors';
import { usePlaceIndex, usePlaceSummariesQuery } from './usePlaceIndex';

/** Selects from the state of createFavouriteStore. */
export const [FavouritesContext, useFavourites] = createStoreContext();

export function useIsFavourite(placeId) {
  return useFavourites(({ placeIds }) => placeIds.includes(placeId));
}

/** Returns the summaries of the favourites that are in the guide, in the shape of a query result. */
export function useFavouriteSummariesQuery() {
  const isOnline = useIsOnline();
  const indexQuery = usePlaceSummariesQuery();
  const summariesById = usePlaceIndex((index) => index.summariesById);
  const { placeIds, isListKnown, syncError, sync } = useFavourites((favourites) => favourites);
  const summaries = useMemo(
    () => placeIds.map((placeId) => summariesById.get(placeId)).filter(Boolean),
    [placeIds, summariesById],
  );

  const data = isListKnown && indexQuery.data ? summaries : undefined;
  const error = isOnline ? (syncError ?? indexQuery.error) : OFFLINE_ERROR;
  return {
    data,
    error,
    isPending: !data && !error,
    refetch: () => Promise.all([sync(), indexQuery.refetch()]),
  };
}
