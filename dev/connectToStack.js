import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebaseClient } from '../common/firebase/createFirebaseClient.js';
import { PAYMENT_KEYS } from './payments/testCards.js';
import { FUNCTIONS_REGION, getFunctionUrl, getServerUrl } from './stack/stacks.js';

/** Returns the app's config and firebaseClient dependencies for the emulators of stack. */
export function connectToStack(stack, { authPersistence, appName }) {
  const firebaseClient = createFirebaseClient({
    options: { projectId: stack.projectId, apiKey: 'emulator' },
    functionsRegion: FUNCTIONS_REGION,
    authPersistence,
    appName,
  });
  connectAuthEmulator(firebaseClient.auth, getServerUrl(stack, 'auth'), { disableWarnings: true });
  connectFirestoreEmulator(firebaseClient.firestore, stack.host, stack.ports.firestore);
  connectFunctionsEmulator(firebaseClient.functions, stack.host, stack.ports.functions);

  const config = {
    webBaseUrl: getFunctionUrl(stack, 'web'),
    paymentServiceUrl: getServerUrl(stack, 'payments'),
    paymentPublicKey: PAYMENT_KEYS.publicKey,
  };
  return { config, firebaseClient };
}
