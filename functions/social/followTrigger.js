import { backfillFeed, removeFolloweeItems } from '../feed/followFeed.js';
import { syncCount } from '../runtime/derivedFields.js';

export async function handleFollowWritten(context, { before, after }) {
  const { firestore } = context;
  const follow = after ?? before;
  await (after ? backfillFeed(context, follow) : removeFolloweeItems(context, follow));

  const followers = firestore.collection('follows').where('followeeId', '==', follow.followeeId);
  const followees = firestore.collection('follows').where('followerId', '==', follow.followerId);
  await Promise.all([
    syncCount(firestore.doc(`users/${follow.followeeId}`), 'followerCount', followers),
    syncCount(firestore.doc(`users/${follow.followerId}`), 'followingCount', followees),
  ]);
}
