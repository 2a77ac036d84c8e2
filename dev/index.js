import Constants from 'expo-constants';
import { createAuthPersistence, createDeviceAdapters } from '../adapters/createDeviceAdapters';
import { registerApp } from '../registerApp';
import { connectToStack } from './connectToStack';
import { createPushFake } from './push-fake';
import { STACKS } from './stack/stacks';

// The emulators run on the computer that serves this bundle.
const stack = { ...STACKS.dev, host: Constants.expoConfig.hostUri.split(':')[0] };

// Each is optional, from dev/.env. Without a token the map is a placeholder.
const adapters = createDeviceAdapters({
  mapboxAccessToken: process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN,
  googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
});

const { config, firebaseClient } = connectToStack(stack, {
  authPersistence: createAuthPersistence(),
});
const pushGateway = createPushFake({ stack, firebaseClient, storage: adapters.storage });

registerApp({ config, firebaseClient, pushGateway, ...adapters });
