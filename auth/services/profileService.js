import { callFunction } from '../../common/firebase/callFunction';
import { getDocument, updateDocument } from '../../common/firebase/documents';
import { withTimeout } from '../../common/firebase/withTimeout';
import { uploadPhoto } from '../../common/photos/photoService';
import { getAccountDirectory } from '../../common/storage/accountData';
import { readJson, tryWriteJson } from '../../common/storage/jsonStorage';
import { sendAsUser } from './sessionService';

export const userKeys = {
  all: ['users'],
  byId: (userId) => ['users', userId],
  own: (userId) => ['users', userId, 'own'],
};

function getSignUpNameKey(email) {
  return `signUpName:${email?.toLowerCase()}`;
}

export function saveSignUpName(storage, email, displayName) {
  return tryWriteJson(storage, getSignUpNameKey(email), displayName);
}

export function clearSignUpName(storage, email) {
  return storage.removeItem(getSignUpNameKey(email));
}

/** Resolves to the public profile of `userId`, or to null for a deleted account. */
export function getUser(firebaseClient, userId) {
  return getDocument(firebaseClient, `users/${userId}`);
}

/** A role granted after sign-in is not in the ID token until the token is refreshed. */
async function refreshRoleClaim({ auth }) {
  const { claims } = await withTimeout(auth.currentUser.getIdTokenResult());
  if (claims.role !== 'moderator') await withTimeout(auth.currentUser.getIdToken(true));
}

/** Resolves to the profile of the signed-in `user`, after completing an unfinished sign-up. */
export async function loadOwnProfile({ firebaseClient, storage }, user) {
  const signUpName = await readJson(storage, getSignUpNameKey(user.email));
  let profile = signUpName ? null : await getUser(firebaseClient, user.id);

  if (!profile) {
    await sendAsUser(firebaseClient, user.id, () =>
      callFunction(firebaseClient, 'createProfile', { displayName: signUpName }),
    );
    await clearSignUpName(storage, user.email);
    profile = await getUser(firebaseClient, user.id);
  }
  if (profile.role === 'moderator') await refreshRoleClaim(firebaseClient);
  return profile;
}

export function getAvatarDirectory(userId) {
  return `${getAccountDirectory(userId)}/avatar`;
}

/** `avatar` is a photo as in photoService, or null for none. */
export async function updateProfile(dependencies, userId, { displayName, bio, avatar }) {
  const avatarUrl = avatar && (await uploadPhoto(dependencies, avatar));
  await updateDocument(dependencies.firebaseClient, `users/${userId}`, {
    displayName,
    bio,
    avatarUrl,
  });
  await dependencies.files.removeDirectory(getAvatarDirectory(userId));
}
