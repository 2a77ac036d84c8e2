import { useQuery } from '@tanstack/react-query';
import { useDependencies } from '../../common/dependencies';
import { mergeStoredData } from '../../common/hooks/useCachedQuery';
import { readStoredPlace } from '../services/placeCache';
import { fetchViewedPlace, placeKeys } from '../services/placeService';

/** The place `placeId`: the device's copy first. `data` is null when it is not in the guide. */
export function usePlace(placeId) {
  const dependencies = useDependencies();

  const { data: storedPlace } = useQuery({
    queryKey: placeKeys.stored(placeId),
    queryFn: () => readStoredPlace(dependencies.storage, placeId),
    gcTime: 0,
  });
  const query = useQuery({
    queryKey: placeKeys.byId(placeId),
    queryFn: () => fetchViewedPlace(dependencies, placeId),
  });

  return mergeStoredData(query, storedPlace);
}
