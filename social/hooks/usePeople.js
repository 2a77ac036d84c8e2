import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useUserId } from '../../auth/hooks/useSession';
import { useDependencies } from '../../common/dependencies';
import { usePagedQuery } from '../../common/hooks/usePagedQuery';
import { getFolloweePage, getFollowerPage } from '../services/followService';
import { getTopContributors, searchPeople } from '../services/peopleService';
import { socialKeys } from '../services/socialKeys';
import { useAttachUsers } from './useAttachUsers';
import { useBlockCheck } from './useBlocks';

const CONTRIBUTORS_STALE_TIME_MS = 10 * 60_000;

const FOLLOW_LISTS = {
  followers: { getPage: getFollowerPage, userFieldName: 'followerId' },
  following: { getPage: getFolloweePage, userFieldName: 'followeeId' },
};

/** The members with the most published places, except the user and whoever they have blocked. */
export function useSuggestedPeople() {
  const { firebaseClient } = useDependencies();
  const userId = useUserId();
  const isBlocked = useBlockCheck();
  return useQuery({
    queryKey: socialKeys.topContributors,
    queryFn: () => getTopContributors(firebaseClient),
    select: (users) => users.filter(({ id }) => id !== userId && !isBlocked(id)),
    staleTime: CONTRIBUTORS_STALE_TIME_MS,
  });
}

export function usePeopleSearch(searchKey) {
  const { firebaseClient } = useDependencies();
  return usePagedQuery({
    queryKey: socialKeys.people(searchKey),
    getPage: (cursor) => searchPeople(firebaseClient, searchKey, cursor),
    enabled: searchKey !== '',
    placeholderData: keepPreviousData,
  });
}

/** `kind` is `followers` or `following`. Each item has the other party as its `user`. */
export function useFollowList(userId, kind) {
  const { firebaseClient } = useDependencies();
  const attachUsers = useAttachUsers();
  const { getPage, userFieldName } = FOLLOW_LISTS[kind];
  return usePagedQuery({
    queryKey: socialKeys.followList(userId, kind),
    getPage: async (cursor) => {
      const page = await getPage(firebaseClient, userId, cursor);
      return { ...page, items: await attachUsers(page.items, userFieldName) };
    },
    staleTime: 0,
  });
}
