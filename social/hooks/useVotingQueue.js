import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useUserId } from '../../auth/hooks/useSession';
import { useDependencies } from '../../common/dependencies';
import { usePagedQuery } from '../../common/hooks/usePagedQuery';
import { getUnvotedPlacePage, votingKeys } from '../services/votingService';

const READ_AHEAD_PLACE_COUNT = 3;

/**
 * Steps through the places that await the user's vote. `query.data` is the current place, or null
 * at the end. The list is not refreshed meanwhile, so the current place changes only on an action.
 */
export function useVotingQueue() {
  const { firebaseClient } = useDependencies();
  const queryClient = useQueryClient();
  const userId = useUserId();
  const [placeIndex, setPlaceIndex] = useState(0);
  const [skippedCount, setSkippedCount] = useState(0);
  const queryKey = votingKeys.queue(userId);
  const {
    data: places = [],
    error,
    isSuccess,
    isFetching,
    hasNextPage,
    fetchNextPage,
  } = usePagedQuery({
    queryKey,
    getPage: (cursor) => getUnvotedPlacePage(firebaseClient, userId, cursor),
    refetchOnWindowFocus: false,
    refetchOnReconnect: (query) => query.state.data === undefined,
    gcTime: 0,
  });

  useEffect(() => {
    const isRunningLow = places.length - placeIndex <= READ_AHEAD_PLACE_COUNT;
    if (isRunningLow && hasNextPage && !isFetching && !error) fetchNextPage();
  }, [places, placeIndex, hasNextPage, isFetching, error, fetchNextPage]);

  const isFinished = isSuccess && !hasNextPage && placeIndex >= places.length;
  return {
    query: {
      data: isFinished ? null : places[placeIndex],
      isPending: isFetching || !error,
      error,
      refetch: fetchNextPage,
    },
    nextPlace: places[placeIndex + 1],
    placeNumber: placeIndex + 1,
    loadedCount: places.length,
    hasNextPage,
    skippedCount,
    showNextPlace: () => setPlaceIndex(placeIndex + 1),
    skipPlace() {
      setSkippedCount(skippedCount + 1);
      setPlaceIndex(placeIndex + 1);
    },
    restartQueue() {
      queryClient.resetQueries({ queryKey });
      setPlaceIndex(0);
      setSkippedCount(0);
    },
  };
}
