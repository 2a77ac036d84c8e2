import { documentId, orderBy, where } from 'firebase/firestore/lite';
import { countDocuments, getDocumentPage, getDocuments } from '../../common/firebase/documents';

/** Resolves to the number of entries in each queue, by tab. */
export async function getQueueCounts(firebaseClient) {
  const [pending, reports, bookings] = await Promise.all([
    countDocuments(firebaseClient, 'reviewQueue'),
    countDocuments(firebaseClient, 'reportQueue'),
    countDocuments(firebaseClient, 'bookings', [where('status', '==', 'requested')]),
  ]);
  return { pending, reports, bookings };
}

/** Adds `place` to each entry of a page whose ids are place ids. Deleted places are left out. */
async function attachPlaces(firebaseClient, page) {
  if (page.items.length === 0) return page;
  const placeIds = page.items.map(({ id }) => id);
  const places = await getDocuments(firebaseClient, 'places', [
    where(documentId(), 'in', placeIds),
  ]);
  const items = page.items
    .map((entry) => ({ ...entry, place: places.find(({ id }) => id === entry.id) }))
    .filter(({ place }) => place);
  return { ...page, items };
}

/** By community signal, then by vote count. Unvoted places come last, oldest first. */
export async function getReviewQueuePage(firebaseClient, cursor) {
  const constraints = [
    orderBy('signal', 'desc'),
    orderBy('voteCount', 'desc'),
    orderBy('submittedAt'),
  ];
  const page = await getDocumentPage(firebaseClient, 'reviewQueue', constraints, { cursor });
  return attachPlaces(firebaseClient, page);
}

/** Urgent places first, and the longest waiting first within each group. */
export async function getReportQueuePage(firebaseClient, cursor) {
  const constraints = [orderBy('isUrgent', 'desc'), orderBy('firstReportedAt')];
  const page = await getDocumentPage(firebaseClient, 'reportQueue', constraints, { cursor });
  return attachPlaces(firebaseClient, page);
}

export function getBookingQueuePage(firebaseClient, cursor) {
  const constraints = [where('status', '==', 'requested'), orderBy('answerDueAt')];
  return getDocumentPage(firebaseClient, 'bookings', constraints, { cursor });
}

export function getUnconfirmedPlacePage(firebaseClient, cursor) {
  const constraints = [where('status', '==', 'published'), orderBy('unconfirmedSince')];
  return getDocumentPage(firebaseClient, 'places', constraints, { cursor });
}

/** Resolves to places with `status`, the most recently changed first. */
export function getPlacePageByStatus(firebaseClient, status, pageOptions) {
  const constraints = [where('status', '==', status), orderBy('updatedAt', 'desc')];
  return getDocumentPage(firebaseClient, 'places', constraints, pageOptions);
}

export function getModeratorPage(firebaseClient, cursor) {
  return getDocumentPage(firebaseClient, 'users', [where('role', '==', 'moderator')], { cursor });
}
