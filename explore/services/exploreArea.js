import {
  filterWithinRadius,
  getBoundsCenter,
  getDistanceKm,
  getEnclosingBounds,
  isInBounds,
  sortByDistance,
} from '@wendwell/functions/domain/geo';
import { getBoundsAround } from '../../places/services/locationSearch.js';

// An area is `{ center, bounds }`. Null bounds stand for the whole world.

// A phone's map cannot show every longitude at once, so its widest views count as the world.
const WORLD_MAX_ZOOM = 1.5;
const NEARBY_PLACE_COUNT = 20;
const NEARBY_MARGIN_KM = 1;
const NEARBY_MAX_RADIUS_KM = 30;
const NAMED_AREA_MAX_RADIUS_KM = 150;
const NEAREST_PLACE_COUNT = 3;

export function getViewportArea({ center, zoom, bounds }) {
  return { center, bounds: zoom < WORLD_MAX_ZOOM ? null : bounds };
}

export function getBoundsArea(bounds) {
  return { center: getBoundsCenter(bounds), bounds };
}

export function filterByArea(summaries, { bounds }) {
  return bounds ? summaries.filter((summary) => isInBounds(summary, bounds)) : summaries;
}

/** Returns the distance from the centre of `area` to its farthest corner. */
export function getAreaRadiusKm({ center, bounds }) {
  if (!bounds) return Infinity;
  return Math.max(
    getDistanceKm(center, { lat: bounds.south, lng: bounds.west }),
    getDistanceKm(center, { lat: bounds.north, lng: bounds.west }),
  );
}

/**
 * Returns `{ places, origin }` for the list of `area`. `origin` is `userPosition` when that is inside
 * the area. Otherwise it is null, and the places are ordered from the area's centre.
 */
export function listAreaPlaces(summaries, area, userPosition) {
  const isUserInside = userPosition !== null && filterByArea([userPosition], area).length > 0;
  const origin = isUserInside ? userPosition : null;
  return { places: sortByDistance(filterByArea(summaries, area), origin ?? area.center), origin };
}

/** Returns the town of the most central of `places`, or null for an area too large to name. */
export function getAreaTown(places, area) {
  if (getAreaRadiusKm(area) > NAMED_AREA_MAX_RADIUS_KM) return null;
  return sortByDistance(places, area.center).find(({ town }) => town)?.town ?? null;
}

/** Returns bounds centred on `position`, just large enough to hold the places nearest to it. */
export function getNearbyBounds(summaries, position) {
  const nearbySummaries = filterWithinRadius(summaries, position, NEARBY_MAX_RADIUS_KM);
  const farthestSummary = sortByDistance(nearbySummaries, position)
    .slice(0, NEARBY_PLACE_COUNT)
    .at(-1);
  const radiusKm = farthestSummary
    ? getDistanceKm(position, farthestSummary)
    : NEARBY_MAX_RADIUS_KM;
  return getBoundsAround(position, radiusKm + NEARBY_MARGIN_KM);
}

/** Returns the bounds of the few places nearest to `center`, however far away they are. */
export function getNearestPlacesBounds(summaries, center) {
  return getEnclosingBounds(sortByDistance(summaries, center).slice(0, NEAREST_PLACE_COUNT));
}
