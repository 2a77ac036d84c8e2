import { getPairId } from '../../../functions/domain/documentId.js';
import { handleFavouriteWritten } from '../../../functions/favourites/favouriteTrigger.js';
import { notifyUsers } from '../../../functions/notifications/notifyUsers.js';
import { updateMatches } from '../../../functions/runtime/queries.js';
import { handleFollowWritten } from '../../../functions/social/followTrigger.js';
import { saveConfirmation } from '../../../functions/visits/visitConfirmations.js';
import { FEATURED_PLACES } from '../featuredPlaces/index.js';
import { MEMBERS } from '../members.js';
import { getTimestampDaysAgo } from './getTimestampDaysAgo.js';

// The seed runs with triggers disabled, so it calls their handlers itself.

const FOLLOWEE_IDS_BY_FOLLOWER = {
  ines: ['mara', 'tomas', 'wayan', 'freya'],
  tomas: ['ines', 'freya', 'mara'],
  amara: ['wayan', 'yuki'],
  mara: ['ines', 'omar'],
  wayan: ['ines', 'tomas'],
  yuki: ['mara'],
  freya: ['tomas', 'ines'],
  omar: ['mara'],
};
const ANNOUNCED_PLACE_COUNT = 5;

/** Returns a fixed selection of `{ userId, place, ageDays }`, denser for the newest places. */
function selectMemberPlaces(offset) {
  return FEATURED_PLACES.flatMap((place, placeIndex) =>
    MEMBERS.flatMap(({ userId }, memberIndex) => {
      const stride = 2 + Math.floor(placeIndex / 4);
      const isSelected = (placeIndex + memberIndex + offset) % stride === 0;
      const ageDays = (placeIndex * ((placeIndex * 7 + memberIndex) % 10) + memberIndex + 1) / 8;
      return isSelected && place.submittedBy !== userId ? [{ userId, place, ageDays }] : [];
    }),
  );
}

export async function seedFavourites(context) {
  const writes = selectMemberPlaces(0).map(async ({ userId, place, ageDays }) => {
    const favourite = { userId, placeId: place.id, createdAt: getTimestampDaysAgo(ageDays) };
    await context.firestore.doc(`favourites/${getPairId(userId, place.id)}`).set(favourite);
    await handleFavouriteWritten(context, { after: favourite });
  });
  await Promise.all(writes);
}

export async function seedFollows(context) {
  const follows = Object.entries(FOLLOWEE_IDS_BY_FOLLOWER).flatMap(([followerId, followeeIds]) =>
    followeeIds.map((followeeId) => ({ followerId, followeeId })),
  );
  const writes = follows.map(async ({ followerId, followeeId }, index) => {
    const follow = { followerId, followeeId, createdAt: getTimestampDaysAgo(30 + index) };
    await context.firestore.doc(`follows/${getPairId(followerId, followeeId)}`).set(follow);
    await handleFollowWritten(context, { after: follow });
  });
  await Promise.all(writes);
}

export async function seedVisitConfirmations(context) {
  const visits = selectMemberPlaces(1).sort((first, second) => second.ageDays - first.ageDays);
  for (const [index, { userId, place, ageDays }] of visits.entries()) {
    const visit = { placeId: place.id, impactTags: place.impactTags.slice(0, 1 + (index % 3)) };
    await saveConfirmation({ ...context, userId }, visit, getTimestampDaysAgo(ageDays));
  }
}

export async function seedNotifications(context) {
  const { firestore } = context;
  for (const { id: placeId, name, submittedBy } of FEATURED_PLACES.slice(
    0,
    ANNOUNCED_PLACE_COUNT,
  )) {
    const subject = { subjectId: placeId, placeId, placeName: name };
    const followerIds = Object.keys(FOLLOWEE_IDS_BY_FOLLOWER).filter((followerId) =>
      FOLLOWEE_IDS_BY_FOLLOWER[followerId].includes(submittedBy),
    );
    await notifyUsers(context, [submittedBy], { ...subject, kind: 'placePublished' });
    await notifyUsers(context, followerIds, {
      ...subject,
      kind: 'followeePublished',
      actorId: submittedBy,
      actorName: MEMBERS.find(({ userId }) => userId === submittedBy).displayName,
    });
    const place = await firestore.doc(`places/${placeId}`).get();
    const notifications = firestore.collection('notifications').where('placeId', '==', placeId);
    await updateMatches(notifications, { createdAt: place.get('publishedAt') });
  }
}
