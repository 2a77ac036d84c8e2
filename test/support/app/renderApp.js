import { act, renderAsync, screen } from '@testing-library/react-native';
import { inMemoryPersistence, signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { randomUUID } from 'node:crypto';
import App from '../../../App';
import { connectToStack } from '../../../dev/connectToStack';
import { createPushFake } from '../../../dev/push-fake';
import { STACKS } from '../../../dev/stack/stacks';
import { createFakeDevice } from './createFakeDevice';
import { openLink, prepareLaunch, setAppState } from './systemEvents';

let currentNetwork = null;
const nodeFetch = global.fetch;

// The Admin SDK does not use fetch, so factories keep working while the app is offline.
global.fetch = (resource, options) => {
  const isBlocked = currentNetwork?.isOnline === false && /^http/.test(resource.url ?? resource);
  return isBlocked
    ? Promise.reject(new TypeError('Network request failed'))
    : nodeFetch(resource, options);
};

afterEach(() => {
  currentNetwork = null;
});

async function launchApp(dependencies, initialUrl) {
  prepareLaunch(initialUrl);
  await renderAsync(<App dependencies={dependencies} />);
  await screen.findAllByRole('button');
}

/**
 * Renders the whole app with the real Firebase SDKs on the test stack, and a fake device.
 *
 * @param user From createUser. Without it the app starts as a guest.
 * @param initialUrl The link that launches the app.
 * @param projectId Of createIsolatedContext(), for an empty database. Only Firestore works there.
 * @param device From createFakeDevice(), which otherwise receives the remaining options.
 */
export async function renderApp({
  user,
  initialUrl,
  projectId = STACKS.test.projectId,
  device: customDevice,
  ...deviceOptions
} = {}) {
  const device = customDevice ?? createFakeDevice(deviceOptions);
  const stack = { ...STACKS.test, projectId };
  const { config, firebaseClient } = connectToStack(stack, {
    authPersistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  const pushGateway = createPushFake({ stack, firebaseClient, storage: device.storage });
  const dependencies = { config, firebaseClient, pushGateway, ...device };

  const signIn = ({ email, password }) =>
    signInWithEmailAndPassword(firebaseClient.auth, email, password);

  currentNetwork = null;
  if (user) await signIn(user);
  currentNetwork = device.network;
  await launchApp(dependencies, initialUrl);

  return {
    ...dependencies,
    device,
    openLink,
    setAppState,
    signIn: (nextUser) => act(() => signIn(nextUser)),
    signOut: () => act(() => signOut(firebaseClient.auth)),
    close: () => screen.unmountAsync(),

    /** Closes and launches the app, keeping its session, storage and files. */
    async restart(options = {}) {
      await screen.unmountAsync();
      await launchApp(dependencies, options.initialUrl);
    },

    setIsOnline(isOnline) {
      device.network.isOnline = isOnline;
      return act(async () => device.network.emitEvent(isOnline));
    },
  };
}
