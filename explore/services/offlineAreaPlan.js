import { filterByArea, getAreaRadiusKm } from './exploreArea.js';

/** `maxDiagonalKm` bounds the number of map tiles. */
export const OFFLINE_AREA_LIMITS = { maxPlaceCount: 500, maxDiagonalKm: 250 };

// Rough averages, used only for the estimate that precedes a download.
const PLACE_BYTES = 1_500;
const THUMBNAIL_BYTES = 35_000;
const MAP_STYLE_BYTES = 3_000_000;
const MAP_BYTES_PER_SQUARE_KM = 2_000;

/** Returns the places in `area`, whether it is within the limits, and its estimated sizes. */
export function planOfflineArea(summaries, area) {
  const places = filterByArea(summaries, area);
  const radiusKm = getAreaRadiusKm(area);
  const photoCount = new Set(places.map((place) => place.coverPhotoUrl).filter(Boolean)).size;

  return {
    places,
    isWithinLimits:
      places.length <= OFFLINE_AREA_LIMITS.maxPlaceCount &&
      2 * radiusKm <= OFFLINE_AREA_LIMITS.maxDiagonalKm,
    placeByteCount: places.length * PLACE_BYTES + photoCount * THUMBNAIL_BYTES,
    mapByteCount: MAP_STYLE_BYTES + 2 * radiusKm ** 2 * MAP_BYTES_PER_SQUARE_KM,
  };
}
