import { json } from 'node:stream/consumers';
import { TOPICS_BY_NOTIFICATION_KIND } from '../../functions/domain/notification.js';
import { createGorushSender } from '../../functions/notifications/gorushSender.js';
import { notifyUsers } from '../../functions/notifications/notifyUsers.js';
import { getPushText } from '../../functions/notifications/pushTexts.js';
import { callHandler } from '../support/server/callHandler.js';
import { findDocuments } from '../support/server/documents.js';
import { createId, createModerator, createPlace, createUser } from '../support/server/factories.js';
import { callWithPlaceTrigger } from '../support/server/placeEvents.js';
import { createIsolatedContext } from '../support/server/serverContext.js';
import { startHttpServer } from '../support/server/startHttpServer.js';

const NOTIFICATION = {
  kind: 'placePublished',
  subjectId: 'place',
  placeId: 'place',
  placeName: 'Sawah',
};

describe('notifyUsers', () => {
  const context = createIsolatedContext();
  let user;
  let token;
  beforeEach(async () => {
    user = await createUser(context);
    token = createId();
    await registerDevice(user);
  });

  const registerDevice = (owner) =>
    callHandler(context, owner, 'registerDeviceToken', { token, platform: 'ios', language: 'fr' });
  const notifyUser = (pushSender = context.pushSender) =>
    notifyUsers({ ...context, pushSender }, [user.id], NOTIFICATION);
  const getPushes = () =>
    context.pushSender.sentMessages.filter((message) => message.token === token);
  const readNotifications = () => findDocuments(context, 'notifications', { userId: user.id });
  const readDevices = () => findDocuments(context, 'deviceTokens', { token });

  test.each([
    ['publish', 'pending', 'placePublished'],
    ['reject', 'pending', 'placeRejected'],
    ['unpublish', 'published', 'placeUnpublished'],
  ])('%s of a %s place sends its submitter %s', async (action, status, kind) => {
    const { id: placeId } = await createPlace(context, { status, submittedBy: user.id });
    await callWithPlaceTrigger(context, await createModerator(context), 'moderatePlace', {
      placeId,
      action,
      reason: 'Closed.',
    });
    expect(getPushes()).toMatchObject([{ data: { kind, placeId } }]);
  });

  test('writes the push in the device’s language', async () => {
    await notifyUser();
    expect(getPushes()).toMatchObject([{ title: 'Votre lieu est dans le guide' }]);
  });

  test('a repeated notification is stored and pushed once', async () => {
    await notifyUser();
    await notifyUser();
    expect(getPushes()).toHaveLength(1);
    expect(await readNotifications()).toHaveLength(1);
  });

  test.each([
    ['submissions', 0],
    ['bookings', 1],
  ])('with topic=%s off, a publication is stored and pushed %i times', async (topic, pushCount) => {
    await context.firestore
      .doc(`userSettings/${user.id}`)
      .set({ disabledNotificationTopics: [topic] });
    await notifyUser();
    expect(getPushes()).toHaveLength(pushCount);
    expect(await readNotifications()).toHaveLength(1);
  });

  test('a failing relay leaves the stored notification', async () => {
    await notifyUser({ send: () => Promise.reject(new Error('Injected relay failure.')) });
    expect(await readNotifications()).toHaveLength(1);
  });

  test('an invalid token is removed', async () => {
    await notifyUser({ send: async () => ({ invalidTokens: [token] }) });
    expect(await readDevices()).toEqual([]);
  });

  test('a token belongs to the account that registered it last', async () => {
    const nextUser = await createUser(context);
    await registerDevice(nextUser);
    expect(await readDevices()).toMatchObject([{ userId: nextUser.id }]);
  });

  test('a signed-out device removes its token', async () => {
    await callHandler(context, null, 'unregisterDeviceToken', { token });
    expect(await readDevices()).toEqual([]);
  });
});

test.each(Object.keys(TOPICS_BY_NOTIFICATION_KIND))(
  '%s names the place in both languages',
  (kind) => {
    for (const language of ['en', 'fr']) {
      expect(getPushText({ ...NOTIFICATION, kind }, language).body).toContain('Sawah');
    }
  },
);

// The stand-in relay answers as gorush's docs/api.md describes.
describe('the gorush sender', () => {
  const MESSAGE = {
    token: 'token',
    platform: 'ios',
    title: 'Title',
    body: 'Body',
    channelId: 'bookings',
    data: { placeId: 'place' },
  };

  async function sendToRelay(messages, { status = 200, logs = [] } = {}) {
    const requests = [];
    const relay = await startHttpServer(async (request, response) => {
      requests.push({
        url: request.url,
        authorization: request.headers.authorization,
        ...(await json(request)),
      });
      response
        .writeHead(status)
        .end(JSON.stringify({ counts: messages.length, logs, success: 'ok' }));
    });
    const sender = createGorushSender({
      relayUrl: relay.url,
      accessToken: 'secret',
      iosBundleId: 'org.example.app',
    });
    return { requests, ...(await sender.send(messages).finally(relay.close)) };
  }

  test('posts an iOS message with the bundle id as its topic', async () => {
    const { requests } = await sendToRelay([MESSAGE]);
    expect(requests).toEqual([
      {
        url: '/api/push',
        authorization: 'Bearer secret',
        notifications: [
          {
            tokens: ['token'],
            platform: 1,
            title: 'Title',
            message: 'Body',
            topic: 'org.example.app',
            sound: 'default',
            data: { body: { placeId: 'place' } },
          },
        ],
      },
    ]);
  });

  test('gives an Android message its channel and no topic, which FCM would broadcast', async () => {
    const { requests } = await sendToRelay([{ ...MESSAGE, platform: 'android' }]);
    const [notification] = requests[0].notifications;
    expect(notification).toMatchObject({
      platform: 2,
      android: { notification: { channel_id: 'bookings' } },
      data: { body: '{"placeId":"place"}' },
    });
    expect(notification).not.toHaveProperty('topic');
  });

  test('sends at most 100 notifications a request', async () => {
    const { requests } = await sendToRelay(Array(101).fill(MESSAGE));
    expect(requests.map(({ notifications }) => notifications.length).sort()).toEqual([1, 100]);
  });

  test('reports only permanently invalid tokens', async () => {
    const logs = [
      { type: 'failed-push', token: 'apple', error: 'Unregistered' },
      { type: 'failed-push', token: 'google', error: 'Requested entity was not found.' },
      { type: 'failed-push', token: 'valid', error: 'remote error: tls: revoked certificate' },
    ];
    expect((await sendToRelay([MESSAGE], { logs })).invalidTokens).toEqual(['apple', 'google']);
  });

  test('rejects when the relay refuses the request', async () => {
    await expect(sendToRelay([MESSAGE], { status: 401 })).rejects.toThrow('HTTP 401');
  });

  test('sends nothing without a relay', async () => {
    expect(await createGorushSender({}).send([MESSAGE])).toEqual({ invalidTokens: [] });
  });
});
