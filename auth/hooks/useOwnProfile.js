import { useDependencies } from '../../common/dependencies';
import { useCachedQuery } from '../../common/hooks/useCachedQuery';
import { getAccountKey } from '../../common/storage/jsonStorage';
import { loadOwnProfile, userKeys } from '../services/profileService';
import { useSession } from './useSession';

/** The signed-in user's `users` document, with an offline copy. A guest's `data` is undefined. */
export function useOwnProfile() {
  const dependencies = useDependencies();
  const user = useSession((session) => session.user);

  return useCachedQuery({
    queryKey: userKeys.own(user?.id),
    storageKey: getAccountKey(user?.id, 'profile'),
    queryFn: () => loadOwnProfile(dependencies, user),
    enabled: user !== null,
  });
}

export function useIsModerator() {
  return useOwnProfile().data?.role === 'moderator';
}
