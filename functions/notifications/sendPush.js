import { chunk } from 'es-toolkit';
import { TOPICS_BY_NOTIFICATION_KIND } from '../domain/notification.js';
import { getDeviceTokenRef } from './deviceTokens.js';
import { getPushText } from './pushTexts.js';

const MAX_IN_FILTER_VALUES = 30;

async function findDevices(firestore, userIds) {
  const snapshots = await Promise.all(
    chunk(userIds, MAX_IN_FILTER_VALUES).map((userIdChunk) =>
      firestore.collection('deviceTokens').where('userId', 'in', userIdChunk).get(),
    ),
  );
  return snapshots.flatMap((snapshot) => snapshot.docs).map((device) => device.data());
}

async function filterSubscribedDevices(firestore, devices, topic) {
  if (devices.length === 0) return [];
  const settings = await firestore.getAll(
    ...devices.map(({ userId }) => firestore.doc(`userSettings/${userId}`)),
  );
  return devices.filter(
    (_, index) => !settings[index].get('disabledNotificationTopics')?.includes(topic),
  );
}

/**
 * Pushes `notification` to the users' devices and deletes the tokens reported as invalid.
 * `pushSender.send(messages)` resolves to `{ invalidTokens }`.
 */
export async function sendPush({ firestore, pushSender }, userIds, notification) {
  const { kind, placeId, bookingId } = notification;
  const topic = TOPICS_BY_NOTIFICATION_KIND[kind];
  const allDevices = await findDevices(firestore, userIds);
  const devices = await filterSubscribedDevices(firestore, allDevices, topic);
  if (devices.length === 0) return;

  const { invalidTokens } = await pushSender.send(
    devices.map(({ token, platform, language }) => ({
      token,
      platform,
      channelId: topic,
      data: { kind, placeId, bookingId },
      ...getPushText(notification, language),
    })),
  );
  await Promise.all(invalidTokens.map((token) => getDeviceTokenRef(firestore, token).delete()));
}
