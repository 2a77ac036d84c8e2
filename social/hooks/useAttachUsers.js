import { useQueryClient } from '@tanstack/react-query';
import { getUser, userKeys } from '../../auth/services/profileService';
import { useDependencies } from '../../common/dependencies';

const PROFILE_STALE_TIME_MS = 60_000;

/**
 * Returns `attachUsers(items, fieldName)`, which resolves to the items with the profile of
 * `item[fieldName]` as their `user`. Items of deleted accounts are left out.
 */
export function useAttachUsers() {
  const { firebaseClient } = useDependencies();
  const queryClient = useQueryClient();

  function fetchUser(userId) {
    return queryClient.fetchQuery({
      queryKey: userKeys.byId(userId),
      queryFn: () => getUser(firebaseClient, userId),
      staleTime: PROFILE_STALE_TIME_MS,
    });
  }

  return async (items, fieldName) => {
    const itemsWithUsers = await Promise.all(
      items.map(async (item) => ({ ...item, user: await fetchUser(item[fieldName]) })),
    );
    return itemsWithUsers.filter(({ user }) => user !== null);
  };
}
