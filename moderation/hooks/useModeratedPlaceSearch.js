import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDependencies } from '../../common/dependencies';
import { createPlaceSearch } from '../../explore/services/placeSearch';
import { usePlaceSummariesQuery } from '../../places/hooks/usePlaceIndex';
import { moderationKeys } from '../services/moderationKeys';
import { getPlacePageByStatus } from '../services/queueService';

const SEARCHED_UNPUBLISHED_COUNT = 500;

/** Searches the guide's index and the most recently unpublished places. */
export function useModeratedPlaceSearch(queryText) {
  const { firebaseClient } = useDependencies();
  const summariesQuery = usePlaceSummariesQuery();
  const unpublishedQuery = useQuery({
    queryKey: moderationKeys.list('searchedUnpublished'),
    queryFn: () =>
      getPlacePageByStatus(firebaseClient, 'unpublished', { pageSize: SEARCHED_UNPUBLISHED_COUNT }),
  });
  const summaries = summariesQuery.data;
  const unpublishedPlaces = unpublishedQuery.data?.items;

  const searchPlaces = useMemo(() => {
    if (!summaries || !unpublishedPlaces) return undefined;
    // A place stays in the device's index until the next sync after its unpublishing.
    const placesById = new Map(
      [...summaries, ...unpublishedPlaces].map((place) => [place.id, place]),
    );
    return createPlaceSearch([...placesById.values()]);
  }, [summaries, unpublishedPlaces]);

  const { isPending, isFetching, error, refetch } = summaries ? unpublishedQuery : summariesQuery;
  return { data: searchPlaces?.(queryText), isPending, isFetching, error, refetch };
}
