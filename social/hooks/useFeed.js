import { useMemo } from 'react';
import { useUserId } from '../../auth/hooks/useSession';
import { useDependencies } from '../../common/dependencies';
import { useCachedPagedQuery } from '../../common/hooks/useCachedPagedQuery';
import { getAccountKey } from '../../common/storage/jsonStorage';
import { getFeedPage } from '../services/activityService';
import { socialKeys } from '../services/socialKeys';
import { useAttachUsers } from './useAttachUsers';
import { includesFollowee, useFollows } from './useFollows';
import { useItemsWithPlaces } from './useItemsWithPlaces';

const BACKFILL_POLL_INTERVAL_MS = 2_000;
const BACKFILL_TIMEOUT_MS = 30_000;

/** A trigger adds a followee's recent items shortly after the follow, so the feed polls for them. */
function isAwaitingBackfill(follows = [], pages = []) {
  const actorIds = new Set(pages.flatMap(({ items }) => items.map(({ actorId }) => actorId)));
  return follows.some(
    ({ followeeId, createdAt }) =>
      Math.abs(Date.now() - createdAt) < BACKFILL_TIMEOUT_MS && !actorIds.has(followeeId),
  );
}

/** The signed-in user's feed. Each item has its actor as `user`, and its `place`. */
export function useFeed() {
  const { firebaseClient } = useDependencies();
  const userId = useUserId();
  const attachUsers = useAttachUsers();
  const { data: follows } = useFollows();

  const query = useCachedPagedQuery({
    queryKey: socialKeys.feed(userId),
    storageKey: getAccountKey(userId, 'feed'),
    getPage: async (cursor) => {
      const page = await getFeedPage(firebaseClient, userId, cursor);
      return { ...page, items: await attachUsers(page.items, 'actorId') };
    },
    refetchInterval: ({ state }) =>
      isAwaitingBackfill(follows, state.data?.pages) && BACKFILL_POLL_INTERVAL_MS,
  });

  // An unfollowed user's items disappear at once, without waiting for the trigger.
  const items = useMemo(
    () => query.data?.filter(({ actorId }) => !follows || includesFollowee(follows, actorId)),
    [follows, query.data],
  );
  return useItemsWithPlaces({ ...query, data: items });
}
