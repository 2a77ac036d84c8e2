import { useEffect, useMemo } from 'react';
import { usePlaceIndex, usePlaceSummariesQuery } from '../../places/hooks/usePlaceIndex';

/**
 * Returns `query` with the summary of each item's `placeId` as its `place`. Items whose place is not
 * published are left out.
 */
export function useItemsWithPlaces(query) {
  const indexQuery = usePlaceSummariesQuery();
  const summariesById = usePlaceIndex((index) => index.summariesById);
  const syncIndex = indexQuery.refetch;
  const items = query.data;

  const itemsWithPlaces = useMemo(
    () =>
      items
        ?.map((item) => ({ ...item, place: summariesById.get(item.placeId) }))
        .filter(({ place }) => place),
    [items, summariesById],
  );

  // A place can be newer than the device's index.
  const hasUnknownPlace = itemsWithPlaces?.length !== items?.length;
  useEffect(() => {
    if (hasUnknownPlace) syncIndex();
  }, [hasUnknownPlace, items, syncIndex]);

  return indexQuery.data ? { ...query, data: itemsWithPlaces } : indexQuery;
}
