import { readPages } from '../runtime/queries.js';
import { readActivityTime, writeFeedItem } from './feedItems.js';

// Each page is a transaction that reads the state it depends on, so a late or repeated event cannot
// undo a later unfollow, unfavourite, unpublishing or restoration.

/** Adds the activity to the feed of each of the actor's followers, while it is current. */
export async function fanOutActivity({ firestore }, activity) {
  const follows = firestore.collection('follows').where('followeeId', '==', activity.actorId);
  for await (const page of readPages(follows)) {
    const isCurrent = await firestore.runTransaction(async (transaction) => {
      const createdAt = await readActivityTime(firestore, transaction, activity);
      if (!createdAt) return false;
      const currentFollows = await transaction.getAll(...page.map((follow) => follow.ref));
      for (const follow of currentFollows.filter(({ exists }) => exists)) {
        const ownerId = follow.get('followerId');
        writeFeedItem(firestore, transaction, { ...activity, ownerId, createdAt });
      }
      return true;
    });
    if (!isCurrent) return;
  }
}

/** Removes the activity from every feed, unless it is current. */
export async function retractActivity({ firestore }, activity) {
  const items = firestore
    .collection('feed')
    .where('type', '==', activity.type)
    .where('actorId', '==', activity.actorId)
    .where('placeId', '==', activity.placeId);
  for await (const page of readPages(items)) {
    await firestore.runTransaction(async (transaction) => {
      if (await readActivityTime(firestore, transaction, activity)) return;
      page.forEach((item) => transaction.delete(item.ref));
    });
  }
}
