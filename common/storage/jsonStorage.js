import { createReasonError } from '../firebase/errors.js';

const CACHE_PREFIX = 'cache:';

/** Returns the key of data that the server can supply again. It is evicted when storage is full. */
export function getCacheKey(name) {
  return `${CACHE_PREFIX}${name}`;
}

/** Returns the key of data that belongs to the account `userId`, or to the guest without one. */
export function getAccountKey(userId, name) {
  return `account:${userId ?? 'guest'}:${name}`;
}

/** Resolves to the value at `key`, or to null when it is missing, unreadable or corrupt. */
export async function readJson(storage, key) {
  try {
    return JSON.parse(await storage.getItem(key));
  } catch {
    return null;
  }
}

export async function listKeys(storage, prefix) {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

/** Resolves to the readable values whose keys start with `prefix`. */
export async function readJsonByPrefix(storage, prefix) {
  const keys = await listKeys(storage, prefix).catch(() => []);
  const values = await Promise.all(keys.map((key) => readJson(storage, key)));
  return values.filter(Boolean);
}

export async function removeKeys(storage, keys) {
  if (keys.length > 0) await storage.multiRemove(keys);
}

async function evictCacheAndWrite(storage, key, text) {
  await removeKeys(storage, await listKeys(storage, CACHE_PREFIX));
  await storage.setItem(key, text);
}

/**
 * Writes data that exists nowhere else. When storage is full, it evicts the cache and retries.
 * Rejects with reason `storageFull` when that fails too.
 */
export async function writeJson(storage, key, value) {
  const text = JSON.stringify(value);
  try {
    await storage.setItem(key, text);
  } catch {
    await evictCacheAndWrite(storage, key, text).catch((error) => {
      throw createReasonError('storageFull', `Cannot write key ${key}: ${error.message}`);
    });
  }
}

/** Writes data that the app can do without. Resolves to whether the write succeeded. */
export async function tryWriteJson(storage, key, value) {
  try {
    await storage.setItem(key, JSON.stringify(value));
    return true;
  } catch {
    return false;
  }
}
