import { createAuthPersistence, createDeviceAdapters } from './adapters/createDeviceAdapters';
import { createPushGateway } from './adapters/push/createPushGateway';
import { createFirebaseClient } from './common/firebase/createFirebaseClient';
import { registerApp } from './registerApp';

// app.config.js checks these settings, so a build cannot start with one missing.

const trimTrailingSlash = (url) => url?.replace(/\/$/, '');

const config = {
  webBaseUrl: trimTrailingSlash(process.env.EXPO_PUBLIC_WEB_BASE_URL),
  paymentServiceUrl: trimTrailingSlash(process.env.EXPO_PUBLIC_PAYMENT_SERVICE_URL) || null,
  paymentPublicKey: process.env.EXPO_PUBLIC_PAYMENT_PUBLIC_KEY || null,
};

const adapters = createDeviceAdapters({
  mapboxAccessToken: process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN,
  googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
});

const firebaseClient = createFirebaseClient({
  options: {
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  },
  authPersistence: createAuthPersistence(),
});

const pushGateway = createPushGateway({ firebaseClient, storage: adapters.storage });

registerApp({ config, firebaseClient, pushGateway, ...adapters });
