import { geohashForLocation, geohashQueryBounds } from 'geofire-common';

/** Above this radius, geohashQueryBounds omits parts of the circle. */
export const MAX_GEOHASH_RADIUS_KM = 500;

const EARTH_DIAMETER_KM = 12742;
const RADIANS_PER_DEGREE = Math.PI / 180;
const { asin, cos, min, round, sin, sqrt } = Math;

/** Returns the great-circle distance between two `{ lat, lng }` points. */
export function getDistanceKm(firstPoint, secondPoint) {
  // geofire-common's distanceBetween validates each call, which dominates a sort of 30,000 points.
  const firstLat = firstPoint.lat * RADIANS_PER_DEGREE;
  const secondLat = secondPoint.lat * RADIANS_PER_DEGREE;
  const latSine = sin((secondLat - firstLat) / 2);
  const lngSine = sin(((secondPoint.lng - firstPoint.lng) * RADIANS_PER_DEGREE) / 2);
  const haversine = latSine * latSine + cos(firstLat) * cos(secondLat) * lngSine * lngSine;
  return EARTH_DIAMETER_KM * asin(sqrt(min(haversine, 1)));
}

/** Returns the degrees from `startLng` eastward to `endLng`, in [0, 360). */
function getEastwardDegrees(startLng, endLng) {
  const degrees = (endLng - startLng) % 360;
  return degrees < 0 ? degrees + 360 : degrees;
}

/** Returns the equivalent of `lng` in [-180, 180]. */
export function wrapLongitude(lng) {
  return lng >= -180 && lng <= 180 ? lng : getEastwardDegrees(-180, lng) - 180;
}

function getLongitudeSpan({ west, east }) {
  return east - west >= 360 ? 360 : getEastwardDegrees(west, east);
}

/** `bounds` may cross the antimeridian, either wrapped (179 to -179) or unwrapped (179 to 181). */
export function isInBounds(point, bounds) {
  return (
    point.lat >= bounds.south &&
    point.lat <= bounds.north &&
    getEastwardDegrees(bounds.west, point.lng) <= getLongitudeSpan(bounds)
  );
}

export function getBoundsCenter(bounds) {
  return {
    lat: (bounds.south + bounds.north) / 2,
    lng: wrapLongitude(bounds.west + getLongitudeSpan(bounds) / 2),
  };
}

/**
 * Returns the smallest bounds that contain `points`, or null when there are none.
 * `west` is greater than `east` when the bounds cross the antimeridian.
 */
export function getEnclosingBounds(points) {
  if (points.length === 0) return null;
  const lats = new Float64Array(points.map((point) => point.lat)).sort();
  const lngs = new Float64Array(points.map((point) => wrapLongitude(point.lng))).sort();
  const lastIndex = points.length - 1;

  // The bounds cover every longitude except the widest gap between two adjacent points.
  let west = lngs[0];
  let east = lngs[lastIndex];
  let widestGap = west + 360 - east;
  for (let index = 1; index <= lastIndex; index += 1) {
    const gap = lngs[index] - lngs[index - 1];
    if (gap > widestGap) {
      widestGap = gap;
      west = lngs[index];
      east = lngs[index - 1];
    }
  }
  return { west, south: lats[0], east, north: lats[lastIndex] };
}

/** Returns a new array of `points`, nearest to `origin` first. The sort is stable to one metre. */
export function sortByDistance(points, origin) {
  // Each key packs the distance and the index, so the sort needs no comparator, which is slow on Hermes.
  const pointCount = points.length;
  const sortKeys = new Float64Array(pointCount);
  for (let index = 0; index < pointCount; index += 1) {
    sortKeys[index] = round(getDistanceKm(origin, points[index]) * 1000) * pointCount + index;
  }
  sortKeys.sort();
  return points.map((_, rank) => points[sortKeys[rank] % pointCount]);
}

export function filterWithinRadius(points, center, radiusKm) {
  return points.filter((point) => getDistanceKm(center, point) <= radiusKm);
}

export function getGeohash({ lat, lng }) {
  return geohashForLocation([lat, wrapLongitude(lng)]);
}

/**
 * Returns the `[start, end]` geohash ranges that cover the circle. They cover more than the circle
 * and can overlap, so callers remove duplicate ids and apply filterWithinRadius.
 */
export function getGeohashRanges(center, radiusKm) {
  if (!(radiusKm >= 0 && radiusKm <= MAX_GEOHASH_RADIUS_KM)) {
    throw new RangeError(
      `radiusKm must be from 0 to ${MAX_GEOHASH_RADIUS_KM}, received ${radiusKm}`,
    );
  }
  // The margin covers the difference between geofire-common's ellipsoid and getDistanceKm's sphere.
  const radiusMeters = radiusKm * 1000 * 1.01 + 1;
  return geohashQueryBounds([center.lat, wrapLongitude(center.lng)], radiusMeters);
}
