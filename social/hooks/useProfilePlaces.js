import { useDependencies } from '../../common/dependencies';
import { usePagedQuery } from '../../common/hooks/usePagedQuery';
import { getDiscoveryPage, getFavouritePage } from '../services/activityService';
import { socialKeys } from '../services/socialKeys';
import { useItemsWithPlaces } from './useItemsWithPlaces';

const PAGE_GETTERS = { discoveries: getDiscoveryPage, favourites: getFavouritePage };

/** `kind` is `discoveries` or `favourites`. Each item has its `place`. */
export function useProfilePlaces(userId, kind) {
  const { firebaseClient } = useDependencies();
  const query = usePagedQuery({
    queryKey: socialKeys.profilePlaces(userId, kind),
    getPage: (cursor) => PAGE_GETTERS[kind](firebaseClient, userId, cursor),
  });
  return useItemsWithPlaces(query);
}
