import { FieldValue } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { getTombstoneRef } from '../users/tombstones.js';
import { sendPush } from './sendPush.js';

/** Returns the ids of the users who did not have the notification before. */
function storeNotification(firestore, userIds, subjectId, notification) {
  const notificationRefs = userIds.map((userId) =>
    firestore.doc(`notifications/${userId}_${notification.kind}_${subjectId}`),
  );
  const tombstoneRefs = userIds.map((userId) => getTombstoneRef(firestore, userId));
  return firestore.runTransaction(async (transaction) => {
    const { actorId } = notification;
    if (actorId && (await transaction.get(getTombstoneRef(firestore, actorId))).exists) return [];
    const storedNotifications = await transaction.getAll(...notificationRefs);
    const tombstones = await transaction.getAll(...tombstoneRefs);

    const notifiedUserIds = [];
    userIds.forEach((userId, index) => {
      if (storedNotifications[index].exists || tombstones[index].exists) return;
      const createdAt = FieldValue.serverTimestamp();
      transaction.create(notificationRefs[index], { ...notification, userId, createdAt });
      notifiedUserIds.push(userId);
    });
    return notifiedUserIds;
  });
}

/**
 * Stores a notification for each user and pushes it, once per user, `kind` and `subjectId`.
 * A push failure is logged and not thrown, since the in-app list holds the notification.
 */
export async function notifyUsers(context, userIds, { subjectId, ...fields }) {
  if (userIds.length === 0) return;
  const notification = {
    kind: fields.kind,
    placeId: fields.placeId,
    placeName: fields.placeName,
    actorId: fields.actorId ?? null,
    actorName: fields.actorName ?? null,
    bookingId: fields.bookingId ?? null,
  };
  const newUserIds = await storeNotification(context.firestore, userIds, subjectId, notification);
  try {
    await sendPush(context, newUserIds, notification);
  } catch (error) {
    warn(`Push failed for kind=${fields.kind}, subjectId=${subjectId}: ${error.message}`);
  }
}
