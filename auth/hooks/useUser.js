import { useQuery } from '@tanstack/react-query';
import { useDependencies } from '../../common/dependencies';
import { getUser, userKeys } from '../services/profileService';

const PROFILE_STALE_TIME_MS = 60_000;

export function getUserQueryOptions(firebaseClient, userId) {
  return {
    queryKey: userKeys.byId(userId),
    queryFn: () => getUser(firebaseClient, userId),
    staleTime: PROFILE_STALE_TIME_MS,
  };
}

/** The public profile of `userId`. `data` is null for a deleted account. */
export function useUser(userId) {
  const { firebaseClient } = useDependencies();

  return useQuery({ ...getUserQueryOptions(firebaseClient, userId), enabled: Boolean(userId) });
}
