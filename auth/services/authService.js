import {
  createUserWithEmailAndPassword,
  deleteUser,
  EmailAuthProvider,
  GoogleAuthProvider,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { createReasonError } from '../../common/firebase/errors';
import { withTimeout } from '../../common/firebase/withTimeout';
import { removeAccountData } from '../../common/storage/accountData';
import { clearSignUpName, saveSignUpName } from './profileService';

const REASONS_BY_CODE = {
  'auth/invalid-credential': 'credentialsInvalid',
  'auth/wrong-password': 'credentialsInvalid',
  'auth/user-not-found': 'credentialsInvalid',
  'auth/invalid-email': 'emailInvalid',
  'auth/email-already-in-use': 'emailTaken',
  'auth/account-exists-with-different-credential': 'emailTaken',
  'auth/weak-password': 'passwordWeak',
  'auth/password-does-not-meet-requirements': 'passwordWeak',
  'auth/user-disabled': 'accountDisabled',
  'auth/user-mismatch': 'accountMismatch',
  'auth/too-many-requests': 'tooManyRequests',
};

/** Applies the request timeout to `authPromise`, and adds a `reason` to a known Auth error. */
async function awaitAuthRequest(authPromise) {
  try {
    return await withTimeout(authPromise);
  } catch (error) {
    throw Object.assign(error, { reason: REASONS_BY_CODE[error.code] });
  }
}

export function signInWithPassword({ auth }, { email, password }) {
  return awaitAuthRequest(signInWithEmailAndPassword(auth, email, password));
}

/** Resolves without signing in when the user cancels Google's dialog. */
export async function signInWithGoogle({ firebaseClient, googleSignIn }) {
  const credential = await getGoogleCredential(googleSignIn);
  if (credential) await awaitAuthRequest(signInWithCredential(firebaseClient.auth, credential));
}

async function getGoogleCredential(googleSignIn) {
  const idToken = await googleSignIn.getIdToken();
  return idToken && GoogleAuthProvider.credential(idToken);
}

async function createAccount(firebaseClient, { email, password }) {
  try {
    await awaitAuthRequest(createUserWithEmailAndPassword(firebaseClient.auth, email, password));
  } catch (error) {
    if (error.reason !== 'emailTaken') throw error;
    // An earlier attempt whose reply was lost may have created the account.
    await signInWithPassword(firebaseClient, { email, password }).catch((signInError) => {
      throw signInError.reason === 'credentialsInvalid' ? error : signInError;
    });
  }
}

/** `displayName` is stored first, so that the profile gets it even when the app is killed midway. */
export async function signUp({ firebaseClient, storage }, { displayName, email, password }) {
  await saveSignUpName(storage, email, displayName);
  try {
    await createAccount(firebaseClient, { email, password });
  } catch (error) {
    if (error.reason) await clearSignUpName(storage, email);
    throw error;
  }
}

/** Resolves for an unknown `email` too, so that the form does not reveal who has an account. */
export async function requestPasswordReset({ auth }, { email, language }) {
  auth.languageCode = language;
  try {
    await awaitAuthRequest(sendPasswordResetEmail(auth, email));
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

export function signOutUser({ auth }) {
  return awaitAuthRequest(signOut(auth));
}

/** Re-authenticates with `password`, or with Google when it is undefined, and deletes the account. */
export async function deleteAccount(dependencies, password) {
  const { auth } = dependencies.firebaseClient;
  await withTimeout(auth.authStateReady());
  const authUser = auth.currentUser;
  const credential =
    password === undefined
      ? await getGoogleCredential(dependencies.googleSignIn)
      : EmailAuthProvider.credential(authUser.email, password);
  if (!credential) throw createReasonError('confirmationCancelled', 'Google sign-in was cancelled');

  try {
    await awaitAuthRequest(reauthenticateWithCredential(authUser, credential));
    await awaitAuthRequest(deleteUser(authUser));
  } catch (error) {
    // The user's own e-mail can mismatch only when an attempt whose reply was lost deleted the account.
    if (error.reason !== 'accountMismatch' || password === undefined) throw error;
    await signOut(auth);
  }
  await removeAccountData(dependencies, authUser.uid);
}
