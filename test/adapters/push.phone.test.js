import '../support/app/mockNativeModules';
import * as Notifications from 'expo-notifications';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { Platform } from 'react-native';
import { createPushGateway } from '../../adapters/push/createPushGateway';
import { connectToStack } from '../../dev/connectToStack';
import { STACKS } from '../../dev/stack/stacks';
import { createFakeStorage } from '../support/app/fakeStorage';
import { findDocuments } from '../support/server/documents';
import { createId, createUser } from '../support/server/factories';
import { getStackContext } from '../support/server/serverContext';

jest.mock('expo-notifications');

const context = getStackContext();
const CONTENT = { title: 'New discovery', body: 'Mara added a place.', data: { placeId: 'p1' } };
const NOTIFICATION = { request: { content: CONTENT } };
let user;
let pushGateway;

const findTokens = () => findDocuments(context, 'deviceTokens', { userId: user.id });

function mockDeviceToken() {
  const token = createId().repeat(4);
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: token });
  return token;
}

beforeEach(async () => {
  jest.clearAllMocks();
  user = await createUser(context);
  const { firebaseClient } = connectToStack(STACKS.test, {
    authPersistence: inMemoryPersistence,
    appName: user.id,
  });
  await signInWithEmailAndPassword(firebaseClient.auth, user.email, user.password);
  pushGateway = createPushGateway({ firebaseClient, storage: createFakeStorage() });
});

test("register stores the device's token, platform and language", async () => {
  const token = mockDeviceToken();

  await pushGateway.register(user.id, { language: 'fr' });

  expect(await findTokens()).toMatchObject([{ token, platform: Platform.OS, language: 'fr' }]);
});

test('a rotated token replaces the previous one', async () => {
  mockDeviceToken();
  await pushGateway.register(user.id);
  const token = mockDeviceToken();

  await pushGateway.register(user.id);

  expect(await findTokens()).toMatchObject([{ token }]);
});

test('unregister removes the token', async () => {
  mockDeviceToken();
  await pushGateway.register(user.id);

  await pushGateway.unregister();

  expect(await findTokens()).toEqual([]);
});

test("unregister clears the account's notifications from the tray", async () => {
  mockDeviceToken();
  await pushGateway.register(user.id);

  await pushGateway.unregister();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('the notification that launched the app is delivered as a tap and then cleared', () => {
  const handler = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: NOTIFICATION });

  pushGateway.onMessage(handler);

  expect(handler).toHaveBeenCalledWith({ ...CONTENT, wasTapped: true });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a message in the foreground is not a tap', () => {
  const handler = jest.fn();
  pushGateway.onMessage(handler);

  Notifications.addNotificationReceivedListener.mock.lastCall[0](NOTIFICATION);

  expect(handler.mock.calls).toEqual([[{ ...CONTENT, wasTapped: false }]]);
});
