import { createStore } from 'zustand/vanilla';
import { readJsonByPrefix, writeJson } from '../../common/storage/jsonStorage.js';
import { removeSavedPlacesExcept } from '../../places/services/placeCache.js';
import { downloadOfflineArea, getAreaDirectory, getThumbnailPath } from './offlineAreaDownload.js';

const KEY_PREFIX = 'offlineArea:';

// `savedAt` stays null until the first download is complete.
const EMPTY_CONTENT = {
  placeIds: [],
  placeByteCount: 0,
  byteCountsByPhotoUrl: {},
  mapPack: null,
  savedAt: null,
};

export function getAreaByteCount({ placeByteCount, byteCountsByPhotoUrl, mapPack }) {
  const byteCounts = [
    placeByteCount,
    mapPack?.byteCount ?? 0,
    ...Object.values(byteCountsByPhotoUrl),
  ];
  return byteCounts.reduce((total, byteCount) => total + byteCount);
}

async function findThumbnailUris(files, areas) {
  const entries = await Promise.all(
    areas.flatMap((area) =>
      Object.keys(area.byteCountsByPhotoUrl).map(async (photoUrl) => [
        photoUrl,
        await files.getUri(getThumbnailPath(area.id, photoUrl)),
      ]),
    ),
  );
  return Object.fromEntries(entries.filter(([, uri]) => uri));
}

/**
 * Holds the device's offline areas: `{ id, name, ownerId, center, bounds, ...EMPTY_CONTENT }`.
 * `downloadsByAreaId` has `{ progress }` while one downloads, and `{ error }` after a failure.
 */
export function createOfflineAreaStore(dependencies) {
  const { storage, files, map } = dependencies;
  const runsByAreaId = new Map();

  const store = createStore(() => ({
    areas: [],
    downloadsByAreaId: {},
    thumbnailUris: {},
    addArea,
    downloadArea,
    cancelDownload,
    removeArea,
  }));

  const loadPromise = readJsonByPrefix(storage, KEY_PREFIX).then((areas) => {
    store.setState({ areas: areas.filter((area) => area.byteCountsByPhotoUrl) });
    return refreshThumbnailUris();
  });

  function getArea(areaId) {
    return store.getState().areas.find(({ id }) => id === areaId);
  }

  function updateArea(areaId, fields) {
    store.setState(({ areas }) => ({
      areas: areas.map((area) => (area.id === areaId ? { ...area, ...fields } : area)),
    }));
  }

  function setDownload(areaId, download) {
    store.setState(({ downloadsByAreaId }) => ({
      downloadsByAreaId: { ...downloadsByAreaId, [areaId]: download },
    }));
  }

  async function refreshThumbnailUris() {
    store.setState({ thumbnailUris: await findThumbnailUris(files, store.getState().areas) });
  }

  async function persistArea(areaId) {
    await writeJson(storage, KEY_PREFIX + areaId, getArea(areaId));
    await refreshThumbnailUris();
  }

  async function addArea(area) {
    await loadPromise;
    store.setState(({ areas }) => ({ areas: [{ ...EMPTY_CONTENT, ...area }, ...areas] }));
    await downloadArea(area.id);
  }

  async function runDownload(areaId, signal) {
    try {
      await persistArea(areaId);
      await downloadOfflineArea(dependencies, getArea(areaId), {
        signal,
        onChange: (fields) => updateArea(areaId, fields),
        onProgress: (progress) => setDownload(areaId, signal.aborted ? null : { progress }),
      }).finally(() => persistArea(areaId));
      setDownload(areaId, null);
    } catch (error) {
      setDownload(areaId, signal.aborted ? null : { error });
    }
  }

  /** Starts, resumes or updates the download. It reports a failure in `downloadsByAreaId`. */
  function downloadArea(areaId) {
    const controller = new AbortController();
    const promise = cancelDownload(areaId).then(() => runDownload(areaId, controller.signal));
    runsByAreaId.set(areaId, { controller, promise });
    setDownload(areaId, { progress: 0 });
    return promise;
  }

  /** Resolves once the download has stopped writing. */
  async function cancelDownload(areaId) {
    const run = runsByAreaId.get(areaId);
    run?.controller.abort();
    setDownload(areaId, null);
    await run?.promise;
  }

  async function removeArea(areaId) {
    await cancelDownload(areaId);
    const { mapPack } = getArea(areaId);
    if (mapPack) await map.removePack(mapPack.name);
    await files.removeDirectory(getAreaDirectory(areaId));
    await storage.removeItem(KEY_PREFIX + areaId);
    store.setState(({ areas }) => ({ areas: areas.filter(({ id }) => id !== areaId) }));
    await removeSavedPlacesExcept(
      storage,
      new Set(store.getState().areas.flatMap((area) => area.placeIds)),
    );
    await refreshThumbnailUris();
  }

  return store;
}
