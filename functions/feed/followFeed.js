import { getPairId } from '../domain/documentId.js';
import { readPages } from '../runtime/queries.js';
import { readActivityTime, writeFeedItem } from './feedItems.js';

const RECENT_ITEMS_PER_TYPE = 20;

async function isFollowing(firestore, transaction, { followerId, followeeId }) {
  const follow = await transaction.get(
    firestore.doc(`follows/${getPairId(followerId, followeeId)}`),
  );
  return follow.exists;
}

async function findRecentActivities(firestore, actorId) {
  const [places, favourites] = await Promise.all([
    firestore
      .collection('places')
      .where('submittedBy', '==', actorId)
      .where('status', '==', 'published')
      .orderBy('publishedAt', 'desc')
      .limit(RECENT_ITEMS_PER_TYPE)
      .get(),
    firestore
      .collection('favourites')
      .where('userId', '==', actorId)
      .orderBy('createdAt', 'desc')
      .limit(RECENT_ITEMS_PER_TYPE)
      .get(),
  ]);
  return [
    ...places.docs.map((place) => ({ type: 'new_place', actorId, placeId: place.id })),
    ...favourites.docs.map((favourite) => ({
      type: 'new_favourite',
      actorId,
      placeId: favourite.get('placeId'),
    })),
  ];
}

/** Adds the followee's recent activities to the follower's feed, if the follow still exists. */
export async function backfillFeed({ firestore }, follow) {
  const activities = await findRecentActivities(firestore, follow.followeeId);
  await firestore.runTransaction(async (transaction) => {
    if (!(await isFollowing(firestore, transaction, follow))) return;
    const items = await Promise.all(
      activities.map(async (activity) => ({
        ...activity,
        ownerId: follow.followerId,
        createdAt: await readActivityTime(firestore, transaction, activity),
      })),
    );
    items
      .filter((item) => item.createdAt)
      .forEach((item) => writeFeedItem(firestore, transaction, item));
  });
}

/** Removes the followee's items from the follower's feed, unless the follow exists again. */
export async function removeFolloweeItems({ firestore }, follow) {
  const items = firestore
    .collection('feed')
    .where('ownerId', '==', follow.followerId)
    .where('actorId', '==', follow.followeeId);
  for await (const page of readPages(items)) {
    await firestore.runTransaction(async (transaction) => {
      if (await isFollowing(firestore, transaction, follow)) return;
      page.forEach((item) => transaction.delete(item.ref));
    });
  }
}
