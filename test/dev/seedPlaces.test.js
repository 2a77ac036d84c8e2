import { countBy } from 'es-toolkit';

import { LOGINS } from '../../dev/logins.js';
import { FEATURED_PLACES } from '../../dev/seed/featuredPlaces/index.js';
import { generatePlaces } from '../../dev/seed/generatePlaces.js';
import { placeContentSchema } from '../../functions/domain/place.js';

const placeCountsByUserId = countBy(FEATURED_PLACES, (place) => place.submittedBy);

test("every seeded place passes the app's own schema", () => {
  const places = [
    ...FEATURED_PLACES.map((place) => ({ ...place, ...place.location })),
    ...generatePlaces(3100),
  ];

  expect(places.filter((place) => !placeContentSchema.safeParse(place).success)).toEqual([]);
});

test('the traveller login is one place short of voting', () => {
  expect(placeCountsByUserId[LOGINS.traveller.userId]).toBe(4);
});

test('the voter login may vote', () => {
  expect(placeCountsByUserId[LOGINS.voter.userId]).toBeGreaterThanOrEqual(5);
});
