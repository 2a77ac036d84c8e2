import { useMemo } from 'react';
import { memoizeByReference } from '../../common/services/memoizeByReference';
import { usePlaceIndex } from '../../places/hooks/usePlaceIndex';
import { getTownSearch } from '../../places/services/locationSearch';
import { createPlaceSearch } from '../services/placeSearch';

const MAX_TOWN_COUNT = 2;

const getPlaceSearch = memoizeByReference(createPlaceSearch);

/** Returns the `places` and `towns` that match, from the device's index. `origin` may be null. */
export function useSearchResults(queryText, filters, origin) {
  const summaries = usePlaceIndex((index) => index.summaries);

  return useMemo(
    () => ({
      places: getPlaceSearch(summaries)(queryText, { ...filters, origin }),
      towns: getTownSearch(summaries)(queryText).slice(0, MAX_TOWN_COUNT),
    }),
    [filters, origin, queryText, summaries],
  );
}
