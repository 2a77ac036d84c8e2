import { useMutation, useQuery } from '@tanstack/react-query';
import { useUserId } from '../../auth/hooks/useSession';
import { useDependencies } from '../../common/dependencies';
import { getBlocks, setBlock } from '../services/blockService';
import { socialKeys } from '../services/socialKeys';
import { useAttachUsers } from './useAttachUsers';
import { useRefreshSocialData } from './useFollows';

/** The blocks that the signed-in user has set, each with the blocked `user`. */
export function useBlocks() {
  const { firebaseClient } = useDependencies();
  const userId = useUserId();
  const attachUsers = useAttachUsers();
  return useQuery({
    queryKey: socialKeys.blocks(userId),
    queryFn: async () => attachUsers(await getBlocks(firebaseClient, userId), 'blockedId'),
    enabled: userId !== null,
  });
}

/** Returns `isBlocked(userId)`. */
export function useBlockCheck() {
  const { data: blocks = [] } = useBlocks();
  return (userId) => blocks.some(({ blockedId }) => blockedId === userId);
}

/** `mutate({ userId, isBlocked })`. */
export function useSetBlock() {
  const { firebaseClient } = useDependencies();
  return useMutation({
    mutationFn: (change) => setBlock(firebaseClient, change),
    onSuccess: useRefreshSocialData(),
  });
}
