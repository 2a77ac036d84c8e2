import { Timestamp } from 'firebase-admin/firestore';
import { createId } from '../server/factories.js';

export async function createNotification({ firestore }, user, overrides) {
  const notification = {
    userId: user.id,
    kind: 'placePublished',
    placeId: createId(),
    placeName: `Homestay ${createId()}`,
    actorId: null,
    actorName: null,
    bookingId: null,
    createdAt: Timestamp.now(),
    ...overrides,
  };
  await firestore.collection('notifications').add(notification);
  return notification;
}
