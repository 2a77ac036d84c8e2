import * as fc from 'fast-check';
import {
  filterByArea,
  getAreaRadiusKm,
  getNearbyBounds,
  getViewportArea,
  listAreaPlaces,
} from '../../explore/services/exploreArea.js';
import { planOfflineArea } from '../../explore/services/offlineAreaPlan.js';
import { getDistanceKm, isInBounds } from '../../functions/domain/geo.js';
import { findLocationBounds, getBoundsAround } from '../../places/services/locationSearch.js';

const LISBON = { town: 'Lisbon', countryCode: 'PT', lat: 38.72, lng: -9.14 };
const BERLIN = { town: 'Berlin', countryCode: 'DE', lat: 52.52, lng: 13.4 };
const SYDNEY = { town: 'Sydney', countryCode: 'AU', lat: -33.87, lng: 151.21 };
const EUROPE = { center: LISBON, bounds: { west: -20, south: 30, east: 30, north: 60 } };

function buildArea(center, radiusKm) {
  return { center, bounds: getBoundsAround(center, radiusKm) };
}

test('an area across the antimeridian holds the places on both sides', () => {
  const places = [179.9, -179.9, 0].map((lng) => ({ lat: -16.8, lng }));
  const bounds = { west: 179, east: -179, south: -18, north: -16 };

  expect(filterByArea(places, { bounds })).toEqual(places.slice(0, 2));
});

test('a world view holds places beyond the edge of the screen', () => {
  const area = getViewportArea({ ...EUROPE, zoom: 1 });

  expect(filterByArea([LISBON, SYDNEY], area)).toEqual([LISBON, SYDNEY]);
});

test('the list is ordered from a user who is inside the area', () => {
  expect(listAreaPlaces([LISBON, BERLIN], EUROPE, BERLIN)).toEqual({
    places: [BERLIN, LISBON],
    origin: BERLIN,
  });
});

test.each([null, SYDNEY])(
  'the list is ordered from the centre, without distances, for a user at %j',
  (position) => {
    expect(listAreaPlaces([BERLIN, LISBON], EUROPE, position)).toEqual({
      places: [LISBON, BERLIN],
      origin: null,
    });
  },
);

test('nearby bounds hold a place 20 km away and not one in another country', () => {
  const position = { lat: 38.9, lng: -9.14 };

  const bounds = getNearbyBounds([LISBON, BERLIN], position);

  expect([LISBON, BERLIN].filter((place) => isInBounds(place, bounds))).toEqual([LISBON]);
});

test("an area's radius reaches every point in it", () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const center = fc.record({
    lat: fc.integer({ min: -80, max: 80 }),
    lng: fc.integer({ min: -180, max: 180 }),
  });

  fc.assert(
    fc.property(center, fraction, fraction, (areaCenter, latFraction, lngFraction) => {
      const area = buildArea(areaCenter, 80);
      const { west, south, east, north } = area.bounds;
      const point = {
        lat: south + latFraction * (north - south),
        lng: west + lngFraction * (east - west),
      };
      expect(getDistanceKm(areaCenter, point)).toBeLessThanOrEqual(getAreaRadiusKm(area) + 1e-6);
    }),
    { seed: 1 },
  );
});

test.each([
  { description: '500 places', placeCount: 500, area: buildArea(LISBON, 10), isWithinLimits: true },
  {
    description: '501 places',
    placeCount: 501,
    area: buildArea(LISBON, 10),
    isWithinLimits: false,
  },
  {
    description: 'a 283 km diagonal',
    placeCount: 1,
    area: buildArea(LISBON, 100),
    isWithinLimits: false,
  },
  {
    description: 'the world',
    placeCount: 1,
    area: { center: LISBON, bounds: null },
    isWithinLimits: false,
  },
])(
  'an offline area of $description has isWithinLimits $isWithinLimits',
  ({ placeCount, area, isWithinLimits }) => {
    expect(planOfflineArea(Array(placeCount).fill(LISBON), area)).toMatchObject({ isWithinLimits });
  },
);

describe('findLocationBounds', () => {
  const findInGuide = (findPosition, queryText) =>
    findLocationBounds({ findPosition }, [LISBON], queryText);

  test("prefers the guide's town to the geocoder", async () => {
    expect(isInBounds(LISBON, await findInGuide(async () => SYDNEY, 'lisbon'))).toBe(true);
  });

  test('asks the geocoder for a town that the guide lacks', async () => {
    expect(isInBounds(SYDNEY, await findInGuide(async () => SYDNEY, 'Sydney'))).toBe(true);
  });

  test('uses the most similar town when the geocoder fails', async () => {
    const bounds = await findInGuide(() => Promise.reject(new Error('Offline')), 'Lisbom');

    expect(isInBounds(LISBON, bounds)).toBe(true);
  });

  test('rejects when the geocoder fails for a town that the guide lacks', async () => {
    const boundsPromise = findInGuide(() => Promise.reject(new Error('Offline')), 'Sydney');

    await expect(boundsPromise).rejects.toMatchObject({ reason: 'geocoderUnavailable' });
  });

  test('gives null for an unknown town', async () => {
    expect(await findInGuide(async () => null, 'Xqzzyx')).toBeNull();
  });
});
