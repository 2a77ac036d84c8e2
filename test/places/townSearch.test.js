import { createTownSearch } from '../../places/services/townSearch.js';

const searchTowns = createTownSearch(
  [
    ['Paris', 'US', 33.66, -95.55],
    ['Paris', 'FR', 48.85, 2.35],
    ['PARIS', 'FR', 48.87, 2.3],
    ['Parisot', 'FR', 44.26, 1.86],
    ['Portland', 'US', 45.52, -122.68],
    ['Portland', 'US', 43.66, -70.26],
    ['São Paulo', 'BR', -23.55, -46.63],
    ['', 'FR', 45, 6],
  ].map(([town, countryCode, lat, lng]) => ({ name: 'Inn', town, countryCode, lat, lng })),
);

test('returns a town with the count and bounds of its places, however they spell it', () => {
  expect(searchTowns('Paris, France')[0]).toEqual({
    town: 'Paris',
    countryCode: 'FR',
    placeCount: 2,
    bounds: { west: 2.3, south: 48.85, east: 2.35, north: 48.87 },
    isExactMatch: true,
  });
});

test('orders exact names first, and larger towns first among them', () => {
  expect(searchTowns('paris').map(({ town, countryCode }) => `${town} ${countryCode}`)).toEqual([
    'Paris FR',
    'Paris US',
    'Parisot FR',
  ]);
});

test('a country selects among towns of one name', () => {
  expect(searchTowns('paris usa')).toMatchObject([{ countryCode: 'US' }]);
});

test('keeps distant towns of one name and country apart', () => {
  expect(searchTowns('portland')).toHaveLength(2);
});

test.each([
  ['sao paulo', true],
  ['sao pau', false],
  ['sao paolo', false],
])('"%s" is an exact match: %s', (queryText, isExactMatch) => {
  expect(searchTowns(queryText)).toMatchObject([{ town: 'São Paulo', isExactMatch }]);
});

test.each(['', 'france'])('"%s" names no town', (queryText) => {
  expect(searchTowns(queryText)).toEqual([]);
});
