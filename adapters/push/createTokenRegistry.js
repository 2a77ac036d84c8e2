import { callFunction } from '../../common/firebase/callFunction';

const TOKEN_KEY = 'pushToken';

/**
 * Synchronises this device's token with `deviceTokens`. The token stays in storage until the
 * server has removed it, so a removal that fails offline can be repeated later.
 */
export function createTokenRegistry({ firebaseClient, storage }) {
  let lastOperation = Promise.resolve();

  // A concurrent removal could otherwise delete the token that the next account has registered.
  function runSerially(operation) {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  async function removeStoredToken() {
    const token = await storage.getItem(TOKEN_KEY);
    if (!token) return;
    await callFunction(firebaseClient, 'unregisterDeviceToken', { token });
    await storage.removeItem(TOKEN_KEY);
  }

  async function replaceToken(userId, { token, platform, language }) {
    if ((await storage.getItem(TOKEN_KEY)) !== token) await removeStoredToken();
    if (firebaseClient.auth.currentUser?.uid !== userId) return;
    await storage.setItem(TOKEN_KEY, token);
    await callFunction(firebaseClient, 'registerDeviceToken', { token, platform, language });
  }

  return {
    /** Does nothing when userId has signed out in the meantime. */
    saveToken: (userId, deviceToken) => runSerially(() => replaceToken(userId, deviceToken)),
    hasToken: async () => (await storage.getItem(TOKEN_KEY)) !== null,
    removeToken: () => runSerially(removeStoredToken),
  };
}
