import { TOPICS_BY_NOTIFICATION_KIND } from '@wendwell/functions/domain/notification';
import { orderBy, where } from 'firebase/firestore/lite';
import { getDocumentPage } from '../../common/firebase/documents';

const PUBLICATION_KINDS = ['followeePublished', 'placePublished'];

export function getNotificationPage(firebaseClient, userId, cursor) {
  const constraints = [where('userId', '==', userId), orderBy('createdAt', 'desc')];
  return getDocumentPage(firebaseClient, 'notifications', constraints, { cursor });
}

/** Returns the route that shows the subject of a stored notification, or of a push message's data. */
export function getNotificationRoute({ kind, placeId, bookingId }) {
  if (bookingId) return { name: 'BookingDetail', params: { bookingId } };
  if (placeId && PUBLICATION_KINDS.includes(kind))
    return { name: 'PlaceDetail', params: { placeId } };
  const routeNamesByTopic = { submissions: 'MySubmissions', bookings: 'MyBookings' };
  return { name: routeNamesByTopic[TOPICS_BY_NOTIFICATION_KIND[kind]] ?? 'Notifications' };
}
