import { onAuthStateChanged } from 'firebase/auth';
import { withTimeout } from '../../common/firebase/withTimeout.js';
import { readJson, tryWriteJson } from '../../common/storage/jsonStorage.js';

const SESSION_KEY = 'session';

function toSessionUser(authUser) {
  if (!authUser) return null;
  return {
    id: authUser.uid,
    email: authUser.email,
    hasPassword: authUser.providerData.some(({ providerId }) => providerId === 'password'),
  };
}

/**
 * Calls `onChange` with `{ id, email, hasPassword }`, or null for a guest. Returns an unsubscribe
 * function. Auth contacts the server before it reports, which takes up to a minute on a stalled
 * connection, so the stored session is reported first.
 */
export function watchSession({ firebaseClient, storage }, onChange) {
  let hasAuthReported = false;

  readJson(storage, SESSION_KEY).then((storedUser) => {
    if (!hasAuthReported) onChange(storedUser?.id ? storedUser : null);
  });

  return onAuthStateChanged(firebaseClient.auth, (authUser) => {
    hasAuthReported = true;
    const user = toSessionUser(authUser);
    tryWriteJson(storage, SESSION_KEY, user);
    onChange(user);
  });
}

/**
 * Sends `sendRequest()` only while `userId` is signed in. A failure after an account switch is
 * replaced by a plain Error, so that callers keep the work queued and do not treat it as refused.
 */
export async function sendAsUser({ auth }, userId, sendRequest) {
  function assertSignedIn() {
    if (auth.currentUser?.uid !== userId) throw new Error(`userId ${userId} is not signed in`);
  }

  await withTimeout(auth.authStateReady());
  assertSignedIn();
  try {
    return await sendRequest();
  } catch (error) {
    assertSignedIn();
    throw error;
  }
}
