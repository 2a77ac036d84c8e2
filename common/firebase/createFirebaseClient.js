import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

export function createFirebaseClient({ options, authPersistence, functionsRegion, appName }) {
  // Firestore logs every failed request in addition to rejecting it. Callers handle the rejection.
  setLogLevel('silent');
  const app = initializeApp(options, appName);

  return {
    app,
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, functionsRegion),
  };
}
