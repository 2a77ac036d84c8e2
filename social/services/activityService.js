import { orderBy, where } from 'firebase/firestore/lite';
import { getDocumentPage } from '../../common/firebase/documents';

// Each function resolves to a page whose items have a `placeId`, newest first.

export function getFeedPage(firebaseClient, userId, cursor) {
  const constraints = [where('ownerId', '==', userId), orderBy('createdAt', 'desc')];
  return getDocumentPage(firebaseClient, 'feed', constraints, { cursor });
}

export function getFavouritePage(firebaseClient, userId, cursor) {
  const constraints = [where('userId', '==', userId), orderBy('createdAt', 'desc')];
  return getDocumentPage(firebaseClient, 'favourites', constraints, { cursor });
}

export async function getDiscoveryPage(firebaseClient, userId, cursor) {
  const constraints = [
    where('submittedBy', '==', userId),
    where('status', '==', 'published'),
    orderBy('publishedAt', 'desc'),
  ];
  const page = await getDocumentPage(firebaseClient, 'places', constraints, { cursor });
  return { ...page, items: page.items.map(({ id }) => ({ id, placeId: id })) };
}
