import {
  getCacheKey,
  listKeys,
  readJson,
  removeKeys,
  tryWriteJson,
  writeJson,
} from '../../common/storage/jsonStorage.js';

// Published places on the device, one key each, as `{ place, cachedAt }`. A cached place expires.
// A saved place belongs to an offline area and does not.

const CACHED_PREFIX = getCacheKey('place:');
const SAVED_PREFIX = 'savedPlace:';
const LAST_EXPIRY_CHECK_KEY = getCacheKey('lastExpiryCheck');
const DAY_MS = 24 * 60 * 60 * 1000;
const CACHE_LIFETIME_MS = 30 * DAY_MS;
const FRESH_LIFETIME_MS = 7 * DAY_MS;

export function cachePlace(storage, place) {
  return tryWriteJson(storage, CACHED_PREFIX + place.id, { place, cachedAt: Date.now() });
}

/** Stores `place` for an offline area. Rejects when the device cannot store it. */
export function savePlace(storage, place) {
  return writeJson(storage, SAVED_PREFIX + place.id, { place, cachedAt: Date.now() });
}

/** Resolves to the device's newest copy of the place `placeId`, or to null. */
export async function readStoredPlace(storage, placeId) {
  const entries = await Promise.all(
    [CACHED_PREFIX, SAVED_PREFIX].map((prefix) => readJson(storage, prefix + placeId)),
  );
  const [newestEntry] = entries
    .filter((entry) => entry?.place?.id === placeId)
    .sort((first, second) => second.cachedAt - first.cachedAt);
  return newestEntry?.place ?? null;
}

/** Resolves to those of `placeIds` that were not cached within the last week. */
export async function findStalePlaceIds(storage, placeIds) {
  const entries = await Promise.all(placeIds.map((id) => readJson(storage, CACHED_PREFIX + id)));
  return placeIds.filter((_, index) => !isNewerThan(entries[index]?.cachedAt, FRESH_LIFETIME_MS));
}

export function removeStoredPlace(storage, placeId) {
  return removeKeys(storage, [CACHED_PREFIX + placeId, SAVED_PREFIX + placeId]);
}

/** `retainedIds` is a Set or a Map. */
export function removeSavedPlacesExcept(storage, retainedIds) {
  return removePlacesExcept(storage, SAVED_PREFIX, retainedIds);
}

/**
 * Removes expired places and those that are not in `publishedIds`. It runs only after a successful
 * sync, so nothing expires while the traveller is offline.
 */
export async function prunePlaceCache(storage, publishedIds) {
  await removePlacesExcept(storage, CACHED_PREFIX, publishedIds);
  await removePlacesExcept(storage, SAVED_PREFIX, publishedIds);
  // Finding expired places reads every entry, so it runs once a day.
  if (isNewerThan(await readJson(storage, LAST_EXPIRY_CHECK_KEY), DAY_MS)) return;
  for (const key of await listKeys(storage, CACHED_PREFIX)) {
    const entry = await readJson(storage, key);
    if (!isNewerThan(entry?.cachedAt, CACHE_LIFETIME_MS)) await storage.removeItem(key);
  }
  await tryWriteJson(storage, LAST_EXPIRY_CHECK_KEY, Date.now());
}

async function removePlacesExcept(storage, prefix, retainedIds) {
  const keys = await listKeys(storage, prefix);
  await removeKeys(
    storage,
    keys.filter((key) => !retainedIds.has(key.slice(prefix.length))),
  );
}

function isNewerThan(time, ageMs) {
  return time > Date.now() - ageMs;
}
