import * as fc from 'fast-check';
import { distanceBetween } from 'geofire-common';

import {
  filterWithinRadius,
  getBoundsCenter,
  getDistanceKm,
  getEnclosingBounds,
  getGeohash,
  getGeohashRanges,
  isInBounds,
  sortByDistance,
  wrapLongitude,
} from '../../functions/domain/geo.js';

const createDegrees = (max) =>
  fc.noBias(fc.integer({ min: -max * 1e5, max: max * 1e5 })).map((value) => value / 1e5);
const anyPoint = fc.record({ lat: createDegrees(90), lng: createDegrees(180) });
const FIJI_POINTS = [
  { lat: -16.8, lng: 179.9 },
  { lat: -16.8, lng: -179.9 },
];

describe('across the antimeridian', () => {
  test.each([
    [179, -179],
    [179, 181],
    [-181, -179],
  ])('bounds from %d to %d hold both sides and not Greenwich', (west, east) => {
    const points = [...FIJI_POINTS, { lat: -16.8, lng: 0 }];

    expect(
      points.filter((point) => isInBounds(point, { west, east, south: -18, north: -16 })),
    ).toEqual(FIJI_POINTS);
  });

  test('two points 0.2 degrees apart are about 21 km apart', () => {
    expect(getDistanceKm(...FIJI_POINTS)).toBeCloseTo(21.3, 1);
  });

  test('enclosing bounds take the short way round', () => {
    expect(getEnclosingBounds(FIJI_POINTS)).toMatchObject({ west: 179.9, east: -179.9 });
  });

  test('the centre of bounds lies between their edges', () => {
    expect(getBoundsCenter({ west: 178, east: -176, south: -18, north: -16 })).toEqual({
      lat: -17,
      lng: -179,
    });
  });
});

describe('large areas', () => {
  test.each([0.0001, -0.0001])('4,000 km from (55, %d) holds Lisbon and Berlin', (lng) => {
    const points = [
      { lat: 38.72, lng: -9.14 },
      { lat: 52.52, lng: 13.4 },
    ];

    expect(filterWithinRadius(points, { lat: 55, lng }, 4000)).toEqual(points);
  });

  test('2,000 km returns each of nine nearby points once', () => {
    const points = [54, 56, 58].flatMap((lat) => [9, 12.5, 16].map((lng) => ({ lat, lng })));

    expect(filterWithinRadius(points, { lat: 56, lng: 12.5 }, 2000)).toEqual(points);
  });

  test('a world view holds every point, wherever it is centred', () => {
    const property = fc.property(anyPoint, fc.integer({ min: -540, max: 180 }), (point, west) => {
      expect(isInBounds(point, { west, east: west + 360, south: -90, north: 90 })).toBe(true);
    });
    fc.assert(property, { seed: 1 });
  });
});

test.each([
  [181, -179],
  [-541, 179],
  [180, 180],
])('wrapLongitude(%d) is %d', (lng, expected) => {
  expect(wrapLongitude(lng)).toBe(expected);
});

test('getDistanceKm agrees with geofire-common', () => {
  const property = fc.property(anyPoint, anyPoint, (first, second) => {
    expect(getDistanceKm(first, second)).toBeCloseTo(
      distanceBetween([first.lat, first.lng], [second.lat, second.lng]),
      3,
    );
  });
  fc.assert(property, { seed: 1 });
});

test('enclosing bounds hold all their points', () => {
  const property = fc.property(fc.array(anyPoint, { minLength: 1 }), (points) => {
    const bounds = getEnclosingBounds(points);
    expect(points.filter((point) => isInBounds(point, bounds))).toEqual(points);
  });
  fc.assert(property, { seed: 1 });
});

test('sortByDistance agrees with a comparison sort', () => {
  const property = fc.property(fc.array(anyPoint), anyPoint, (points, origin) => {
    const expected = points.toSorted(
      (first, second) => getDistanceKm(origin, first) - getDistanceKm(origin, second),
    );
    expect(sortByDistance(points, origin)).toEqual(expected);
  });
  fc.assert(property, { seed: 1 });
});

describe('getGeohashRanges', () => {
  test('covers a point exactly on the edge of the circle', () => {
    const centers = fc.record({ lat: createDegrees(80), lng: createDegrees(180) });
    const offsets = fc.tuple(createDegrees(3), createDegrees(3), fc.constantFrom(1, 0.01, 0.0001));
    const property = fc.property(centers, offsets, (center, [latOffset, lngOffset, scale]) => {
      const point = { lat: center.lat + latOffset * scale, lng: center.lng + lngOffset * scale };
      const geohash = getGeohash(point);
      const ranges = getGeohashRanges(center, getDistanceKm(center, point));
      expect(ranges.some(([start, end]) => geohash >= start && geohash <= end)).toBe(true);
    });
    fc.assert(property, { seed: 1, numRuns: 3000 });
  });

  test('refuses a radius above 500 km', () => {
    expect(() => getGeohashRanges({ lat: 55, lng: 0 }, 501)).toThrow('radiusKm');
  });
});
