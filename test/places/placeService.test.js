import {
  cachePlace,
  prunePlaceCache,
  readStoredPlace,
  savePlace,
} from '../../places/services/placeCache.js';
import {
  fetchPlace,
  prefetchNearestPlaces,
  queryPlacesWithinRadius,
} from '../../places/services/placeService.js';
import { createServiceDependencies } from '../support/app/createServiceDependencies.js';
import { createFakeStorage } from '../support/app/fakeStorage.js';
import { createPlace, createUser } from '../support/server/factories.js';
import { createIsolatedContext, getStackContext } from '../support/server/serverContext.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const context = createIsolatedContext();
let dependencies;

beforeEach(async () => {
  dependencies = await createServiceDependencies({ projectId: context.projectId });
});
afterEach(() => jest.restoreAllMocks());

describe('queryPlacesWithinRadius', () => {
  test('returns the places on both sides of the antimeridian', async () => {
    for (const lng of [179.9, -179.9, 0]) await createPlace(context, { lat: -16.8, lng });

    const places = await queryPlacesWithinRadius(
      dependencies.firebaseClient,
      { lat: -16.8, lng: 180 },
      30,
    );

    expect(places.map(({ lng }) => lng).sort()).toEqual([-179.9, 179.9]);
  });

  test('leaves out pending places', async () => {
    const place = await createPlace(context, { lat: 10, lng: 10, status: 'pending' });

    expect(await queryPlacesWithinRadius(dependencies.firebaseClient, place, 1)).toEqual([]);
  });

  test('returns more places than one page holds', async () => {
    const { id, ...fields } = await createPlace(context, { lat: 20, lng: 20 });
    const batch = context.firestore.batch();
    for (let index = 0; index < 59; index += 1)
      batch.set(context.firestore.doc(`places/${id}-${index}`), fields);
    await batch.commit();

    expect(await queryPlacesWithinRadius(dependencies.firebaseClient, fields, 1)).toHaveLength(60);
  });
});

test('prefetchNearestPlaces caches the five nearest places', async () => {
  const places = [];
  for (const lat of [30.01, 30.02, 30.03, 30.04, 30.05, 30.06])
    places.push(await createPlace(context, { lat, lng: 30 }));

  await prefetchNearestPlaces(dependencies, places, { lat: 30, lng: 30 });

  const storedPlaces = await Promise.all(
    places.map(({ id }) => readStoredPlace(dependencies.storage, id)),
  );
  expect(storedPlaces.map(Boolean)).toEqual([true, true, true, true, true, false]);
});

describe('fetchPlace', () => {
  test.each(['missing', 'a/b', '', '..'])('gives null for the id "%s"', async (placeId) => {
    expect(await fetchPlace(dependencies, placeId)).toBeNull();
  });

  test('removes the stored copy of an unpublished place', async () => {
    const { id } = await createPlace(context, { status: 'unpublished' });
    await cachePlace(dependencies.storage, { id });

    await fetchPlace(dependencies, id);

    expect(await readStoredPlace(dependencies.storage, id)).toBeNull();
  });

  test("does not cache the submitter's rejected place", async () => {
    const user = await createUser(getStackContext());
    const { id } = await createPlace(getStackContext(), {
      status: 'rejected',
      submittedBy: user.id,
    });
    const submitterDependencies = await createServiceDependencies({ user });

    expect(await fetchPlace(submitterDependencies, id)).toMatchObject({ id });
    expect(await readStoredPlace(submitterDependencies.storage, id)).toBeNull();
  });
});

test.each([
  {
    description: 'keeps a place viewed 29 days ago',
    storePlace: cachePlace,
    dayCount: 29,
    isStored: true,
  },
  {
    description: 'removes a place viewed 31 days ago',
    storePlace: cachePlace,
    dayCount: 31,
    isStored: false,
  },
  {
    description: 'keeps a place of an offline area for a year',
    storePlace: savePlace,
    dayCount: 365,
    isStored: true,
  },
])('prunePlaceCache $description', async ({ storePlace, dayCount, isStored }) => {
  const storage = createFakeStorage();
  await storePlace(storage, { id: 'homestay' });
  const laterTime = Date.now() + dayCount * DAY_MS;
  jest.spyOn(Date, 'now').mockReturnValue(laterTime);

  await prunePlaceCache(storage, new Set(['homestay']));

  expect(Boolean(await readStoredPlace(storage, 'homestay'))).toBe(isStored);
});
