import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useDependencies } from '../../common/dependencies';
import { usePlaceSummariesQuery } from '../../places/hooks/usePlaceIndex';
import { findLocationBounds } from '../../places/services/locationSearch';
import { getLookupFailureMessage } from '../../places/services/placeFormatters';

/**
 * Moves the map to the target in the route's params, once: `bounds` from Search, or `locationQuery`
 * or `nearby` from a link. `failureMessage` says why the last `locationQuery` could not be shown.
 */
export function useExploreTarget({ bounds, locationQuery, nearby }, { showBounds, centerOnUser }) {
  const navigation = useNavigation();
  const { geocoder } = useDependencies();
  const { data: summaries = [], isPending: isIndexPending } = usePlaceSummariesQuery();

  const lookup = useMutation({
    mutationFn: (queryText) => findLocationBounds(geocoder, summaries, queryText),
    onSuccess: (foundBounds) => {
      if (foundBounds) showBounds(foundBounds);
    },
  });

  const showTarget = useEffectEvent(() => {
    navigation.setParams({ bounds: undefined, locationQuery: undefined, nearby: undefined });
    lookup.reset();
    if (bounds) showBounds(bounds);
    else if (locationQuery) lookup.mutate(locationQuery);
    else centerOnUser();
  });

  useEffect(() => {
    if (!isIndexPending && (bounds || locationQuery || nearby)) showTarget();
  }, [bounds, isIndexPending, locationQuery, nearby]);

  return {
    failureMessage: getLookupFailureMessage(lookup),
    dismissFailure: lookup.reset,
  };
}
