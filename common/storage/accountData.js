import { getAccountKey, listKeys, removeKeys } from './jsonStorage.js';

/** Returns the relative directory of the files that belong to the account `userId`. */
export function getAccountDirectory(userId) {
  return `accounts/${userId}`;
}

/** Removes everything that the device holds for the account `userId`. */
export async function removeAccountData({ storage, files }, userId) {
  await removeKeys(storage, await listKeys(storage, getAccountKey(userId, '')));
  await files.removeDirectory(getAccountDirectory(userId));
}
