import { createOfflineAreaStore } from '../../explore/services/offlineAreaStore.js';
import { getBoundsAround } from '../../places/services/locationSearch.js';
import { readStoredPlace } from '../../places/services/placeCache.js';
import { createServiceDependencies } from '../support/app/createServiceDependencies.js';
import { createPhoto, createPlace } from '../support/server/factories.js';
import { createIsolatedContext, getStackContext } from '../support/server/serverContext.js';

const CENTER = { lat: -8.5, lng: 115.26 };
const AREA = {
  id: 'ubud',
  name: 'Ubud',
  ownerId: null,
  center: CENTER,
  bounds: getBoundsAround(CENTER, 10),
};
const context = createIsolatedContext();
let place;
let dependencies;
let store;

beforeAll(async () => {
  place = await createPlace(context, {
    ...CENTER,
    photoUrls: [await createPhoto(getStackContext())],
  });
  await createPlace(context, { lat: 0, lng: 0 });
});

beforeEach(async () => {
  // Places come from the isolated database, and photos from the stack's HTTP function.
  const { firebaseClient } = await createServiceDependencies({ projectId: context.projectId });
  const map = {
    isAvailable: true,
    downloadPack: jest.fn(async () => ({ byteCount: 1000 })),
    removePack: jest.fn(async () => {}),
  };
  dependencies = { ...(await createServiceDependencies()), firebaseClient, map };
  store = createOfflineAreaStore(dependencies);
});

function failNextPack() {
  dependencies.map.downloadPack.mockRejectedValueOnce(new Error('Tile request failed'));
}

test('a saved area has the details and cover thumbnail of its own places', async () => {
  await store.getState().addArea(AREA);

  expect(store.getState().areas).toMatchObject([
    { placeIds: [place.id], savedAt: expect.any(Number) },
  ]);
  expect(Object.keys(store.getState().thumbnailUris)).toEqual(place.photoUrls);
  expect(await readStoredPlace(dependencies.storage, place.id)).toMatchObject({
    description: place.description,
  });
});

test('a resumed download does not fetch its photos again', async () => {
  failNextPack();
  await store.getState().addArea(AREA);
  const downloadFile = jest.spyOn(dependencies.files, 'downloadFile');

  await store.getState().downloadArea(AREA.id);

  expect(downloadFile).not.toHaveBeenCalled();
  expect(store.getState().areas[0].savedAt).not.toBeNull();
});

test('a failed update keeps the saved area and its map', async () => {
  await store.getState().addArea(AREA);
  const { areas } = store.getState();
  failNextPack();

  await store.getState().downloadArea(AREA.id);

  expect(store.getState()).toMatchObject({
    areas,
    downloadsByAreaId: { ubud: { error: expect.any(Error) } },
  });
  expect(dependencies.map.removePack).not.toHaveBeenCalled();
});

test('a cancelled download is incomplete and shows no error', async () => {
  dependencies.map.downloadPack.mockImplementationOnce(async ({ signal }) => {
    store.getState().cancelDownload(AREA.id);
    signal.throwIfAborted();
  });

  await store.getState().addArea(AREA);

  expect(store.getState()).toMatchObject({
    areas: [{ savedAt: null }],
    downloadsByAreaId: { ubud: null },
  });
});

test('removing an area removes its keys, files and map', async () => {
  await store.getState().addArea(AREA);
  const { mapPack } = store.getState().areas[0];

  await store.getState().removeArea(AREA.id);

  expect([...dependencies.storage.values.keys(), ...dependencies.files.bytesByPath.keys()]).toEqual(
    [],
  );
  expect(dependencies.map.removePack).toHaveBeenCalledWith(mapPack.name);
});

test('removing an area keeps the places of an overlapping one', async () => {
  await store.getState().addArea(AREA);
  await store.getState().addArea({ ...AREA, id: 'bali' });

  await store.getState().removeArea(AREA.id);

  expect(await readStoredPlace(dependencies.storage, place.id)).not.toBeNull();
});
