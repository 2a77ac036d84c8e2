import { STACKS } from '../../dev/stack/stacks.js';
import { getShardId } from '../../functions/domain/placeIndex.js';
import { writePlaceIndex } from '../../functions/placeIndex/writePlaceIndex.js';
import { cachePlace, readStoredPlace, savePlace } from '../../places/services/placeCache.js';
import { createPlaceIndexStore } from '../../places/services/placeIndexStore.js';
import { createServiceDependencies } from '../support/app/createServiceDependencies.js';
import { FAULTS, startFaultProxy } from '../support/network/faultProxy.js';
import { createPlace } from '../support/server/factories.js';
import { createIsolatedContext } from '../support/server/serverContext.js';

const PLACE_COUNT = 6;
let proxy;
let context;
let places;
let dependencies;

beforeAll(async () => {
  proxy = await startFaultProxy(STACKS.test);
});
afterAll(() => proxy.close());

beforeEach(async () => {
  context = createIsolatedContext();
  places = [];
  while (places.length < PLACE_COUNT) places.push(await createPlace(context));
  dependencies = await createServiceDependencies({
    stack: proxy.stack,
    projectId: context.projectId,
  });
});

async function restartAndSync(faultOptions = { fault: null }) {
  const store = createPlaceIndexStore(dependencies);
  const requestCount = await proxy.runWithFault(faultOptions, store.getState().sync);
  return { ...store.getState(), requestCount };
}

function countShards() {
  return new Set(places.map(({ id }) => getShardId(id))).size;
}

async function unpublish(place) {
  const batch = context.firestore.batch();
  writePlaceIndex(context.firestore, batch, [{ ...place, status: 'unpublished' }]);
  await batch.commit();
}

test('the first sync downloads every published place', async () => {
  await createPlace(context, { status: 'pending' });

  const { summaries } = await restartAndSync();

  expect(summaries.map(({ id }) => id).sort()).toEqual(places.map(({ id }) => id).sort());
});

test('a sync without changes reads only the manifest', async () => {
  await restartAndSync();

  expect((await restartAndSync()).requestCount).toBe(1);
});

test('a sync without changes keeps the identity of summaries', async () => {
  const store = createPlaceIndexStore(dependencies);
  await store.getState().sync();
  const { summaries } = store.getState();

  await store.getState().sync();

  expect(store.getState().summaries).toBe(summaries);
});

test('a new place costs the manifest and one shard', async () => {
  await restartAndSync();
  const place = await createPlace(context);

  const { summariesById, requestCount } = await restartAndSync();

  expect(summariesById.get(place.id).name).toBe(place.name);
  expect(requestCount).toBe(2);
});

test.each(FAULTS)('fault %s leaves the stored places and reports an error', async (fault) => {
  await restartAndSync();
  const storedValues = new Map(dependencies.storage.values);

  const { summaries, syncError } = await restartAndSync({ fault });

  expect(summaries).toHaveLength(PLACE_COUNT);
  expect(syncError).not.toBeNull();
  expect(dependencies.storage.values).toEqual(storedValues);
});

test('an interrupted download resumes with the missing shards', async () => {
  await restartAndSync({ fault: 'refuse', firstRequestIndex: 2 });

  const { summaries, requestCount } = await restartAndSync();

  expect(summaries).toHaveLength(PLACE_COUNT);
  expect(requestCount).toBe(1 + (countShards() - 1));
});

test.each(['{"version":', '7', '{"version":"1","summariesByPlaceId":{"a":"{}"}}'])(
  'a shard stored as %s is downloaded again',
  async (corruptText) => {
    await restartAndSync();
    dependencies.storage.values.set(`placeIndexShard:${getShardId(places[0].id)}`, corruptText);

    expect((await restartAndSync()).summaries).toHaveLength(PLACE_COUNT);
  },
);

test('a database that was reset replaces every stored place', async () => {
  await restartAndSync();
  const newContext = createIsolatedContext();
  const place = await createPlace(newContext);
  const { firebaseClient } = await createServiceDependencies({ projectId: newContext.projectId });
  dependencies.firebaseClient = firebaseClient;

  expect((await restartAndSync()).summaries).toMatchObject([{ id: place.id }]);
});

test('an unpublished place leaves the index, the cache and the offline areas', async () => {
  const { id } = places[0];
  await restartAndSync();
  await cachePlace(dependencies.storage, { id });
  await savePlace(dependencies.storage, { id });
  await unpublish(places[0]);

  const { summariesById } = await restartAndSync();

  expect(summariesById.has(id)).toBe(false);
  expect(await readStoredPlace(dependencies.storage, id)).toBeNull();
});

test('a shard that has never held a place does not fail the sync', async () => {
  const usedShardIds = places.map(({ id }) => getShardId(id));
  const placeId = [...'abcdefghijklmnopqrstuvwxyz']
    .map((letter) => letter.repeat(3))
    .find((id) => !usedShardIds.includes(getShardId(id)));
  await unpublish({ id: placeId });

  expect((await restartAndSync()).syncError).toBeNull();
});

test('the guide loads when storage is full', async () => {
  dependencies.storage.setItem = () => Promise.reject(new Error('Database or disk is full'));

  const { summaries, syncError } = await restartAndSync();

  expect(summaries).toHaveLength(PLACE_COUNT);
  expect(syncError).toBeNull();
});
