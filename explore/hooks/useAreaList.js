import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserLocation } from '../../places/hooks/useUserLocation';
import { getAreaTown, listAreaPlaces } from '../services/exploreArea';

function getAreaTitle(t, places, area) {
  const count = places.length;
  if (!area.bounds) return t('explore.placesWorldwide', { count });
  const town = getAreaTown(places, area);
  return town ? t('explore.placesNear', { count, town }) : t('explore.placesInArea', { count });
}

/** Returns the sheet's content: the places of `area`, or only `stackedPlaceIds` when not null. */
export function useAreaList(summaries, area, stackedPlaceIds) {
  const { t } = useTranslation();
  const { position } = useUserLocation();

  return useMemo(() => {
    if (stackedPlaceIds) {
      const places = summaries.filter(({ id }) => stackedPlaceIds.includes(id));
      return { places, origin: position, title: t('explore.placesHere', { count: places.length }) };
    }
    const { places, origin } = listAreaPlaces(summaries, area, position);
    const orderLabel = origin ? t('explore.nearestFirst') : t('explore.fromMapCenter');
    return {
      places,
      origin,
      title: getAreaTitle(t, places, area),
      subtitle: places.length > 1 && orderLabel,
    };
  }, [area, position, stackedPlaceIds, summaries, t]);
}
