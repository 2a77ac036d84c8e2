import { createStore } from 'zustand/vanilla';
import { sendAsUser } from '../../auth/services/sessionService.js';
import { isRefusal } from '../../common/firebase/errors.js';
import { coalesceCalls } from '../../common/services/concurrency.js';
import {
  getAccountKey,
  readJson,
  tryWriteJson,
  writeJson,
} from '../../common/storage/jsonStorage.js';
import { applyFavouriteChange, getFavouritePlaceIds, writeFavourite } from './favouriteService.js';
import { refreshStalePlaces } from './placeService.js';

/**
 * Holds the favourites of `userId`, which is null for a guest. `placeIds` is newest first and
 * includes `queuedChanges`, the last unsent `{ placeId, isFavourite }` of each place. Both are
 * stored on the device. `sync` reports a failure in `syncError`.
 */
export function createFavouriteStore(dependencies, userId) {
  const { firebaseClient, storage } = dependencies;
  const storageKey = getAccountKey(userId, 'favourites');
  const requestSync = coalesceCalls(runSync);
  let isDownloadRequested = false;

  const store = createStore(() => ({
    placeIds: [],
    queuedChanges: [],
    isListKnown: false,
    syncError: null,
    setFavourite,
    sync: () => {
      isDownloadRequested = true;
      return requestSync();
    },
  }));

  const loadPromise = readJson(storage, storageKey).then((stored) => {
    if (Array.isArray(stored?.placeIds) && Array.isArray(stored.queuedChanges)) {
      store.setState({ ...stored, isListKnown: true });
    }
  });

  function getStoredState() {
    const { placeIds, queuedChanges } = store.getState();
    return { placeIds, queuedChanges };
  }

  /** Resolves once the change is stored on the device. Sending continues in the background. */
  async function setFavourite(placeId, isFavourite) {
    await loadPromise;
    const change = { placeId, isFavourite };
    store.setState(({ placeIds, queuedChanges }) => ({
      placeIds: applyFavouriteChange(placeIds, change),
      queuedChanges: [...queuedChanges.filter((queued) => queued.placeId !== placeId), change],
      isListKnown: true,
    }));
    await writeJson(storage, storageKey, getStoredState()).finally(() => {
      requestSync();
    });
  }

  async function sendChange(change) {
    try {
      await sendAsUser(firebaseClient, userId, () =>
        writeFavourite(firebaseClient, { userId, ...change }),
      );
    } catch (error) {
      if (!isRefusal(error)) throw error;
      // The place has left the guide. The download removes it from placeIds.
      isDownloadRequested = true;
    }
    store.setState(({ queuedChanges }) => ({
      queuedChanges: queuedChanges.filter((queued) => queued !== change),
    }));
    await tryWriteJson(storage, storageKey, getStoredState());
  }

  /** Resolves to the ids of the places that the sent changes added. */
  async function sendQueuedChanges() {
    const addedPlaceIds = [];
    while (store.getState().queuedChanges.length > 0) {
      const [change] = store.getState().queuedChanges;
      await sendChange(change);
      if (change.isFavourite) addedPlaceIds.push(change.placeId);
    }
    return addedPlaceIds;
  }

  async function downloadFavourites() {
    const serverPlaceIds = await sendAsUser(firebaseClient, userId, () =>
      getFavouritePlaceIds(firebaseClient, userId),
    );
    isDownloadRequested = false;
    store.setState(({ queuedChanges }) => ({
      placeIds: queuedChanges.reduce(applyFavouriteChange, serverPlaceIds),
      isListKnown: true,
    }));
    await tryWriteJson(storage, storageKey, getStoredState());
  }

  async function runSync() {
    if (userId === null) return;
    await loadPromise;
    try {
      const addedPlaceIds = await sendQueuedChanges();
      if (isDownloadRequested) {
        await downloadFavourites();
        await refreshStalePlaces(dependencies, store.getState().placeIds);
      } else {
        await refreshStalePlaces(dependencies, addedPlaceIds);
      }
      store.setState({ syncError: null });
    } catch (syncError) {
      // Any details may still be missing, so the next run covers the whole list.
      isDownloadRequested = true;
      store.setState({ syncError });
    }
  }

  return store;
}
