import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useUserId } from '../../auth/hooks/useSession';
import { useDependencies } from '../../common/dependencies';
import { usePagedQuery } from '../../common/hooks/usePagedQuery';
import { getUnvotedPlacePage, votingKeys } from '../services/votingService';

const READ_AHEAD_PLACE_COUNT = 3;

/**
 * Steps through the places that await the user's vote. `query.data` is the current place, or null
 * at the end. Handled places are tracked by id, because a refetch leaves out those already voted on.
 */
export function useVotingQueue() {
  const { firebaseClient } = useDependencies();
  const queryClient = useQueryClient();
  const userId = useUserId();
  const [handledIds, setHandledIds] = useState([]);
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
  const remainingPlaces = places.filter(({ id }) => !handledIds.includes(id));
  const remainingCount = remainingPlaces.length;
  const [currentPlace, nextPlace] = remainingPlaces;
  const showNextPlace = () => setHandledIds([...handledIds, currentPlace.id]);

  useEffect(() => {
    const shouldPrefetch = remainingCount <= READ_AHEAD_PLACE_COUNT;
    if (shouldPrefetch && hasNextPage && !isFetching && !error) fetchNextPage();
  }, [places, remainingCount, hasNextPage, isFetching, error, fetchNextPage]);

  const isFinished = isSuccess && !hasNextPage && remainingCount === 0;
  return {
    query: {
      data: isFinished ? null : currentPlace,
      isPending: isFetching || !error,
      error,
      refetch: fetchNextPage,
    },
    nextPlace,
    placeNumber: handledIds.length + 1,
    loadedCount: handledIds.length + remainingCount,
    hasNextPage,
    skippedCount,
    showNextPlace,
    skipPlace() {
      setSkippedCount(skippedCount + 1);
      showNextPlace();
    },
    restartQueue() {
      queryClient.resetQueries({ queryKey });
      setHandledIds([]);
      setSkippedCount(0);
    },
  };
}
