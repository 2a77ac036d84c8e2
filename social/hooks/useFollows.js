import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useUserId } from '../../auth/hooks/useSession';
import { userKeys } from '../../auth/services/profileService';
import { useDependencies } from '../../common/dependencies';
import { useCachedQuery } from '../../common/hooks/useCachedQuery';
import { useToastOnError } from '../../common/hooks/useToastOnError';
import { getAccountKey } from '../../common/storage/jsonStorage';
import { useStoredValue } from '../../common/storage/useStoredValue';
import { getFollows, writeFollow } from '../services/followService';
import { socialKeys } from '../services/socialKeys';

const FOLLOWS_STALE_TIME_MS = 5 * 60_000;
const RECENT_FOLLOW_AGE_MS = 24 * 60 * 60_000;

const getStorageKey = (userId) => getAccountKey(userId, 'follows');

/** The follows of the signed-in user, each `{ followeeId, createdAt }`, with an offline copy. */
export function useFollows() {
  const { firebaseClient } = useDependencies();
  const userId = useUserId();
  return useCachedQuery({
    queryKey: socialKeys.follows(userId),
    storageKey: getStorageKey(userId),
    queryFn: () => getFollows(firebaseClient, userId),
    enabled: userId !== null,
    staleTime: FOLLOWS_STALE_TIME_MS,
  });
}

export function useHasRecentFollow() {
  const { data: follows = [] } = useFollows();
  const [mountTime] = useState(Date.now);
  return follows.some(({ createdAt }) => mountTime - createdAt < RECENT_FOLLOW_AGE_MS);
}

export function includesFollowee(follows, userId) {
  return follows?.some(({ followeeId }) => followeeId === userId) ?? false;
}

// The server recounts in a trigger, so a profile fetched right after the write has the old count.
function adjustCount(queryClient, userId, countName, change) {
  queryClient.setQueriesData(
    { queryKey: userKeys.byId(userId) },
    (profile) => profile && { ...profile, [countName]: Math.max(0, profile[countName] + change) },
  );
}

/** `mutate({ followeeId, isFollowing })`. A failure is shown in a toast. */
export function useSetFollow() {
  const { firebaseClient } = useDependencies();
  const queryClient = useQueryClient();
  const followerId = useUserId();
  const followsKey = socialKeys.follows(followerId);
  const [, setStoredFollows] = useStoredValue(getStorageKey(followerId));

  async function handleSuccess(_result, { followeeId, isFollowing }) {
    await queryClient.cancelQueries({ queryKey: followsKey });
    const follows = queryClient.getQueryData(followsKey);
    if (!follows || includesFollowee(follows, followeeId) === isFollowing) {
      await queryClient.invalidateQueries({ queryKey: followsKey });
      queryClient.invalidateQueries({ queryKey: userKeys.all });
      return;
    }
    const nextFollows = isFollowing
      ? [...follows, { followeeId, createdAt: Date.now() }]
      : follows.filter((follow) => follow.followeeId !== followeeId);
    queryClient.setQueryData(followsKey, nextFollows);
    setStoredFollows(nextFollows);
    adjustCount(queryClient, followeeId, 'followerCount', isFollowing ? 1 : -1);
    adjustCount(queryClient, followerId, 'followingCount', isFollowing ? 1 : -1);
  }

  return useMutation({
    mutationFn: (change) => writeFollow(firebaseClient, { followerId, ...change }),
    onSuccess: handleSuccess,
    onError: useToastOnError(),
  });
}

/** Returns a function that reloads every profile and social query that is in use. */
export function useRefreshSocialData() {
  const queryClient = useQueryClient();
  return () =>
    Promise.all([
      queryClient.invalidateQueries({ queryKey: userKeys.all }),
      queryClient.invalidateQueries({ queryKey: socialKeys.all }),
    ]);
}
