import { useQuery } from '@tanstack/react-query';
import { useDependencies } from '../../common/dependencies';
import { getUser, userKeys } from '../services/profileService';

const PROFILE_STALE_TIME_MS = 60_000;

/** The public profile of `userId`. `data` is null for a deleted account. */
export function useUser(userId) {
  const { firebaseClient } = useDependencies();

  return useQuery({
    queryKey: userKeys.byId(userId),
    queryFn: () => getUser(firebaseClient, userId),
    enabled: Boolean(userId),
    staleTime: PROFILE_STALE_TIME_MS,
  });
}
