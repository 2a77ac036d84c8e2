import { useQueryClient } from '@tanstack/react-query';
import { getUserQueryOptions } from '../../auth/hooks/useUser';
import { useDependencies } from '../../common/dependencies';

/**
 * Returns `attachUsers(items, fieldName)`, which resolves to the items with the profile of
 * `item[fieldName]` as their `user`. Items of deleted accounts are left out.
 */
export function useAttachUsers() {
  const { firebaseClient } = useDependencies();
  const queryClient = useQueryClient();
  const fetchUser = (userId) => queryClient.fetchQuery(getUserQueryOptions(firebaseClient, userId));

  return async (items, fieldName) => {
    const itemsWithUsers = await Promise.all(
      items.map(async (item) => ({ ...item, user: await fetchUser(item[fieldName]) })),
    );
    return itemsWithUsers.filter(({ user }) => user !== null);
  };
}
