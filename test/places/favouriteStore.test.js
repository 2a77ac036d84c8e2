import { setTimeout } from 'node:timers/promises';
import { STACKS } from '../../dev/stack/stacks.js';
import { createFavouriteStore } from '../../places/services/favouriteStore.js';
import { readStoredPlace } from '../../places/services/placeCache.js';
import { createServiceDependencies, signInAs } from '../support/app/createServiceDependencies.js';
import { FAULTS, startFaultProxy } from '../support/network/faultProxy.js';
import { findDocuments } from '../support/server/documents.js';
import { createFavourite, createPlace, createUser } from '../support/server/factories.js';
import { getStackContext } from '../support/server/serverContext.js';

const context = getStackContext();
let proxy;
let place;
let user;
let dependencies;

beforeAll(async () => {
  proxy = await startFaultProxy(STACKS.test);
});
afterAll(() => proxy.close());

beforeEach(async () => {
  [place, user] = await Promise.all([createPlace(context), createUser(context)]);
  dependencies = await createServiceDependencies({ user, stack: proxy.stack });
});

async function restartAndSync(owner = user) {
  const store = createFavouriteStore(dependencies, owner.id);
  await store.getState().sync();
  return store.getState();
}

async function changeWithFault(fault, isFavouriteValues) {
  const store = createFavouriteStore(dependencies, user.id);
  await proxy.runWithFault({ fault }, async () => {
    for (const isFavourite of isFavouriteValues)
      await store.getState().setFavourite(place.id, isFavourite);
    await store.getState().sync();
  });
  return store.getState();
}

function findFavourites() {
  return findDocuments(context, 'favourites', { placeId: place.id });
}

test('a favourite made without a connection shows at once', async () => {
  expect((await changeWithFault('refuse', [true])).placeIds).toEqual([place.id]);
});

test.each(FAULTS)('a favourite that met fault %s is stored once after a restart', async (fault) => {
  await changeWithFault(fault, [true]);

  const { queuedChanges } = await restartAndSync();

  expect(queuedChanges).toEqual([]);
  expect(await findFavourites()).toMatchObject([{ userId: user.id }]);
});

test('the last of several queued changes wins', async () => {
  await createFavourite(context, user, place);
  await changeWithFault('refuse', [false, true, false]);

  await restartAndSync();

  expect(await findFavourites()).toEqual([]);
});

test('a favourite from another device arrives with its details', async () => {
  await createFavourite(context, user, place);

  const { placeIds } = await restartAndSync();

  expect(placeIds).toEqual([place.id]);
  expect(await readStoredPlace(dependencies.storage, place.id)).toMatchObject({
    description: place.description,
  });
});

test('a new favourite caches its details without reading those of the others', async () => {
  const { storage } = dependencies;
  const otherPlace = await createPlace(context);
  await createFavourite(context, user, otherPlace);
  const store = createFavouriteStore(dependencies, user.id);
  await store.getState().sync();
  const getItem = jest.spyOn(storage, 'getItem');

  await store.getState().setFavourite(place.id, true);
  while (!(await readStoredPlace(storage, place.id))) await setTimeout(20);

  expect(getItem).not.toHaveBeenCalledWith(`cache:place:${otherPlace.id}`);
});

test('a failed download keeps the stored list', async () => {
  await createFavourite(context, user, place);
  await restartAndSync();

  expect((await changeWithFault('refuse', [])).placeIds).toEqual([place.id]);
});

test('a queued favourite of a place that has been unpublished is dropped', async () => {
  await changeWithFault('refuse', [true]);
  await context.firestore.doc(`places/${place.id}`).update({ status: 'unpublished' });

  expect(await restartAndSync()).toMatchObject({
    placeIds: [],
    queuedChanges: [],
    syncError: null,
  });
});

test("another user neither sees nor sends the first user's queued favourite", async () => {
  await changeWithFault('refuse', [true]);
  const otherUser = await createUser(context);
  await signInAs(dependencies, otherUser);

  const { placeIds } = await restartAndSync(otherUser);

  expect(placeIds).toEqual([]);
  expect(await findFavourites()).toEqual([]);
});

test('a sync that runs after an account switch keeps the change queued', async () => {
  await changeWithFault('refuse', [true]);
  await signInAs(dependencies, await createUser(context));

  const { queuedChanges } = await restartAndSync();

  expect(queuedChanges).toEqual([{ placeId: place.id, isFavourite: true }]);
});
