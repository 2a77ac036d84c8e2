import { createReasonError } from '../../common/firebase/errors.js';
import { withTimeout } from '../../common/firebase/withTimeout.js';
import { memoizeByReference } from '../../common/services/memoizeByReference.js';
import { createTownSearch } from './townSearch.js';

const KILOMETRES_PER_DEGREE = 111.2;
const GEOCODED_RADIUS_KM = 5;

export const getTownSearch = memoizeByReference(createTownSearch);

/** Returns the bounds of the square that extends `radiusKm` from `center` in each direction. */
export function getBoundsAround({ lat, lng }, radiusKm) {
  const latDelta = radiusKm / KILOMETRES_PER_DEGREE;
  const lngDelta = Math.min(180, latDelta / Math.cos((lat * Math.PI) / 180));
  return {
    west: lng - lngDelta,
    south: Math.max(-90, lat - latDelta),
    east: lng + lngDelta,
    north: Math.min(90, lat + latDelta),
  };
}

/**
 * Resolves to the bounds that `queryText` names, or to null: a town of the guide first, then the
 * device geocoder. Without a geocoder result, as when offline, the most similar town is used.
 * Rejects when the geocoder fails and there is no such town.
 */
export async function findLocationBounds(geocoder, summaries, queryText) {
  const [bestTown] = getTownSearch(summaries)(queryText);
  if (bestTown?.isExactMatch) return bestTown.bounds;

  const position = await withTimeout(geocoder.findPosition(queryText)).catch((error) => {
    if (bestTown) return null;
    throw createReasonError('geocoderUnavailable', `Geocoding queryText failed: ${error.message}`);
  });
  return position ? getBoundsAround(position, GEOCODED_RADIUS_KM) : (bestTown?.bounds ?? null);
}
